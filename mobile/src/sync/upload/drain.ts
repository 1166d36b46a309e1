import type { Instant } from '@fleet/domain/time';
import type { FixBody, FixesAnswer } from '@fleet/domain/wire/tracking';
import { CallFailure } from '../../api/failure';
import { isUnsent } from '../../store/queue-items';
import { hasLeaptSince, lookAtClock, type SeenClock } from '../clock/clock-log';
import { isInDoubt, movedSince } from '../clock/spells';
import { callAsOwner, type CrewContext } from '../context';
import { eraseFixBatch, readFixBatch, type FixBatch } from '../queue/fix-chunks';
import { toFixBody } from '../queue/fix-rows';
import { listSlots, readItems, type StoredItem } from '../queue/items';
import { withStorageLock } from '../queue/storage-lock';
import { activeTripIn, recountPositions } from '../view/crew-view';
import { isVerdict } from './retry';
import { sendItem } from './send-item';

interface DrainHooks {
  onSending(): void;
  /** The server has changed, or knows something that the stored schedule does not. */
  onNews(): void;
}

/** Sends fixes, or none. Either way the answer says which trip is active, so a phone in a pocket learns of changes. */
export async function postFixes(
  context: CrewContext,
  fixes: FixBody[],
  bodyClock?: () => Instant,
): Promise<{ hasNews: boolean }> {
  const { body } = await callAsOwner<FixesAnswer>(context.owner, 'POST', '/fixes', { body: { fixes }, bodyClock });
  return { hasNews: body.activeTripId !== (activeTripIn(context.state.getState().trips)?.id ?? null) };
}

/** The first thing to send, passing over trips that are held back. A later Start joins them, to keep its turn. */
async function nextUp({ owner }: CrewContext, heldBack: Set<string>): Promise<StoredItem | FixBatch | null> {
  const slots = (await listSlots(owner)).filter(({ tripId }) => !heldBack.has(tripId));
  for (const [index, slot] of slots.entries()) {
    if (heldBack.has(slot.tripId)) continue;
    if (slot.kind === 'fixes') return readFixBatch(slots.slice(index));
    const [stored] = await readItems([slot]);
    if (!stored || !isUnsent(stored.item)) continue;
    if (stored.item.kind !== 'start' || heldBack.size === 0) return stored;
    heldBack.add(slot.tripId);
  }
  return null;
}

/** After a leap, only the server's time can tell a sleep from a clock that was put forward. */
async function settledClock({ owner }: CrewContext): Promise<SeenClock> {
  const clock = await withStorageLock(() => lookAtClock(owner));
  if (!isInDoubt(clock.spells)) return clock;
  // Not /health, which a load balancer may keep to itself.
  const { measured } = await callAsOwner(owner, 'GET', '/server');
  const settled = await withStorageLock(() => lookAtClock(owner, measured));
  if (isInDoubt(settled.spells)) throw new CallFailure('offline');
  return settled;
}

/** A phone often sets its clock just as the signal returns. A request that is being prepared then waits for a retry. */
function clockOfSpell(clock: SeenClock, spell: number): () => Instant {
  return () => {
    const now = Date.now();
    if (hasLeaptSince(clock)) throw new CallFailure('offline');
    return now - movedSince(clock.spells, spell);
  };
}

/** Sends the queue in order, one request at a time. Rejects at the first that gets no verdict. */
export async function drainQueue(context: CrewContext, hooks: DrainHooks): Promise<{ blocked: boolean }> {
  const heldBack = new Set<string>();
  for (;;) {
    const next = await withStorageLock(() => nextUp(context, heldBack));
    if (next === null) return { blocked: heldBack.size > 0 };
    hooks.onSending();
    const clock = await settledClock(context);
    if ('item' in next) {
      const progress = await sendItem(context, next, clockOfSpell(clock, next.item.spell));
      if (progress === 'blocked') heldBack.add(next.item.tripId);
      else hooks.onNews();
    } else {
      const fixes = next.fixes.map(({ tripId, row }) => toFixBody(tripId, row, clock.spells));
      const { hasNews } = await postFixes(context, fixes, clockOfSpell(clock, clock.spell)).catch((failure: unknown) =>
        isVerdict(failure) ? { hasNews: true } : Promise.reject(failure),
      );
      await eraseFixBatch(next);
      await recountPositions(context);
      if (hasNews) hooks.onNews();
    }
  }
}
