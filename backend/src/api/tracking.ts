import * as wire from '@fleet/domain/wire/tracking';
import { takeFixes } from '../services/tracking/fix-intake.ts';
import { readLiveMap } from '../services/tracking/live-map.ts';
import { reportStatus } from '../services/tracking/status-reports.ts';
import { readTrack } from '../services/tracking/trip-track.ts';
import { CREW, STAFF } from './guards.ts';
import { params, type Api, type Parts } from './parts.ts';

export function trackingRoutes(api: Api, { fixStore }: Parts): void {
  api.post(
    '/fixes',
    { config: CREW, compress: false, schema: { body: wire.fixesBody, response: { 200: wire.fixesAnswer } } },
    ({ call, body }) => takeFixes(call, fixStore, body.fixes),
  );
  api.post(
    '/trips/:id/tracking-status',
    { config: CREW, schema: { params, body: wire.statusReportBody, response: { 200: wire.trackingStatusAnswer } } },
    ({ call, params, body }) => reportStatus(call, params.id, body),
  );
  api.get(
    '/trips/:id/track',
    { config: STAFF, schema: { params, response: { 200: wire.tripTrack } } },
    ({ call, params }) => readTrack(call, params.id),
  );
  api.get('/map/live', { config: STAFF, schema: { response: { 200: wire.liveMap } } }, ({ call }) => readLiveMap(call));
}
