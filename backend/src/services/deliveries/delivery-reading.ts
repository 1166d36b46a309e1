import { isCrewRole } from '@fleet/domain/statuses';
import type { Delivery, DeliveryDetail, DeliveryQuery } from '@fleet/domain/wire/deliveries';
import type { Paged } from '@fleet/domain/wire/fields';
import { fewCustomersMatching } from '../../repositories/customer-texts.ts';
import { listDeliveries, type DeliveryCriteria, type DeliveryRecord } from '../../repositories/deliveries.ts';
import { eventsOf } from '../../repositories/events.ts';
import { cancellationOf, checkInsOf, proofsOf, signatureOf } from '../../repositories/evidence.ts';
import type { Slice } from '../../repositories/lists.ts';
import { findRecord } from '../../repositories/records.ts';
import { reachDelivery, reachesEvidence } from '../common/access.ts';
import { calendarOf } from '../common/calendar.ts';
import type { Call } from '../common/call.ts';
import { presentEvent } from '../common/history.ts';
import { pageOf, RANK_SPAN_MS, sliceOf } from '../common/paging.ts';
import { found, Refusal } from '../common/refusal.ts';
import { presentCancellation, presentCheckIn, presentDeliveries, presentProof } from './delivery-views.ts';

const plannableRank = (row: DeliveryRecord): number => row.windowStart - (row.leftAt === null ? 0 : RANK_SPAN_MS);

/** Those that need replanning, then the pending ones. The bookmark's rank tells which of the two a page resumes in. */
async function listPlannable(call: Call, criteria: DeliveryCriteria, slice: Slice): Promise<DeliveryRecord[]> {
  const list = (status: DeliveryCriteria['status'], after: Slice['after']): Promise<DeliveryRecord[]> =>
    listDeliveries(call, { ...criteria, status }, { ...slice, after }, 'asc');
  const { after } = slice;
  if (after && Number(after[0]) > -RANK_SPAN_MS / 2) return list('pending', after);
  const left = await list('needs_replanning', after && [Number(after[0]) + RANK_SPAN_MS, after[1]]);
  return [...left, ...(await list('pending', null))];
}

export async function browseDeliveries(call: Call, query: DeliveryQuery): Promise<Paged<Delivery>> {
  const { status, date, q } = query;
  const slice = sliceOf(query, 'number');
  const criteria: DeliveryCriteria = {
    q,
    customerIds: q ? await fewCustomersMatching(call, q) : undefined,
    window: date === undefined ? undefined : (await calendarOf(call)).bounds(date),
    customerUserId: call.role === 'customer' ? call.userId : undefined,
    crewUserId: isCrewRole(call.role) ? call.userId : undefined,
    unsigned: status === 'plannable' || status === 'needs_replanning',
  };
  const rows = await (status === 'plannable'
    ? listPlannable(call, criteria, slice)
    : listDeliveries(call, { ...criteria, status }, slice, status === 'open' ? 'asc' : 'desc'));
  const { items, nextCursor } = pageOf(rows, slice, status === 'plannable' ? plannableRank : (row) => row.windowStart);
  return { items: await presentDeliveries(call, items), nextCursor };
}

export async function readDelivery(call: Call, id: string): Promise<DeliveryDetail> {
  const [delivery] = await presentDeliveries(call, [await reachDelivery(call, id)]);
  const proofs = await proofsOf(call, id);
  const applied = proofs.find(({ state }) => state === 'applied');
  const cancellation = await cancellationOf(call, id);
  const detail = {
    ...found(delivery),
    proof: applied ? presentProof(call, applied) : null,
    cancellation: cancellation ? presentCancellation(call, cancellation) : null,
  };
  if (call.role === 'customer') return detail;
  const reached = <Row extends { tripId: string | null }>(rows: Row[]): Row[] =>
    rows.filter((row) => reachesEvidence(call, detail, row));
  const unapplied = proofs.filter((proof) => proof !== applied);
  return {
    ...detail,
    checkIns: reached(await checkInsOf(call, id)).map(presentCheckIn),
    heldProofs: reached(unapplied).map((proof) => presentProof(call, proof)),
    timeline: reached(await eventsOf(call, 'deliveryId', id)).map((event) => presentEvent(call, event)),
  };
}

export async function readSignature(call: Call, fileId: string): Promise<Buffer> {
  const proof = found(await findRecord(call, 'proofs', fileId));
  if (call.role === 'customer' && proof.state !== 'applied') throw new Refusal('not_found');
  const tookIt = isCrewRole(call.role) && proof.capturedBy === call.userId;
  // A dismissed proof stays as evidence, even of a delivery that is deleted afterwards.
  if (call.role !== 'dispatcher' && !tookIt) await reachDelivery(call, proof.deliveryId);
  return signatureOf(call, proof);
}
