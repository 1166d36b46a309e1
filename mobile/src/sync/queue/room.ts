import { eraseValue, isOutOfSpace, keysUnder, readValue, writeValue } from '../../services/key-value';
import type { FixRow } from './fix-rows';
import { CREW_ROOT, slotsIn, withFixCount } from './keys';

/** Nothing was saved, so nothing may be shown as done. */
export class NotSaved extends Error {
  override readonly name = 'NotSaved';

  constructor(cause: unknown) {
    super('The phone could not save this', { cause });
  }
}

/** Drops every other fix from the older half of the chunks. False when there is none left to drop. */
export async function thinOldFixes(): Promise<boolean> {
  const chunks = slotsIn(await keysUnder(CREW_ROOT)).filter(({ kind }) => kind === 'fixes');
  for (const { key } of chunks.slice(0, Math.ceil(chunks.length / 2))) {
    const kept = ((await readValue<FixRow[]>(key)) ?? []).filter((_, index) => index % 2 === 1);
    // Erased first, since a full phone has no room for both.
    await eraseValue(key);
    if (kept.length === 0) continue;
    await writeValue(withFixCount(key, kept.length), kept).catch((failure: unknown) => {
      if (!isOutOfSpace(failure)) throw failure;
    });
  }
  return chunks.length > 0;
}

/** Old fixes give way to whatever else must be stored. Call it inside the storage lock. */
export async function writeMakingRoom(key: string, value: unknown): Promise<void> {
  for (;;) {
    try {
      return await writeValue(key, value);
    } catch (failure) {
      if (!isOutOfSpace(failure) || !(await thinOldFixes())) throw new NotSaved(failure);
    }
  }
}
