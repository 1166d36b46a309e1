import { paged } from '@fleet/domain/wire/fields';
import { vehicle, vehicleBody, vehicleChanges, vehicleQuery } from '@fleet/domain/wire/fleet';
import { addVehicle, browseVehicles, editVehicle, readVehicle } from '../services/fleet/vehicles.ts';
import { DISPATCHERS as config } from './guards.ts';
import { params, type Api } from './parts.ts';

export function vehicleRoutes(api: Api): void {
  api.get(
    '/vehicles',
    { config, schema: { querystring: vehicleQuery, response: { 200: paged(vehicle) } } },
    ({ call, query }) => browseVehicles(call, query),
  );
  api.post(
    '/vehicles',
    { config, schema: { body: vehicleBody, response: { 201: vehicle } } },
    async ({ call, body }, reply) => reply.status(201).send(await addVehicle(call, body)),
  );
  api.get('/vehicles/:id', { config, schema: { params, response: { 200: vehicle } } }, ({ call, params }) =>
    readVehicle(call, params.id),
  );
  api.patch(
    '/vehicles/:id',
    { config, schema: { params, body: vehicleChanges, response: { 200: vehicle } } },
    ({ call, params, body }) => editVehicle(call, params.id, body),
  );
}
