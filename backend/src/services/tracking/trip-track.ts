import { coveragePct, findGaps } from '@fleet/domain/coverage';
import { toIso } from '@fleet/domain/time';
import { timeAboard } from '@fleet/domain/trip';
import type { CrewTrail, TripTrack } from '@fleet/domain/wire/tracking';
import type { TripRow } from '../../database/tables.ts';
import { eventsOf } from '../../repositories/events.ts';
import { allFixes } from '../../repositories/fixes.ts';
import type { NamedTrail } from '../../repositories/trails.ts';
import { reachTrip } from '../common/access.ts';
import type { Call } from '../common/call.ts';
import { presentEvent } from '../common/history.ts';
import { presentPosition } from './live-map.ts';

async function presentTrail(
  call: Call,
  trip: TripRow,
  { id, userId, name, role, spells }: NamedTrail,
): Promise<CrewTrail> {
  const fixes = await allFixes(call.db, id);
  const aboard = timeAboard(trip, spells, call.arrival.receivedAt);
  const gaps = findGaps(
    aboard,
    fixes.filter(({ suspect }) => !suspect).map(({ recordedAt }) => recordedAt),
  );
  return {
    userId,
    name,
    role,
    fixes: fixes.map((fix) => ({ ...presentPosition(fix), suspect: fix.suspect === 1 })),
    gaps: gaps.map(({ from, to }) => ({ from: toIso(from), to: toIso(to) })),
    coveragePct: coveragePct(aboard, gaps),
  };
}

export async function readTrack(call: Call, id: string): Promise<TripTrack> {
  const { trip, trails, own } = await reachTrip(call, id);
  const isSeated = ({ userId }: NamedTrail): boolean => userId === trip.driverId || userId === trip.helperId;
  const swappedOut = call.role !== 'dispatcher' && own !== undefined && !isSeated(own);
  const shown = swappedOut
    ? [own]
    : trails.filter((trail) => isSeated(trail) || timeAboard(trip, trail.spells, call.arrival.receivedAt).length > 0);
  const events = (await eventsOf(call, 'tripId', id)).map((event) => presentEvent(call, event));
  return {
    crew: await Promise.all(shown.map((trail) => presentTrail(call, trip, trail))),
    events: swappedOut ? events.filter(({ userId }) => userId === call.userId) : events,
  };
}
