import { cancelAnswer, cancelBody, checkInAnswer, checkInBody } from '@fleet/domain/wire/crew-actions';
import { delivery, deliveryBody, deliveryChanges, deliveryDetail, deliveryQuery } from '@fleet/domain/wire/deliveries';
import { paged } from '@fleet/domain/wire/fields';
import { cancelDelivery } from '../services/deliveries/cancelling.ts';
import { addDelivery, editDelivery, removeDelivery } from '../services/deliveries/delivery-editing.ts';
import { browseDeliveries, readDelivery } from '../services/deliveries/delivery-reading.ts';
import { checkIn } from '../services/evidence/checking-in.ts';
import { CREW, DISPATCHERS, DISPATCHERS_AND_DRIVERS, EVERY_ROLE } from './guards.ts';
import { NO_CONTENT, params, type Api } from './parts.ts';

export function deliveryRoutes(api: Api): void {
  api.get(
    '/deliveries',
    { config: EVERY_ROLE, schema: { querystring: deliveryQuery, response: { 200: paged(delivery) } } },
    ({ call, query }) => browseDeliveries(call, query),
  );
  api.post(
    '/deliveries',
    { config: DISPATCHERS, schema: { body: deliveryBody, response: { 201: deliveryDetail } } },
    async ({ call, body }, reply) => reply.status(201).send(await addDelivery(call, body)),
  );
  api.get(
    '/deliveries/:id',
    { config: EVERY_ROLE, schema: { params, response: { 200: deliveryDetail } } },
    ({ call, params }) => readDelivery(call, params.id),
  );
  api.patch(
    '/deliveries/:id',
    { config: DISPATCHERS, schema: { params, body: deliveryChanges, response: { 200: deliveryDetail } } },
    ({ call, params, body }) => editDelivery(call, params.id, body),
  );
  api.delete(
    '/deliveries/:id',
    { config: DISPATCHERS, schema: { params, response: NO_CONTENT } },
    async ({ call, params }, reply) => {
      await removeDelivery(call, params.id);
      return reply.status(204).send(undefined);
    },
  );
  api.post(
    '/deliveries/:id/check-in',
    { config: CREW, schema: { params, body: checkInBody, response: { 200: checkInAnswer } } },
    ({ call, params, body }) => checkIn(call, params.id, body),
  );
  api.post(
    '/deliveries/:id/cancel',
    { config: DISPATCHERS_AND_DRIVERS, schema: { params, body: cancelBody, response: { 200: cancelAnswer } } },
    ({ call, params, body }) => cancelDelivery(call, params.id, body),
  );
}
