import type { Reading } from '@fleet/domain/fixes';
import { EMPTY_TRAIL, extendTrail, type TrailHead } from '@fleet/domain/jumps';
import type { FixRow } from '../../database/tables.ts';
import type { IntakeTrail } from '../../repositories/fix-store.ts';
import { believeFixes, lastGoodFixes } from '../../repositories/fixes.ts';
import type { Db } from '../common/call.ts';

export type NewFix = FixRow & { batteryPct: number | null };

const readingOf = ({ lat, lon, accuracyM, recordedAt }: Reading): Reading => ({ lat, lon, accuracyM, recordedAt });

async function walk(db: Db, start: TrailHead, fixes: readonly NewFix[]): Promise<TrailHead> {
  let head = start;
  for (const [index, fix] of fixes.entries()) {
    const { believedSince, suspect, head: next } = extendTrail(head, readingOf(fix));
    head = next;
    fix.suspect = suspect ? 1 : 0;
    if (believedSince === null) continue;
    for (const earlier of fixes.slice(0, index)) if (earlier.recordedAt >= believedSince) earlier.suspect = 0;
    await believeFixes(db, fix.trailId, believedSince, fix.recordedAt);
  }
  return head;
}

/** Marks which of a trail's new fixes are suspect, and moves its head. Late fixes fill the trail and move nothing. */
export async function growTrail(db: Db, trail: IntakeTrail, fixes: NewFix[]): Promise<void> {
  fixes.sort((a, b) => a.recordedAt - b.recordedAt);
  const markerAt = trail.head.marker?.recordedAt ?? -Infinity;
  const late = fixes.filter(({ recordedAt }) => recordedAt < markerAt);
  if (late[0]) {
    const [marker = null] = await lastGoodFixes(db, trail.id, late[0].recordedAt, 1);
    await walk(db, { ...EMPTY_TRAIL, marker }, late);
  }
  const fresh = fixes.slice(late.length);
  const batteryPct = fresh.at(-1)?.batteryPct ?? trail.head.batteryPct;
  trail.head = { ...(await walk(db, trail.head, fresh)), batteryPct };
}
