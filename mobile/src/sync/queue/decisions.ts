import { isTurnedDown, isUnsent } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { amendItem, eraseItem, listSlots, readItems } from './items';

// What a person may decide about an item. Each runs inside the storage lock.

export async function dismissItem(owner: Account, clientId: string): Promise<void> {
  const stored = (await readItems(await listSlots(owner))).find(({ item }) => item.clientId === clientId);
  if (stored && isTurnedDown(stored.item)) await eraseItem(stored);
  // Out of the list at once, though the stop reads as signed until the server's answer says so too.
  if (stored?.item.progress === 'held') await amendItem(stored, { quiet: true });
}

/** Gives a blocked Start up. Its trip's signatures then upload, and the server holds them for the dispatcher. */
export async function giveUpStart(owner: Account, clientId: string): Promise<void> {
  const queue = await readItems(await listSlots(owner));
  const start = queue.find(({ item }) => item.clientId === clientId && item.progress === 'blocked');
  if (!start) return;
  await amendItem(start, { progress: 'rejected' });
  for (const later of queue.filter(({ key, item }) => key > start.key && item.tripId === start.item.tripId)) {
    // These can only be refused now, which would be no news to anyone.
    const doomed = later.item.kind === 'check_in' || later.item.kind === 'stop';
    if (doomed && isUnsent(later.item)) await amendItem(later, { quiet: true });
  }
}
