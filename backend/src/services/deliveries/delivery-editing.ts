import { distanceM } from '@fleet/domain/geo';
import { isFinal } from '@fleet/domain/statuses';
import { fromIso, toIso, type Instant } from '@fleet/domain/time';
import {
  endsBeforeItStarts,
  type DeliveryBody,
  type DeliveryChanges,
  type DeliveryDetail,
} from '@fleet/domain/wire/deliveries';
import type { Phrase } from '@fleet/domain/wording/say';
import type { DeliveryRow } from '../../database/tables.ts';
import { rememberText } from '../../repositories/customer-texts.ts';
import type { DeliveryRecord } from '../../repositories/deliveries.ts';
import { proofsOf } from '../../repositories/evidence.ts';
import { rememberCustomer } from '../../repositories/fleet.ts';
import { searchTextOf } from '../../repositories/lists.ts';
import { eraseIfNeverPlaced } from '../../repositories/placements.ts';
import { insertRecord, updateRecord } from '../../repositories/records.ts';
import { newId } from '../../repositories/scope.ts';
import { reachDelivery } from '../common/access.ts';
import { calendarOf } from '../common/calendar.ts';
import { inTransaction, once, type Call } from '../common/call.ts';
import { recordEvent } from '../common/history.ts';
import { invalidField, Refusal } from '../common/refusal.ts';
import { reconsiderArrival } from '../evidence/moved-pin.ts';
import { refreshPlannedDuration } from '../trips/etas.ts';
import { readDelivery } from './delivery-reading.ts';
import { checkInFields } from './stop-changes.ts';

type Details = Pick<
  DeliveryRow,
  'customerId' | 'customerName' | 'address' | 'lat' | 'lon' | 'windowStart' | 'windowEnd' | 'itemsNote' | 'searchText'
>;

async function detailsFrom(call: Call, body: DeliveryBody): Promise<Details> {
  const { customerName: name, customerEmail: email, address, lat, lon } = body;
  const place = { address, lat, lon };
  const customerId = await rememberCustomer(call, {
    id: newId(),
    name,
    email,
    ...place,
    searchText: searchTextOf(name, email, address),
  });
  const searchText = searchTextOf(name, address);
  await rememberText(call, customerId, searchText);
  return {
    ...place,
    customerId,
    searchText,
    customerName: name,
    windowStart: fromIso(body.windowStart),
    windowEnd: fromIso(body.windowEnd),
    itemsNote: body.itemsNote ?? '',
  };
}

export async function addDelivery(call: Call, body: DeliveryBody): Promise<DeliveryDetail> {
  const id = await once(call, body.clientId, 'delivery', async (tx) => {
    const unplanned = {
      tripId: null,
      stopOrder: null,
      closedAt: null,
      leftAt: null,
      refusedAt: null,
      proofHeld: 0,
      hidden: 0,
    } as const;
    const row = await insertRecord(tx, 'deliveries', {
      id: newId(),
      status: 'pending',
      ...unplanned,
      ...checkInFields(undefined),
      ...(await detailsFrom(tx, body)),
    });
    await recordEvent(tx, { kind: 'created', phrase: { key: 'event.created' }, deliveryId: row.id });
    return row.id;
  });
  return readDelivery(call, id);
}

async function describeChanges(
  call: Call,
  before: DeliveryRecord,
  after: Details & { customerEmail: string },
): Promise<Phrase[]> {
  const calendar = await calendarOf(call);
  const moment = (at: Instant): string => Object.values(calendar.clockAt(at)).join(' ');
  const shown = (row: typeof after): Record<'customer' | 'address' | 'window' | 'items', string> => ({
    customer: `${row.customerName} (${row.customerEmail})`,
    address: row.address,
    window: `${moment(row.windowStart)} – ${moment(row.windowEnd)}`,
    items: row.itemsNote,
  });
  const [from, to] = [shown(before), shown(after)];
  const changes = (['customer', 'address', 'window', 'items'] as const)
    .filter((part) => from[part] !== to[part])
    .map((part): Phrase => ({ key: `change.${part}`, values: { from: from[part], to: to[part] } }));
  const movedM = Math.ceil(distanceM(before, after));
  return movedM === 0 ? changes : [...changes, { key: 'change.pin', values: { distanceM: movedM } }];
}

export async function editDelivery(call: Call, id: string, edits: DeliveryChanges): Promise<DeliveryDetail> {
  await inTransaction(call, async (tx) => {
    const before = await reachDelivery(tx, id);
    if (isFinal(before.status)) throw new Refusal('already_final');
    const body = { ...before, windowStart: toIso(before.windowStart), windowEnd: toIso(before.windowEnd), ...edits };
    if (endsBeforeItStarts(body)) throw invalidField('windowEnd', { key: 'field.window_order' });
    const after = await detailsFrom(tx, body);
    await updateRecord(tx, 'deliveries', id, after);
    const changes = await describeChanges(tx, before, { ...after, customerEmail: body.customerEmail });
    if (changes.length > 0)
      await recordEvent(tx, { kind: 'edited', phrase: { key: 'event.edited', values: { changes } }, deliveryId: id });
    await reconsiderArrival(tx, { ...before, ...after }, before);
    await refreshPlannedDuration(tx, before.tripId);
  });
  return readDelivery(call, id);
}

/** One that was ever on a trip is only hidden, so that a proof still queued for it can be held. */
export function removeDelivery(call: Call, id: string): Promise<void> {
  return inTransaction(call, async (tx) => {
    if ((await reachDelivery(tx, id)).status !== 'pending') throw new Refusal('not_pending');
    if ((await proofsOf(tx, id)).some(({ state }) => state === 'held')) throw new Refusal('proof_waiting');
    if (await eraseIfNeverPlaced(tx, id)) return;
    await updateRecord(tx, 'deliveries', id, { hidden: 1 });
    await recordEvent(tx, { kind: 'deleted', phrase: { key: 'event.deleted' }, deliveryId: id });
  });
}
