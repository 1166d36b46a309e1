import { newClientId } from '../../services/ids';
import type { CrewAction, QueueItem } from '../../store/queue-items';
import { lookAtClock } from '../clock/clock-log';
import type { CrewContext } from '../context';
import { appendItem } from './items';

/** Call it inside the storage lock. Rejects with `NotSaved`. */
export async function enqueue({ owner, state }: CrewContext, action: CrewAction, subject = ''): Promise<QueueItem> {
  const quiet = action.kind === 'status' || (action.kind === 'check_in' && !action.accepted);
  const { seenAt, spell } = await lookAtClock(owner);
  const stamp = { clientId: newClientId(), at: seenAt, spell };
  const item: QueueItem = { ...action, ...stamp, subject, quiet, progress: 'waiting', refusal: null };
  await appendItem(owner, item);
  state.setState({ storageFailing: false });
  return item;
}
