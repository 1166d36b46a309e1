import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  // Instants, counts and averages all fit a double.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000, keepAlive: true });
  // A broken connection fails its query and leaves the pool. Unheard, its event would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
