import { refuseCancel } from '@fleet/domain/cancellation';
import { judgeCheckIn, type CheckInVerdict } from '@fleet/domain/check-in';
import type { Point } from '@fleet/domain/geo';
import { countPoints, hasEnoughPoints, type Strokes } from '@fleet/domain/proof';
import { refuseStart, refuseStop, type Visit } from '@fleet/domain/trip';
import type { CancelFields } from '@fleet/domain/wire/crew-actions';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Trip } from '@fleet/domain/wire/trips';
import type { RefusalCode } from '@fleet/domain/wording/refusals';
import type { Phrase } from '@fleet/domain/wording/say';
import type { DeviceReading } from '../services/location-types';
import { saveSignatureFile } from '../services/signature-files';
import type { CrewState } from '../store/crew';
import type { CrewContext } from './context';
import { enqueue } from './queue/enqueue';
import { rounded } from './queue/fix-rows';
import { signatureFileOf } from './queue/items';
import { activeTripIn } from './view/crew-view';
import { visitOf } from './view/apply-item';

/** The phone's own verdict, by the shared rules. Nothing was queued. */
export class RefusedOnPhone extends Error {
  override readonly name = 'RefusedOnPhone';
  readonly phrase: Phrase;

  constructor(code: RefusalCode, values?: Phrase['values']) {
    super(code);
    this.phrase = { key: `refusal.${code}`, values };
  }
}

export interface StopRef {
  tripId: string;
  deliveryId: string;
}

export interface SignedProof {
  receiverName: string;
  strokes: Strokes;
  /** Bare or as a data URI. Null when the capture failed. */
  pngBase64: string | null;
  position: Point | null;
}

// Each runs inside the storage lock, on a view read just before.

function refuseIf(code: RefusalCode | null): void {
  if (code !== null) throw new RefusedOnPhone(code);
}

function tripIn({ trips }: CrewState, tripId: string): Trip {
  const trip = trips?.find(({ id }) => id === tripId);
  if (!trip) throw new RefusedOnPhone('not_found');
  return trip;
}

function findStop(view: CrewState, { tripId, deliveryId }: StopRef): { stop: Delivery; visit: Visit } | null {
  const trip = view.trips?.find(({ id }) => id === tripId);
  const stop = trip?.stops.find(({ id }) => id === deliveryId);
  return trip && stop ? { stop, visit: visitOf(trip, stop, Date.now() - view.skewMs) } : null;
}

function stopIn(view: CrewState, ref: StopRef): { stop: Delivery; visit: Visit } {
  const found = findStop(view, ref);
  if (!found) throw new RefusedOnPhone('not_on_trip');
  return found;
}

const pointOf = (place: Point | null): Point | null => place && { lat: place.lat, lon: place.lon };

export async function queueStart(context: CrewContext, tripId: string, from: Point | null): Promise<void> {
  const view = context.state.getState();
  const trip = tripIn(view, tripId);
  refuseIf(trip.driverId === context.owner.user.id ? refuseStart(trip.status, trip.stops) : 'wrong_role');
  const busy = activeTripIn(view.trips);
  if (busy)
    throw new RefusedOnPhone('crew_busy', { name: busy.driver.name, vehicle: busy.vehicle.label, date: busy.date });
  await enqueue(context, { kind: 'start', tripId, from: pointOf(from) }, trip.vehicle.label);
}

export async function queueStop(context: CrewContext, tripId: string): Promise<void> {
  const trip = tripIn(context.state.getState(), tripId);
  refuseIf(trip.driverId === context.owner.user.id ? refuseStop(trip.status) : 'wrong_role');
  await enqueue(context, { kind: 'stop', tripId }, trip.vehicle.label);
}

export async function queueCheckIn(context: CrewContext, ref: StopRef, fix: DeviceReading): Promise<CheckInVerdict> {
  const { stop, visit } = stopIn(context.state.getState(), ref);
  const verdict = judgeCheckIn(visit, stop, fix);
  // Off an active trip, a position is nobody's business.
  if (!visit.tripActive) return verdict;
  const action = { tripId: ref.tripId, deliveryId: stop.id, fix, accepted: verdict.result === 'accepted' };
  await enqueue(context, { kind: 'check_in', ...action }, stop.customerName);
  return verdict;
}

export async function queueCancel(context: CrewContext, ref: StopRef, fields: CancelFields): Promise<void> {
  const view = context.state.getState();
  const { stop } = stopIn(view, ref);
  refuseIf(refuseCancel(stop.status, tripIn(view, ref.tripId).driverId === context.owner.user.id));
  await enqueue(context, { ...fields, kind: 'cancel', tripId: ref.tripId, deliveryId: stop.id }, stop.customerName);
}

/** A signature is queued whatever has become of the stop, since the server keeps one that cannot deliver. */
export async function queueProof(context: CrewContext, ref: StopRef, proof: SignedProof): Promise<void> {
  refuseIf(hasEnoughPoints(countPoints(proof.strokes)) ? null : 'blank_signature');
  const stop = findStop(context.state.getState(), ref)?.stop;
  const lines = proof.strokes.lines.map((line) =>
    line.map(([x, y]): [number, number] => [rounded(x, 1), rounded(y, 1)]),
  );
  const item = await enqueue(
    context,
    {
      kind: 'proof',
      tripId: ref.tripId,
      deliveryId: ref.deliveryId,
      receiverName: proof.receiverName,
      strokes: { ...proof.strokes, lines },
      position: pointOf(proof.position),
      checkedIn: Boolean(stop?.checkInAt),
    },
    stop?.customerName ?? proof.receiverName,
  );
  // The strokes are safe by now, and are enough if the file does not fit.
  const png = proof.pngBase64?.replace(/^data:.*?,/, '');
  if (png) await saveSignatureFile(signatureFileOf(item), png).catch(() => undefined);
}
