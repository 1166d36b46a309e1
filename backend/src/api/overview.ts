import { paged, pageQuery } from '@fleet/domain/wire/fields';
import { dashboard, fleetException, notice, noticeQuery } from '@fleet/domain/wire/overview';
import { report, reportQuery } from '@fleet/domain/wire/reports';
import { browseNotices } from '../services/notices/notice-reading.ts';
import { browseExceptions, readDashboard } from '../services/overview/exceptions.ts';
import { DISPATCHERS, DISPATCHERS_AND_CUSTOMERS } from './guards.ts';
import type { Api, Parts } from './parts.ts';

export function overviewRoutes(api: Api, { reporter }: Parts): void {
  api.get('/dashboard', { config: DISPATCHERS, schema: { response: { 200: dashboard } } }, ({ call }) =>
    readDashboard(call),
  );
  api.get(
    '/exceptions',
    { config: DISPATCHERS, schema: { querystring: pageQuery, response: { 200: paged(fleetException) } } },
    ({ call, query }) => browseExceptions(call, query),
  );
  api.get(
    '/notifications',
    { config: DISPATCHERS_AND_CUSTOMERS, schema: { querystring: noticeQuery, response: { 200: paged(notice) } } },
    ({ call, query }) => browseNotices(call, query),
  );
  api.get(
    '/reports',
    { config: DISPATCHERS, schema: { querystring: reportQuery, response: { 200: report } } },
    ({ call, query }) => reporter({ companyId: call.companyId, range: query }),
  );
}
