import { SECOND } from '@fleet/domain/time';
import type { CrewSchedule, Trip } from '@fleet/domain/wire/trips';
import { readValue } from '../../services/key-value';
import { withLock } from '../../services/lock';
import { isOnServer } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { lookAtClock } from '../clock/clock-log';
import { callAsOwner, type CrewContext } from '../context';
import { listSlots, readItems } from '../queue/items';
import { writeMakingRoom } from '../queue/room';
import { withStorageLock } from '../queue/storage-lock';
import { scheduleKeyOf, showStored, type StoredSchedule } from './crew-view';
import { retire } from './retire';

const REFRESH_TIMEOUT_MS = 12 * SECOND;

/** The server takes a trip whose Start it has not heard of for planned, and stops listing it after its date. */
async function startedUnheard(owner: Account, listed: readonly Trip[], received: readonly string[]): Promise<Trip[]> {
  const stored = await readValue<StoredSchedule>(scheduleKeyOf(owner));
  const unlisted = stored?.trips.filter(({ id }) => !listed.some((trip) => trip.id === id)) ?? [];
  if (unlisted.length === 0) return [];
  const starts = (await readItems(await listSlots(owner))).filter(
    ({ key, item }) => item.kind === 'start' && item.progress !== 'rejected' && !received.includes(key),
  );
  return unlisted.filter(({ id }) => starts.some(({ item }) => item.tripId === id));
}

async function fetchSchedule(context: CrewContext): Promise<void> {
  const { owner } = context;
  // Only what the server had before we asked is sure to be in its answer. The rest stays applied on top.
  const received = (await readItems(await listSlots(owner)))
    .filter(({ item }) => isOnServer(item.progress))
    .map(({ key }) => key);

  const { body: schedule, measured } = await callAsOwner<CrewSchedule>(owner, 'GET', '/me/trips', {
    timeoutMs: REFRESH_TIMEOUT_MS,
  });
  // A helper who was swapped out is no longer tracked, though the trip goes on.
  const listed = schedule.trips.filter(({ driverId, helperId }) => [driverId, helperId].includes(owner.user.id));

  await withStorageLock(async () => {
    const { seenAt: refreshedAt } = await lookAtClock(owner, measured);
    const trips = [...listed, ...(await startedUnheard(owner, listed, received))];
    await writeMakingRoom(scheduleKeyOf(owner), { trips, refreshedAt } satisfies StoredSchedule);
    const slots = (await listSlots(owner)).filter(({ key }) => received.includes(key));
    for (const stored of await readItems(slots)) await retire(stored, listed);
    await showStored(context);
  });
}

/** One at a time, across tabs too, so that an older answer never replaces a newer one. It never rejects. */
export function refreshSchedule(context: CrewContext): Promise<void> {
  return withLock(scheduleKeyOf(context.owner), () =>
    fetchSchedule(context).then(
      () => context.state.setState({ refreshFailure: null }),
      (refreshFailure: unknown) => context.state.setState({ refreshFailure }),
    ),
  );
}
