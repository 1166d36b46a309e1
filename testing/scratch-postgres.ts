import { randomUUID } from 'node:crypto';

async function administer(serverUrl: string, statement: string): Promise<void> {
  const { default: pg } = await import('pg');
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL that TEST_POSTGRES_URL names. */
export async function scratchPostgres(options = ''): Promise<{ url: string; drop: () => Promise<void> }> {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  if (!serverUrl) throw new Error('TEST_POSTGRES_URL is not set. Run this under scripts/with-postgres.mjs');
  const name = `fleet_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name} ${options}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}
