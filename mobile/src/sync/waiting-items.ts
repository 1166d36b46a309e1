import { keysUnder, readValue } from '../services/key-value';
import { isUnsent, type QueueItem } from '../store/queue-items';
import { CREW_ROOT, slotsIn } from './queue/keys';

/** How many things that people did wait on this phone, whoever they belong to. It shows nothing of them. */
export async function countWaitingItems(): Promise<number> {
  const actions = slotsIn(await keysUnder(CREW_ROOT)).filter(({ kind }) => kind === 'action');
  const items = await Promise.all(actions.map(({ key }) => readValue<QueueItem>(key)));
  return items.filter((item) => item !== null && !item.quiet && isUnsent(item)).length;
}
