import { resolve } from 'node:path';
import * as z from 'zod';
import type { DatabaseAddress } from '../database/connect.ts';

export const POSTGRES_URL = /^postgres(ql)?:\/\//;
const isProxy = (entry: string): boolean =>
  ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
  (!entry.endsWith('/0') && z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry).success);
const decimal = z.string().transform((typed) => Number(typed.replace(/^(\d+),(\d\d?)$/, '$1.$2')));

/** Each description finishes "NAME must be …", and is the setting's line in `--help`. */
const SETTINGS = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000).describe('a port number (default 4000)'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on (default 127.0.0.1)'),
  DATA_DIR: z.string().default('./data').describe('the folder of the embedded database (default ./data)'),
  DATABASE_URL: z
    .union([z.literal('memory:'), z.string().regex(POSTGRES_URL)])
    .optional()
    .describe('postgres://… or memory: (default: the embedded database)'),
  SIGN_UP: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['first', 'open']))
    .default('first')
    .describe('first or open (default first)'),
  RATE_LIMIT_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .default(1200)
    .describe('a whole number of calls per user (default 1200)'),
  AVERAGE_SPEED_KMH: decimal
    .pipe(z.number().min(1).max(200))
    .default(30)
    .describe('a speed from 1 to 200, for ETAs (default 30)'),
  MAP_TILE_URL: z
    .string()
    .regex(/^(https?:\/\/[\w.:{}[\]-]+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})\S+$/)
    .optional()
    .describe('a tile address with {z}, {x} and {y} (default: a plain grid)'),
  MAP_TILE_CREDIT: z
    .string()
    .max(200)
    .optional()
    .describe("the tiles' credit line, of at most 200 characters (default: none)"),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(',').every((entry) => isProxy(entry.trim())))
    .default('loopback')
    .describe('addresses or ranges (not /0) of your proxies, with commas (default loopback)'),
  APP_ORIGIN: z
    .url({ protocol: /^https?$/ })
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('the http(s) origin of a web app served elsewhere (default: none)'),
});

export type Settings = z.output<typeof SETTINGS>;

export const SETTINGS_HELP = Object.entries(SETTINGS.shape)
  .map(([name, { description }]) => `  ${name.padEnd(23)}${description}`)
  .join('\n');

/** An empty value counts as unset. A wrong one is never echoed, since it may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(SETTINGS.shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const parsed = SETTINGS.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const name = parsed.error.issues[0]?.path[0] as keyof Settings;
  throw new Error(`${name} must be ${SETTINGS.shape[name].description}.`);
}

export function databaseAddress({ DATABASE_URL, DATA_DIR }: Settings): DatabaseAddress {
  if (DATABASE_URL === undefined) return { kind: 'file', path: resolve(DATA_DIR, 'fleet.db') };
  return DATABASE_URL === 'memory:' ? { kind: 'memory' } : { kind: 'postgres', url: DATABASE_URL };
}
