import { doubtsOf, testimonyOf, WITNESS_WINDOW_MS, type CheckInFlag } from '@fleet/domain/check-in-evidence';
import type { Reading } from '@fleet/domain/fixes';
import type { Instant } from '@fleet/domain/time';
import type { CheckInRow } from '../../database/tables.ts';
import { checkInsOnTrip } from '../../repositories/evidence.ts';
import { goodFixesBetween } from '../../repositories/fixes.ts';
import { updateRecord } from '../../repositories/records.ts';
import type { Scope } from '../../repositories/scope.ts';
import { trailsOf, type Trail } from '../../repositories/trails.ts';

type Witnessed = Pick<CheckInRow, 'witness' | 'witnessDistanceM' | 'doubtful'>;

/** What the phones in the trip's other seat say of a check-in, by the fixes uploaded so far. */
export async function hearWitness(
  scope: Scope,
  trails: readonly Trail[],
  checkIn: Pick<CheckInRow, 'role' | 'at' | 'lat' | 'lon' | 'flags'>,
): Promise<Witnessed> {
  const fixes: Reading[] = [];
  for (const other of trails.filter(({ role }) => role !== checkIn.role)) {
    fixes.push(
      ...(await goodFixesBetween(scope.db, other.id, checkIn.at - WITNESS_WINDOW_MS, checkIn.at + WITNESS_WINDOW_MS)),
    );
  }
  const testimony = testimonyOf(checkIn, fixes);
  const doubts = doubtsOf({ ...testimony, role: checkIn.role, flags: JSON.parse(checkIn.flags) as CheckInFlag[] });
  return { ...testimony, doubtful: doubts.length > 0 ? 1 : 0 };
}

/** Asks again about the check-ins that fixes between two instants may bear on. */
export async function rehearWitnesses(scope: Scope, tripId: string, from: Instant, to: Instant): Promise<void> {
  const checkIns = await checkInsOnTrip(scope, tripId, from - WITNESS_WINDOW_MS, to + WITNESS_WINDOW_MS);
  const trails = checkIns.length > 0 ? await trailsOf(scope, [tripId]) : [];
  for (const checkIn of checkIns) {
    const heard = await hearWitness(scope, trails, checkIn);
    if (heard.witnessDistanceM !== checkIn.witnessDistanceM) await updateRecord(scope, 'checkIns', checkIn.id, heard);
  }
}
