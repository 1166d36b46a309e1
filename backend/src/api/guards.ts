import { arrivalOf } from '@fleet/domain/clock';
import { CREW_ROLES, LANGUAGES, ROLES, type Language, type Role } from '@fleet/domain/statuses';
import { fromIso } from '@fleet/domain/time';
import { time } from '@fleet/domain/wire/fields';
import type { FastifyRequest } from 'fastify';
import type { Identity } from '../services/accounts/sessions.ts';
import type { Call } from '../services/common/call.ts';
import { Refusal } from '../services/common/refusal.ts';
import type { Api, Parts } from './parts.ts';

/** `signed-in` needs no company yet. Roles do. */
type Audience = 'anyone' | 'signed-in' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    audience?: Audience;
  }
  interface FastifyRequest {
    identity: Identity;
    call: Call;
  }
}

export const ANYONE = { audience: 'anyone' } as const;
export const SIGNED_IN = { audience: 'signed-in' } as const;
export const EVERY_ROLE = { audience: ROLES };
export const DISPATCHERS = { audience: ['dispatcher'] } as const;
export const DRIVERS = { audience: ['driver'] } as const;
export const CREW = { audience: CREW_ROLES };
export const STAFF = { audience: ['dispatcher', ...CREW_ROLES] } as const;
export const DISPATCHERS_AND_DRIVERS = { audience: ['dispatcher', 'driver'] } as const;
export const DISPATCHERS_AND_CUSTOMERS = { audience: ['dispatcher', 'customer'] } as const;

/** The first language asked for that we have. Clients list them in the order that they prefer. */
export function languageOf(request: FastifyRequest): Language {
  const asked = request.headers['accept-language']?.toLowerCase().split(',') ?? [];
  return asked.flatMap((tag) => LANGUAGES.filter((language) => tag.trim().split(/[-;]/)[0] === language))[0] ?? 'en';
}

function deviceTimeOf({ headers }: FastifyRequest): number | null {
  const sent = headers['x-device-time'];
  return sent === undefined ? null : fromIso(time.safeParse(sent).data ?? null);
}

/** A route that names no audience is closed to all. */
export function guardRoutes(api: Api, { db, router, sessions }: Parts): void {
  api.decorateRequest('identity');
  api.decorateRequest('call');
  api.addHook('onRequest', async (request) => {
    const { audience = [] } = request.routeOptions.config;
    if (audience === 'anyone') return;
    // Taken as the headers arrive, so that a slow upload does not read as a slow clock.
    const arrival = arrivalOf(deviceTimeOf(request), Date.now());
    request.identity = await sessions.identify(request.headers.authorization?.replace(/^bearer +/i, '') ?? '');
    if (audience === 'signed-in') return;
    const { userId, companyId, role } = request.identity;
    if (companyId === null) throw new Refusal('no_company');
    if (!audience.includes(role)) throw new Refusal('wrong_role');
    request.call = { db, router, companyId, userId, role, arrival, language: languageOf(request) };
  });
}
