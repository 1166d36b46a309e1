import { corrected, type Arrival } from '@fleet/domain/clock';
import { dropReason } from '@fleet/domain/fixes';
import { fromIso } from '@fleet/domain/time';
import { wasAboardAt } from '@fleet/domain/trip';
import type { FixBody, FixesAnswer } from '@fleet/domain/wire/tracking';
import { insertFixes, intakeTrails, knownFixes, saveHeads, type IntakeTrail } from '../../repositories/fix-store.ts';
import { lockTrails } from '../../repositories/trails.ts';
import type { Db } from '../common/call.ts';
import { groupBy } from '../common/group-by.ts';
import { rehearWitnesses } from '../evidence/witnessing.ts';
import { growTrail, type NewFix } from './trail-growth.ts';

export interface Upload {
  userId: string;
  arrival: Arrival;
  fixes: FixBody[];
}
/** Answers once the upload is on disk. Those that arrive together share a commit. */
export type FixStore = (upload: Upload) => Promise<FixesAnswer>;
type TrailFinder = (upload: Upload, fix: FixBody) => IntakeTrail | undefined;

export const emptyAnswer = (): FixesAnswer => ({ accepted: 0, duplicates: 0, dropped: [], activeTripId: null });

async function loadTrails(db: Db, uploads: readonly Upload[]): Promise<TrailFinder> {
  const keys = uploads.flatMap(({ userId, fixes }) =>
    [...new Set(fixes.map(({ tripId }) => tripId))].map((tripId): [string, string] => [tripId, userId]),
  );
  await lockTrails(
    db,
    keys.map(([tripId]) => tripId),
  );
  const byUser = groupBy(await intakeTrails(db, keys), ({ userId }) => userId);
  return ({ userId }, { tripId }) => byUser.get(userId)?.find((trail) => trail.tripId === tripId);
}

async function loadKnown(db: Db, uploads: readonly Upload[], trailOf: TrailFinder): Promise<Set<string>> {
  const keys = uploads.flatMap((upload) =>
    upload.fixes.map((fix): [string, number] => [fix.clientId, trailOf(upload, fix)?.id ?? 0]),
  );
  return new Set((await knownFixes(db, keys)).map(({ trailId, clientId }) => `${trailId} ${clientId}`));
}

/** Sorts one upload's fixes into repeats, dropped ones, and new ones, which it adds to `fresh`. */
function sift(upload: Upload, trailOf: TrailFinder, known: Set<string>, fresh: [IntakeTrail, NewFix][]): FixesAnswer {
  const answer = emptyAnswer();
  const uploadedAt = upload.arrival.receivedAt;
  for (const fix of upload.fixes) {
    const { clientId, lat, lon, accuracyM, speedMps = null, batteryPct = null } = fix;
    const trail = trailOf(upload, fix);
    const key = `${trail?.id} ${clientId}`;
    const recordedAt = corrected(fromIso(fix.recordedAt), upload.arrival);
    const reason = dropReason(
      { lat, lon, accuracyM, recordedAt },
      uploadedAt,
      trail !== undefined && wasAboardAt(trail, trail.spells, recordedAt),
    );
    if (trail?.live) answer.activeTripId = trail.tripId;
    if (known.has(key)) answer.duplicates++;
    else if (reason) answer.dropped.push({ clientId, reason });
    else if (trail) {
      known.add(key);
      fresh.push([
        trail,
        { trailId: trail.id, clientId, recordedAt, lat, lon, accuracyM, speedMps, batteryPct, suspect: 0, uploadedAt },
      ]);
      answer.accepted++;
    }
  }
  return answer;
}

async function store(db: Db, uploads: readonly Upload[]): Promise<FixesAnswer[]> {
  const trailOf = await loadTrails(db, uploads);
  const known = await loadKnown(db, uploads, trailOf);
  const fresh: [IntakeTrail, NewFix][] = [];
  const answers = uploads.map((upload) => sift(upload, trailOf, known, fresh));
  const grown = [...groupBy(fresh, ([trail]) => trail)].map(([trail, pairs]) => ({
    trail,
    fixes: pairs.map(([, fix]) => fix),
    doubtedSince: trail.head.doubt?.since ?? Infinity,
  }));
  for (const { trail, fixes } of grown) await growTrail(db, trail, fixes);
  await insertFixes(
    db,
    grown.flatMap(({ fixes }) => fixes),
  );
  await saveHeads(
    db,
    grown.map(({ trail }) => trail),
  );
  for (const { trail, fixes, doubtedSince } of grown) {
    const from = Math.min(doubtedSince, fixes[0]?.recordedAt ?? Infinity);
    if (from <= trail.witnessUntil)
      await rehearWitnesses({ db, companyId: trail.companyId }, trail.tripId, from, fixes.at(-1)?.recordedAt ?? from);
  }
  return answers;
}

export const commitUploads = (db: Db, uploads: readonly Upload[]): Promise<FixesAnswer[]> =>
  db.transaction().execute((tx) => store(tx, uploads));
