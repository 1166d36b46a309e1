import { eraseValue, keysUnder, readValue } from '../../services/key-value';
import { eraseSignatureFile } from '../../services/signature-files';
import type { QueueItem } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { placeAfter, queueRootOf, slotKey, slotsIn, type Slot } from './keys';
import { writeMakingRoom } from './room';

// Whatever changes the queue here is called inside the storage lock.

export interface StoredItem {
  key: string;
  item: QueueItem;
}

export const signatureFileOf = ({ clientId }: QueueItem): string => `signature-${clientId}.png`;

export const listSlots = async (owner: Account): Promise<Slot[]> => slotsIn(await keysUnder(queueRootOf(owner)));

/** An entry that cannot be understood is passed over, and left where it is. */
export async function readItems(slots: readonly Slot[]): Promise<StoredItem[]> {
  const actions = slots.filter(({ kind }) => kind === 'action');
  const read = await Promise.all(actions.map(async ({ key }) => ({ key, item: await readValue<QueueItem>(key) })));
  return read.filter((stored): stored is StoredItem => stored.item !== null);
}

export async function appendItem(owner: Account, item: QueueItem): Promise<void> {
  const place = placeAfter(await listSlots(owner));
  await writeMakingRoom(slotKey(owner, { place, tripId: item.tripId, kind: 'action' }, item.clientId), item);
}

export const amendItem = ({ key, item }: StoredItem, changes: Partial<QueueItem>): Promise<void> =>
  writeMakingRoom(key, { ...item, ...changes });

/** The file goes first, so that none is ever left with nothing that names it. */
export async function eraseItem({ key, item }: StoredItem): Promise<void> {
  // A file store that cannot be opened holds no file either.
  if (item.kind === 'proof') await eraseSignatureFile(signatureFileOf(item)).catch(() => undefined);
  await eraseValue(key);
}
