import { id } from '@fleet/domain/wire/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { FrontDesk } from '../services/accounts/front-desk.ts';
import type { Reporter } from '../services/overview/reports.ts';
import type { FixStore } from '../services/tracking/fix-store.ts';
import type { Router } from '../services/trips/router.ts';

/** What the API is built from. */
export interface Parts extends FrontDesk {
  router: Router;
  fixStore: FixStore;
  reporter: Reporter;
  version: string;
  rateLimitPerMinute: number;
  trustProxy: string;
  mapTileUrl: string | null;
  mapTileCredit: string | null;
  appOrigin: string | null;
  /** The exported web app, where there is one. */
  webRoot: string | null;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const params = z.object({ id });
export const NO_CONTENT = { 204: z.undefined() };
