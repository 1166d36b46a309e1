import { user } from '@fleet/domain/wire/accounts';
import { paged } from '@fleet/domain/wire/fields';
import * as wire from '@fleet/domain/wire/fleet';
import {
  browseCustomers,
  browsePeople,
  editPerson,
  invitePerson,
  issueInvite,
  readPerson,
} from '../services/fleet/people.ts';
import { DISPATCHERS as config } from './guards.ts';
import { params, type Api } from './parts.ts';

export function peopleRoutes(api: Api): void {
  api.get(
    '/users',
    { config, schema: { querystring: wire.userQuery, response: { 200: paged(user) } } },
    ({ call, query }) => browsePeople(call, query),
  );
  api.post(
    '/users',
    { config, schema: { body: wire.userBody, response: { 201: wire.invitedUser } } },
    async ({ call, body }, reply) => reply.status(201).send(await invitePerson(call, body)),
  );
  api.get('/users/:id', { config, schema: { params, response: { 200: user } } }, ({ call, params }) =>
    readPerson(call, params.id),
  );
  api.patch(
    '/users/:id',
    { config, schema: { params, body: wire.userChanges, response: { 200: user } } },
    ({ call, params, body }) => editPerson(call, params.id, body),
  );
  api.post(
    '/users/:id/invite',
    { config, schema: { params, response: { 200: wire.invitation } } },
    ({ call, params }) => issueInvite(call, params.id),
  );
  api.get(
    '/customers',
    { config, schema: { querystring: wire.customerQuery, response: { 200: paged(wire.customer) } } },
    ({ call, query }) => browseCustomers(call, query),
  );
}
