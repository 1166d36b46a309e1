import type { CheckInFlag } from '@fleet/domain/check-in-evidence';
import { toIso, type Instant } from '@fleet/domain/time';
import type { Delivery } from '@fleet/domain/wire/deliveries';
import type { Cancellation, CheckIn, Proof } from '@fleet/domain/wire/evidence';
import type { CancellationRow } from '../../database/tables.ts';
import { findDeliveries, routeStopsOf, type DeliveryRecord } from '../../repositories/deliveries.ts';
import type { CheckInRecord, ProofRecord } from '../../repositories/evidence.ts';
import { livePulses } from '../../repositories/live-trails.ts';
import type { Call } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import { found } from '../common/refusal.ts';
import { legsThrough, vanPosition } from '../trips/etas.ts';
import { openOnly } from './stop-changes.ts';

// Rows as the wire shows them. What a customer may not see is left out here, and nowhere else.

async function etasOf(call: Call, rows: readonly DeliveryRecord[]): Promise<Map<string, Instant>> {
  const etas = new Map<string, Instant>();
  const awaited = openOnly(rows).filter(({ leftAt }) => leftAt === null);
  const tripIds = [...new Set(awaited.flatMap(({ tripId }) => tripId ?? []))];
  if (tripIds.length === 0) return etas;
  const crews = groupBy(await livePulses(call, tripIds), ({ tripId }): string | null => tripId);
  const lastOrder = Math.max(...awaited.map(({ stopOrder }) => stopOrder ?? 0));
  for (const [tripId, stops] of groupBy(await routeStopsOf(call, tripIds, lastOrder), ({ tripId }) => tripId)) {
    for (const leg of await legsThrough(call, stops, vanPosition(crews.get(tripId) ?? [])))
      etas.set(leg.deliveryId, leg.etaAt);
  }
  return etas;
}

export async function presentDeliveries(call: Call, rows: readonly DeliveryRecord[]): Promise<Delivery[]> {
  const etas = await etasOf(call, rows);
  const staff = call.role !== 'customer';
  return rows.map((row) => ({
    id: row.id,
    companyId: row.companyId,
    customerId: row.customerId,
    customerName: row.customerName,
    customerEmail: row.customerEmail,
    customerUserId: row.customerUserId,
    tripId: row.tripId,
    stopOrder: row.stopOrder,
    address: row.address,
    lat: row.lat,
    lon: row.lon,
    windowStart: toIso(row.windowStart),
    windowEnd: toIso(row.windowEnd),
    itemsNote: row.itemsNote,
    status: row.status,
    checkInAt: toIso(row.checkInAt),
    checkInLat: row.checkInLat,
    checkInLon: row.checkInLon,
    checkInRole: row.checkInRole,
    deliveredAt: row.status === 'delivered' ? toIso(row.closedAt) : null,
    etaAt: toIso(etas.get(row.id) ?? null),
    needsReplanning: row.leftAt !== null && row.proofHeld === 0,
    proofHeld: staff && row.proofHeld === 1,
    checkInRefused: staff && row.refusedAt !== null,
  }));
}

export async function presentDelivery(call: Call, id: string): Promise<Delivery> {
  return found((await presentDeliveries(call, await findDeliveries(call, [id])))[0]);
}

export function presentCheckIn({ companyId, deliveryId, doubtful, pinLat, pinLon, ...row }: CheckInRecord): CheckIn {
  return {
    ...row,
    at: toIso(row.at),
    receivedAt: toIso(row.receivedAt),
    pin: { lat: pinLat, lon: pinLon },
    flags: JSON.parse(row.flags) as CheckInFlag[],
  };
}

export function presentProof({ role }: Call, { companyId, tripId, clockSkewed, ...row }: ProofRecord): Proof {
  return {
    ...row,
    signatureFileId: row.id,
    capturedAt: toIso(row.capturedAt),
    signedAt: toIso(row.signedAt),
    receivedAt: toIso(row.receivedAt),
    clockCheck: clockSkewed ? 'skewed' : 'ok',
    locationVerified: row.checkInId !== null,
    ...(role === 'customer' && { holdReason: null, reviewNote: null }),
  };
}

export function presentCancellation(
  { role }: Call,
  { id, deliveryId, reasonCode, note, createdAt, createdBy }: CancellationRow,
): Cancellation {
  return {
    id,
    deliveryId,
    reasonCode,
    note: role === 'customer' ? null : note,
    createdAt: toIso(createdAt),
    createdBy,
  };
}
