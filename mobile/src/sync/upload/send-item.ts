import { MINUTE, type Instant } from '@fleet/domain/time';
import { CallFailure } from '../../api/failure';
import { signatureFormPart } from '../../services/signature-files';
import { isOnServer, isUnsent, type ItemProgress, type QueueItem } from '../../store/queue-items';
import type { Account } from '../../store/stored-account';
import { callAsOwner, type CrewContext } from '../context';
import { amendItem, eraseItem, listSlots, readItems, signatureFileOf, type StoredItem } from '../queue/items';
import { withStorageLock } from '../queue/storage-lock';
import { showStored } from '../view/crew-view';
import { requestFor } from './requests';
import { isVerdict } from './retry';

const PROOF_TIMEOUT_MS = MINUTE;

async function post(owner: Account, item: QueueItem, bodyClock: () => Instant): Promise<void> {
  const timeoutMs = item.kind === 'proof' ? PROOF_TIMEOUT_MS : undefined;
  const send = (signature: Blob | null): Promise<unknown> => {
    const { path, body } = requestFor(item, signature);
    return callAsOwner(owner, 'POST', path, { body, timeoutMs, bodyClock });
  };
  // The server draws the signature from its strokes when the file is missing, damaged or too large.
  const signature = item.kind === 'proof' ? await signatureFormPart(signatureFileOf(item)).catch(() => null) : null;
  await send(signature).catch((failure: unknown) => {
    const status = failure instanceof CallFailure ? failure.status : null;
    if (signature === null || (status !== 413 && status !== 422)) throw failure;
    return send(null);
  });
}

function progressAfter(refusal: CallFailure | null, { key, item }: StoredItem, queue: StoredItem[]): ItemProgress {
  if (refusal === null) return 'sent';
  if (refusal.body?.kept) return 'held';
  const hasWorkBehind = queue.some(
    (later) => later.key > key && later.item.tripId === item.tripId && !later.item.quiet && isUnsent(later.item),
  );
  // The other trip's Stop may still be on somebody's phone.
  return refusal.code === 'crew_busy' && hasWorkBehind ? 'blocked' : 'rejected';
}

/** Sends one item and stores the verdict. Rejects when there is none yet, and the item then stays as it was. */
export async function sendItem(
  context: CrewContext,
  { key, item }: StoredItem,
  bodyClock: () => Instant,
): Promise<ItemProgress> {
  const refused = await post(context.owner, item, bodyClock).then(
    () => null,
    (failure: unknown) => (isVerdict(failure) ? failure : Promise.reject(failure)),
  );
  return withStorageLock(async () => {
    const queue = await readItems(await listSlots(context.owner));
    const stored = queue.find((entry) => entry.key === key);
    // The person gave this Start up while it was on its way.
    if (!stored || (refused && !isUnsent(stored.item))) return 'rejected';

    const progress = progressAfter(refused, stored, queue);
    const refusal = refused && { code: refused.code ?? 'invalid', message: reasonIn(refused) };
    const serverHasIt = isOnServer(progress);
    if (item.kind === 'status') await eraseItem(stored);
    // A refused attempt is kept by the server too, and still opens the way to a signature for review.
    else if (stored.item.quiet) await amendItem(stored, { progress: 'sent' });
    else await amendItem(stored, { progress, refusal, ...(serverHasIt && item.kind === 'proof' && { strokes: null }) });
    await showStored(context);
    return progress;
  });
}

const reasonIn = ({ fields, message }: CallFailure): string => Object.values(fields).join('. ') || message;
