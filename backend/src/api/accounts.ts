import * as wire from '@fleet/domain/wire/accounts';
import { foundCompany, signUpDispatcher } from '../services/accounts/founding.ts';
import { changeProfile, readProfile } from '../services/accounts/profiles.ts';
import { acceptInvite, endSession, replacePassword, signInWithPassword } from '../services/accounts/signing-in.ts';
import { ANYONE, SIGNED_IN } from './guards.ts';
import { NO_CONTENT, type Api, type Parts } from './parts.ts';

export function accountRoutes(api: Api, parts: Parts): void {
  api.post(
    '/auth/sign-up',
    { config: ANYONE, schema: { body: wire.signUpBody, response: { 201: wire.session } } },
    async ({ ip, body }, reply) => reply.status(201).send(await signUpDispatcher(parts, ip, body)),
  );
  api.post(
    '/auth/sign-in',
    { config: ANYONE, schema: { body: wire.signInBody, response: { 200: wire.session } } },
    ({ ip, body }) => signInWithPassword(parts, ip, body),
  );
  api.post(
    '/auth/accept-invite',
    { config: ANYONE, schema: { body: wire.acceptInviteBody, response: { 200: wire.session } } },
    ({ ip, body }) => acceptInvite(parts, ip, body),
  );
  api.post('/auth/sign-out', { config: SIGNED_IN, schema: { response: NO_CONTENT } }, async ({ identity }, reply) => {
    await endSession(parts, identity);
    return reply.status(204).send(undefined);
  });
  api.post(
    '/companies',
    { config: SIGNED_IN, schema: { body: wire.companyBody, response: { 201: wire.session } } },
    async ({ identity, body }, reply) => reply.status(201).send(await foundCompany(parts, identity, body)),
  );
  api.get('/me', { config: SIGNED_IN, schema: { response: { 200: wire.profile } } }, ({ identity }) =>
    readProfile(parts.db, identity.userId),
  );
  api.patch(
    '/me',
    { config: SIGNED_IN, schema: { body: wire.profileBody, response: { 200: wire.profile } } },
    ({ identity, body }) => changeProfile(parts.db, identity.userId, body),
  );
  api.post(
    '/me/password',
    { config: SIGNED_IN, schema: { body: wire.passwordBody, response: NO_CONTENT } },
    async ({ ip, identity, body }, reply) => {
      await replacePassword(parts, ip, identity, body);
      return reply.status(204).send(undefined);
    },
  );
}
