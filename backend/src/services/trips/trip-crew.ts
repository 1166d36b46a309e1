import type { CrewRole } from '@fleet/domain/statuses';
import type { TripBody } from '@fleet/domain/wire/trips';
import type { TripRow } from '../../database/tables.ts';
import { findRecord, updateRecord } from '../../repositories/records.ts';
import { activeTripIdOf, putOnTrip, trailsOf, updateTrail } from '../../repositories/trails.ts';
import { findTrips } from '../../repositories/trips.ts';
import type { Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { found, invalidField, Refusal } from '../common/refusal.ts';

type Assignment = Partial<Pick<TripBody, 'vehicleId' | 'driverId' | 'helperId'>>;

/** Judges only what changes, so that a trip whose helper has since left the company can still be edited. */
export async function checkAssignment(call: Call, wanted: Assignment, before: Assignment = {}): Promise<void> {
  if (wanted.vehicleId && wanted.vehicleId !== before.vehicleId) {
    const vehicle = found(await findRecord(call, 'vehicles', wanted.vehicleId));
    if (!vehicle.active) throw invalidField('vehicleId', { key: 'field.vehicle_inactive' });
  }
  for (const role of ['driver', 'helper'] as const) {
    const userId = wanted[`${role}Id`];
    if (!userId || userId === before[`${role}Id`]) continue;
    const user = found(await findRecord(call, 'users', userId));
    if (user.role !== role || !user.active) throw invalidField(`${role}Id`, { key: `field.not_a_${role}` });
  }
  if (wanted.helperId === wanted.driverId) throw invalidField('helperId', { key: 'field.not_a_helper' });
}

export async function refuseIfBusy(call: Call, userId: string): Promise<void> {
  const blockingTripId = await activeTripIdOf(call, userId);
  if (blockingTripId === undefined) return;
  const { label, date } = found((await findTrips(call, [blockingTripId]))[0]);
  const { name } = found(await findRecord(call, 'users', userId));
  throw new Refusal('crew_busy', { values: { name, vehicle: label, date }, extra: { blockingTripId } });
}

/** Puts `userId` in a seat of the trip. Whoever sat there keeps the time that they had on it. */
export async function seat(
  call: Call,
  trip: TripRow,
  role: CrewRole,
  leaverId: string | null,
  userId: string | null,
): Promise<void> {
  if (leaverId === userId) return;
  const active = trip.status === 'active';
  const now = call.arrival.receivedAt;
  const trails = await trailsOf(call, [trip.id]);
  const announce = async (key: 'event.helper_left' | 'event.helper_joined', id: string): Promise<void> => {
    const { name } = found(await findRecord(call, 'users', id));
    if (active) await recordEvent(call, { kind: 'helper_changed', phrase: { key, values: { name } }, tripId: trip.id });
  };
  // A helper who has just been given the driver's seat stays aboard.
  const leaver = trails.find((trail) => trail.userId === leaverId && trail.role === role);
  if (leaver) {
    // Time on a planned trip ends now too: its Start may be waiting on the driver's phone.
    await updateTrail(call, leaver.id, {
      live: 0,
      spells: leaver.spells.map((spell) => ({ ...spell, to: spell.to ?? now })),
    });
    await announce('event.helper_left', leaver.userId);
  }
  if (userId === null) return;
  if (active) await refuseIfBusy(call, userId);
  const earlier = trails.find((trail) => trail.userId === userId)?.spells ?? [];
  const spells = active ? [...earlier, { from: now, to: null }] : [{ from: null, to: null }];
  await putOnTrip(call, { tripId: trip.id, userId, role, spells, live: active ? 1 : 0 });
  await announce('event.helper_joined', userId);
}

/** The van leaves without a helper who was deactivated or given another role since the plan. Answers who is left. */
export async function unseatFormerHelper(call: Call, trip: TripRow): Promise<string | null> {
  const helper = trip.helperId === null ? undefined : await findRecord(call, 'users', trip.helperId);
  if (!helper || (helper.active && helper.role === 'helper')) return trip.helperId;
  await seat(call, trip, 'helper', helper.id, null);
  await updateRecord(call, 'trips', trip.id, { helperId: null });
  return null;
}
