import { serverInfo } from '@fleet/domain/wire/accounts';
import { paged } from '@fleet/domain/wire/fields';
import * as z from 'zod';
import { isSignUpOpen } from '../services/accounts/founding.ts';
import { checkHealth } from '../services/accounts/front-desk.ts';
import { ANYONE } from './guards.ts';
import type { Api, Parts } from './parts.ts';

export function serverInfoRoutes(api: Api, parts: Parts): void {
  api.get(
    '/health',
    { config: ANYONE, schema: { response: { 200: z.object({ status: z.literal('ok') }) } } },
    async () => {
      await checkHealth(parts);
      return { status: 'ok' as const };
    },
  );
  api.get('/server', { config: ANYONE, schema: { response: { 200: serverInfo } } }, async () => ({
    version: parts.version,
    mapTileUrl: parts.mapTileUrl,
    mapTileCredit: parts.mapTileCredit,
    signUpOpen: await isSignUpOpen(parts),
  }));
  api.get('/time-zones', { config: ANYONE, schema: { response: { 200: paged(z.string()) } } }, () => ({
    items: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])],
    nextCursor: null,
  }));
  api.get('/openapi.json', { config: ANYONE, schema: { hide: true } }, () => api.swagger());
}
