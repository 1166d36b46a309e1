import { EXCEPTION_KINDS } from '@fleet/domain/statuses';
import { toIso } from '@fleet/domain/time';
import type { Paged, PageRequest } from '@fleet/domain/wire/fields';
import type { Dashboard, FleetException } from '@fleet/domain/wire/overview';
import { say } from '@fleet/domain/wording/say';
import { countOpenDeliveries } from '../../repositories/troubles.ts';
import type { Call } from '../common/call.ts';
import { mapPage, pageOf, RANK_SPAN_MS, sliceOf } from '../common/paging.ts';
import { survey } from './findings.ts';

export async function browseExceptions(call: Call, request: PageRequest): Promise<Paged<FleetException>> {
  const slice = sliceOf(request, 'number');
  const [afterRank = -Infinity, afterId = ''] = slice.after ?? [];
  const ranked = [...(await survey(call)).findings]
    .map(([id, finding]) => ({ id, finding, rank: EXCEPTION_KINDS.indexOf(finding.kind) * RANK_SPAN_MS - finding.at }))
    .filter(({ id, rank }) => rank > Number(afterRank) || (rank === afterRank && id > afterId))
    .sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1));
  return mapPage(
    pageOf(ranked, slice, ({ rank }) => rank),
    ({ finding: { subject, what, at, ...ids } }) => ({
      ...ids,
      at: toIso(at),
      description: say(call.language, { key: 'exception.about', values: { subject, what } }),
    }),
  );
}

export async function readDashboard(call: Call): Promise<Dashboard> {
  const { activeTrips, findings } = await survey(call);
  return { activeTrips, openDeliveries: await countOpenDeliveries(call), exceptionsToday: findings.size };
}
