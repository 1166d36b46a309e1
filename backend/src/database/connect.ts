import { Kysely } from 'kysely';
import type { Db } from './engine.ts';
import { postgresDialect } from './postgres.ts';
import { sqliteDialect, type Workload } from './sqlite.ts';

export type DatabaseAddress =
  { kind: 'file'; path: string; workload?: Workload } | { kind: 'memory' } | { kind: 'postgres'; url: string };

export function connect(address: DatabaseAddress): Db {
  if (address.kind === 'postgres') return new Kysely({ dialect: postgresDialect(address.url) });
  return new Kysely({
    dialect: address.kind === 'file' ? sqliteDialect(address.path, address.workload) : sqliteDialect(':memory:'),
  });
}
