import type { Reading } from '@fleet/domain/fixes';
import { nextStopOf } from '@fleet/domain/stop-order';
import { toIso } from '@fleet/domain/time';
import type { LiveMap, LiveMember, LiveTrip, WirePosition } from '@fleet/domain/wire/tracking';
import { say } from '@fleet/domain/wording/say';
import { leadingStops, type LeadingStop } from '../../repositories/deliveries.ts';
import { activeTripIdOf } from '../../repositories/trails.ts';
import type { Call } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import { inOrderOfRule } from '../deliveries/stop-changes.ts';
import { legsThrough, vanPosition } from '../trips/etas.ts';
import { watchCrews, type WatchedMember } from './crew-watch.ts';

export const presentPosition = ({ lat, lon, accuracyM, recordedAt }: Reading): WirePosition => ({
  lat,
  lon,
  accuracyM,
  recordedAt: toIso(recordedAt),
});

function presentMember({ language }: Call, { trail, state, description, batteryPct }: WatchedMember): LiveMember {
  const { userId, name, role, phone, head } = trail;
  const fix = head.marker && presentPosition(head.marker);
  return { userId, name, role, phone, state, description: say(language, description), fix, batteryPct };
}

async function presentNextStop(
  call: Call,
  stops: readonly LeadingStop[],
  members: readonly WatchedMember[],
): Promise<LiveTrip['nextStop']> {
  const next = nextStopOf(stops.map(inOrderOfRule));
  if (!next) return null;
  const [leg] = await legsThrough(call, [{ ...next, proofHeld: 0 }], vanPosition(members.map(({ trail }) => trail)));
  const { id, stopOrder, customerName, address, lat, lon, status } = next;
  return { id, stopOrder, customerName, address, lat, lon, status, etaAt: toIso(leg?.etaAt ?? null) };
}

export async function readLiveMap(call: Call): Promise<LiveMap> {
  const live: LiveMap = { serverTime: toIso(call.arrival.receivedAt), trips: [] };
  const ownTripId = call.role === 'dispatcher' ? undefined : await activeTripIdOf(call, call.userId);
  if (call.role !== 'dispatcher' && ownTripId === undefined) return live;
  const leading = groupBy(await leadingStops(call, ownTripId), (stop) => stop.tripId);
  for (const { driver, members, ...separation } of await watchCrews(call, ownTripId ? [ownTripId] : undefined)) {
    live.trips.push({
      id: driver.tripId,
      vehicle: { id: driver.vehicleId, plate: driver.plate, label: driver.label },
      startedAt: toIso(driver.startedAt ?? 0),
      nextStop: await presentNextStop(call, leading.get(driver.tripId) ?? [], members),
      ...separation,
      crew: members.map((member) => presentMember(call, member)),
    });
  }
  return live;
}
