import type { Instant } from '@fleet/domain/time';
import type { Trip } from '@fleet/domain/wire/trips';
import { readValue } from '../../services/key-value';
import type { CrewState } from '../../store/crew';
import { isUnsent, type QueueItem } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { readSpells } from '../clock/clock-log';
import { movedSince, presentSkew } from '../clock/spells';
import type { CrewContext } from '../context';
import { listSlots, readItems } from '../queue/items';
import { countFixes, rootOf } from '../queue/keys';
import { withStorageLock } from '../queue/storage-lock';
import { applyItem } from './apply-item';

export interface StoredSchedule {
  trips: Trip[];
  refreshedAt: Instant;
}

export const scheduleKeyOf = (owner: Account): string => `${rootOf(owner)}schedule`;

function withQueueApplied(trips: readonly Trip[], items: readonly QueueItem[], skewMs: number, userId: string): Trip[] {
  const standing = items.filter((item) => item.progress !== 'rejected' && !item.shownByServer);
  return trips.map((trip) =>
    standing
      .filter((item) => item.tripId === trip.id)
      .reduce((sofar, item) => applyItem(sofar, item, item.at - skewMs, userId), trip),
  );
}

/** Reads storage and shows it. Call it inside the storage lock, so that an older reading is never shown last. */
export async function showStored({ owner, state }: CrewContext): Promise<CrewState> {
  const schedule = await readValue<StoredSchedule>(scheduleKeyOf(owner));
  const slots = await listSlots(owner);
  const spells = await readSpells(owner);
  const skewMs = presentSkew(spells);
  const queued = (await readItems(slots)).map(({ item }) => ({
    ...item,
    at: item.at + movedSince(spells, item.spell),
  }));
  const items = queued.filter((item) => !item.quiet && item.progress !== 'sent');
  state.setState({
    trips: schedule && withQueueApplied(schedule.trips, queued, skewMs, owner.user.id),
    refreshedAt: schedule?.refreshedAt ?? null,
    skewMs,
    items,
    waitingCount: items.filter(isUnsent).length,
    waitingPositions: countFixes(slots),
  });
  return state.getState();
}

export const reloadView = (context: CrewContext): Promise<CrewState> => withStorageLock(() => showStored(context));

export async function recountPositions({ owner, state }: CrewContext): Promise<void> {
  await withStorageLock(async () => state.setState({ waitingPositions: countFixes(await listSlots(owner)) }));
}

/** A Start that waits on another trip makes two for a while, and the crew is on the later one. */
export function activeTripIn(trips: readonly Trip[] | null): Trip | undefined {
  const active = (trips ?? []).filter(({ status }) => status === 'active');
  return active.sort((a, b) => (a.startedAt ?? '').localeCompare(b.startedAt ?? '')).at(-1);
}
