import { SECOND } from '@fleet/domain/time';
import type { Trip } from '@fleet/domain/wire/trips';
import type { LocationProblem } from '../../services/location-types';
import type { Sharing } from '../../store/crew';
import type { StatusReport } from '../../store/queue-items';
import { ALL_WELL, type TrackerMemory } from './memory';

/** A receiver that has just woken gives a few rough readings, which is no news. */
const WEAK_AFTER_MS = 30 * SECOND;

export const SIGNED_OUT_REPORT: StatusReport = { state: 'paused', cause: 'signed_out', description: null };

/** What this phone ought to be doing. */
export function sharingFor(trips: readonly Trip[], memory: TrackerMemory, problem: LocationProblem | null): Sharing {
  const { tripId, joined, pause, weakSince, lastFix } = memory;
  if (tripId === null) {
    const planned = trips.some(({ id, status }) => id === joined?.tripId && status === 'planned');
    return joined && planned && Date.now() < joined.until ? { state: 'armed', ...joined } : { state: 'off' };
  }
  if (pause !== null) return { state: 'paused', tripId, description: pause };
  if (problem !== null) return { state: 'fault', tripId, problem };
  if (weakSince !== null && Date.now() - weakSince >= WEAK_AFTER_MS) return { state: 'on', tripId, gps: 'weak' };
  return { state: 'on', tripId, gps: lastFix ? 'good' : 'searching' };
}

/** What the dispatcher should hear of it. Null when there is nothing to say. */
export function reportFor(sharing: Sharing): StatusReport | null {
  switch (sharing.state) {
    case 'on':
      return sharing.gps === 'weak' ? { ...ALL_WELL, cause: 'weak_gps' } : ALL_WELL;
    case 'paused':
      return { state: 'paused', cause: null, description: sharing.description };
    case 'fault':
      if (sharing.problem === 'not_started') return null;
      if (sharing.problem === 'gps_off') return { ...ALL_WELL, state: 'gps_off' };
      return {
        ...ALL_WELL,
        state: 'permission_denied',
        cause: sharing.problem === 'approximate' ? 'approximate_only' : null,
      };
    default:
      return null;
  }
}
