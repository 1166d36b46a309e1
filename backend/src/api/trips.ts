import { startBody, stopBody } from '@fleet/domain/wire/crew-actions';
import { paged } from '@fleet/domain/wire/fields';
import * as wire from '@fleet/domain/wire/trips';
import { editTrip, planTrip, previewPlan, removeTrip } from '../services/trips/trip-planning.ts';
import { browseTrips, readSchedule, readTrip } from '../services/trips/trip-reading.ts';
import { startTrip, stopTrip } from '../services/trips/trip-running.ts';
import { CREW, DISPATCHERS, DISPATCHERS_AND_DRIVERS, DRIVERS, EVERY_ROLE } from './guards.ts';
import { NO_CONTENT, params, type Api } from './parts.ts';

export function tripRoutes(api: Api): void {
  const response = { 200: wire.trip };
  api.get(
    '/trips',
    { config: EVERY_ROLE, schema: { querystring: wire.tripQuery, response: { 200: paged(wire.tripSummary) } } },
    ({ call, query }) => browseTrips(call, query),
  );
  api.get('/me/trips', { config: CREW, schema: { response: { 200: wire.crewSchedule } } }, ({ call }) =>
    readSchedule(call),
  );
  api.post(
    '/trips',
    { config: DISPATCHERS, schema: { body: wire.tripBody, response: { 201: wire.trip } } },
    async ({ call, body }, reply) => reply.status(201).send(await planTrip(call, body)),
  );
  api.post(
    '/trips/preview',
    { config: DISPATCHERS, schema: { body: wire.planBody, response: { 200: wire.planPreview } } },
    ({ call, body }) => previewPlan(call, body),
  );
  api.get('/trips/:id', { config: EVERY_ROLE, schema: { params, response } }, ({ call, params }) =>
    readTrip(call, params.id),
  );
  api.patch(
    '/trips/:id',
    { config: DISPATCHERS, schema: { params, body: wire.tripChanges, response } },
    ({ call, params, body }) => editTrip(call, params.id, body),
  );
  api.delete(
    '/trips/:id',
    { config: DISPATCHERS, schema: { params, response: NO_CONTENT } },
    async ({ call, params }, reply) => {
      await removeTrip(call, params.id);
      return reply.status(204).send(undefined);
    },
  );
  api.post(
    '/trips/:id/start',
    { config: DRIVERS, schema: { params, body: startBody, response } },
    ({ call, params, body }) => startTrip(call, params.id, body),
  );
  api.post(
    '/trips/:id/stop',
    { config: DISPATCHERS_AND_DRIVERS, schema: { params, body: stopBody, response } },
    ({ call, params, body }) => stopTrip(call, params.id, body),
  );
}
