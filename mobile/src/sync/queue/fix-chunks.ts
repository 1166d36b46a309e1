import { MAX_FIXES_A_BATCH } from '@fleet/domain/fixes';
import { eraseValue, isOutOfSpace, keysUnder, readValue, writeValue } from '../../services/key-value';
import type { Account } from '../../store/stored-account';
import type { FixRow } from './fix-rows';
import { countFixes, CREW_ROOT, placeAfter, slotKey, slotsIn, type Slot } from './keys';
import { listSlots } from './items';
import { thinOldFixes } from './room';
import { withStorageLock } from './storage-lock';

const FIXES_A_CHUNK = 100;
/** About 2.3 MB of the 6 that Android allows, and four days of a parked van. */
const MOST_FIXES_KEPT = 25_000;

/** A chunk never changes under its key, so an upload erases only what it sent. A longer one replaces it. */
async function append(owner: Account, tripId: string, rows: readonly FixRow[]): Promise<void> {
  const slots = await listSlots(owner);
  const last = slots.at(-1);
  const open = last?.kind === 'fixes' && last.tripId === tripId && last.fixCount < FIXES_A_CHUNK ? last : null;
  const pending = [...((open && (await readValue<FixRow[]>(open.key))) ?? []), ...rows];
  for (let place = placeAfter(slots); pending.length > 0; place += 1) {
    const chunk = pending.splice(0, FIXES_A_CHUNK);
    const key = slotKey(owner, { place, tripId, kind: 'fixes' }, chunk.at(-1)?.[0] ?? '');
    await writeValue(`${key}/${chunk.length}`, chunk);
  }
  if (open) await eraseValue(open.key);
}

export function queueFixes(owner: Account, tripId: string, rows: readonly FixRow[]): Promise<void> {
  return withStorageLock(async () => {
    await append(owner, tripId, rows).catch(async (failure: unknown) => {
      if (!isOutOfSpace(failure) || !(await thinOldFixes())) throw failure;
      await append(owner, tripId, rows);
    });
    while (countFixes(slotsIn(await keysUnder(CREW_ROOT))) > MOST_FIXES_KEPT) await thinOldFixes();
  });
}

export interface FixBatch {
  keys: string[];
  fixes: { tripId: string; row: FixRow }[];
}

/** As many of the leading chunks as one request takes. */
export async function readFixBatch(slots: readonly Slot[]): Promise<FixBatch> {
  const batch: FixBatch = { keys: [], fixes: [] };
  for (const { key, kind, tripId, fixCount } of slots) {
    if (kind !== 'fixes' || batch.fixes.length + fixCount > MAX_FIXES_A_BATCH) break;
    batch.keys.push(key);
    batch.fixes.push(...((await readValue<FixRow[]>(key)) ?? []).map((row) => ({ tripId, row })));
  }
  return batch;
}

export function eraseFixBatch({ keys }: FixBatch): Promise<void> {
  return withStorageLock(async () => {
    for (const key of keys) await eraseValue(key);
  });
}
