import { isStillToVisit } from '@fleet/domain/stop-order';
import { DAY } from '@fleet/domain/time';
import type { Trip } from '@fleet/domain/wire/trips';
import type { QueueItem } from '../../store/queue-items';
import { amendItem, eraseItem, type StoredItem } from '../queue/items';

/** What became of a signature that was sent for review, as far as its stop tells. */
function reviewOf(item: QueueItem, trips: readonly Trip[]): 'delivered' | 'declined' | null {
  if (item.kind !== 'proof' || item.refusal?.code === 'already_final') return null;
  const stop = trips.flatMap(({ stops }) => stops).find(({ id }) => id === item.deliveryId);
  if (stop?.status === 'delivered') return 'delivered';
  return stop && isStillToVisit(stop) ? 'declined' : null;
}

/** For an item that the server had before it answered with these trips. */
export async function retire(stored: StoredItem, trips: readonly Trip[]): Promise<void> {
  const { progress, at, shownByServer } = stored.item;
  const review = reviewOf(stored.item, trips);
  if (progress === 'sent' || review === 'delivered' || Date.now() - at > DAY) await eraseItem(stored);
  else if (progress === 'held' && review === 'declined')
    await amendItem(stored, { progress: 'declined', refusal: null, quiet: false, shownByServer: true });
  else if (!shownByServer) await amendItem(stored, { shownByServer: true });
}
