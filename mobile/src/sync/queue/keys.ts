import { ownerKeyOf, type Account } from '../../store/stored-account';

/**
 * The stored form. There is no index: the keys give the order, and say enough to count fixes without reading them.
 *
 *   crew/v1/<owner>/queue/<place>/<trip>/action/<client id>
 *   crew/v1/<owner>/queue/<place>/<trip>/fixes/<client id>/<count>
 *   crew/v1/<owner>/schedule
 *   crew/v1/<owner>/tracker
 *   crew/v1/<owner>/clock
 *
 * A new form takes a new version and moves the old entries over. An older app never touches a newer one's.
 */
export const CREW_ROOT = 'crew/v1/';

const PLACE_DIGITS = 9;

export const rootOf = (owner: Account): string => `${CREW_ROOT}${encodeURIComponent(ownerKeyOf(owner))}/`;
export const queueRootOf = (owner: Account): string => `${rootOf(owner)}queue/`;

export interface Slot {
  key: string;
  place: number;
  tripId: string;
  kind: 'action' | 'fixes';
  fixCount: number;
}

/** Keys of the queue alone, taken apart. */
export function slotsIn(keys: readonly string[]): Slot[] {
  return keys.flatMap((key) => {
    const [, , section, place, tripId = '', kind, , count = 0] = key.slice('crew/'.length).split('/');
    if (section !== 'queue' || (kind !== 'action' && kind !== 'fixes')) return [];
    return [{ key, place: Number(place), tripId, kind, fixCount: Number(count) }];
  });
}

/** The client id in a key keeps two tabs that chose the same place from overwriting each other. */
export function slotKey(owner: Account, slot: Pick<Slot, 'place' | 'tripId' | 'kind'>, clientId: string): string {
  const place = String(slot.place).padStart(PLACE_DIGITS, '0');
  return `${queueRootOf(owner)}${place}/${slot.tripId}/${slot.kind}/${clientId}`;
}

export const withFixCount = (chunkKey: string, count: number): string => chunkKey.replace(/\d+$/, String(count));

export const placeAfter = (slots: readonly Slot[]): number => (slots.at(-1)?.place ?? 0) + 1;

export const countFixes = (slots: readonly Slot[]): number => slots.reduce((sum, slot) => sum + slot.fixCount, 0);
