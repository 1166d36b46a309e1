import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from './engine.ts';
import type { Tables } from './tables.ts';

type Row = Record<string, unknown>;

/** Parents first. The type makes a new table fail to compile until it is listed. */
const TABLES: Record<keyof Tables, true> = {
  settings: true,
  companies: true,
  users: true,
  sessions: true,
  attemptCounts: true,
  receipts: true,
  vehicles: true,
  customers: true,
  customerTexts: true,
  trips: true,
  deliveries: true,
  placements: true,
  trails: true,
  fixes: true,
  checkIns: true,
  proofs: true,
  signatures: true,
  cancellations: true,
  outcomes: true,
  notices: true,
  events: true,
};

const asJson = (rows: readonly Row[]): string =>
  JSON.stringify(
    rows.map((row) =>
      Object.fromEntries(
        Object.entries(row).map(([name, value]) => [
          name,
          Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value,
        ]),
      ),
    ),
  );

function* batchesOf(rows: Iterable<Row>, size: number): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row) < size) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function copyTable(
  source: Sqlite.Database,
  target: Db,
  table: keyof Tables,
  onProgress: (line: string) => void,
): Promise<void> {
  const total = source.prepare(`select count(*) from "${table}"`).pluck().get() as number;
  let copied = 0;
  for (const batch of batchesOf(
    source.prepare<[], Row>(`select * from "${table}"`).iterate(),
    table === 'signatures' ? 100 : 5000,
  )) {
    const [name, json] = [sql.table(table), asJson(batch)];
    const { rows } =
      await sql<Row>`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}) returning *`.execute(
        target,
      );
    if (asJson(rows) !== json)
      throw new Error(`PostgreSQL did not store the table ${table} exactly. Nothing was moved.`);
    copied += batch.length;
    if (copied % 100_000 === 0) onProgress(`${table}: ${copied} of ${total}`);
  }
  const { count } = await target
    .selectFrom(table)
    .select(target.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count !== total)
    throw new Error(`The table ${table} has ${count} rows in PostgreSQL, not ${total}. Nothing was moved.`);
  onProgress(`${table}: ${total} rows copied and verified`);
}

/** Copies an embedded database into an empty PostgreSQL one, in one transaction, comparing every stored value. */
export async function moveToPostgres(file: string, target: Db, onProgress: (line: string) => void): Promise<void> {
  const source = new Sqlite(file, { fileMustExist: true, timeout: 1000 });
  try {
    // Holding the file alone proves that no server has it open, and so that no later write is left behind.
    source.pragma('locking_mode = EXCLUSIVE');
    source.exec('begin exclusive');
  } catch (cause) {
    source.close();
    throw new Error('The embedded database is in use. Stop the server, then move it.', { cause });
  }
  try {
    await target.transaction().execute(async (tx) => {
      if (await tx.selectFrom('users').select('id').limit(1).executeTakeFirst())
        throw new Error('That PostgreSQL database already holds accounts. Give an empty one.');
      await tx.deleteFrom('settings').execute();
      await tx.deleteFrom('attemptCounts').execute();
      for (const table of Object.keys(TABLES) as (keyof Tables)[]) await copyTable(source, tx, table, onProgress);
      await sql`select setval(pg_get_serial_sequence('trails', 'id'), coalesce(max(id), 0) + 1, false) from trails`.execute(
        tx,
      );
    });
    await sql`analyze`.execute(target);
  } finally {
    source.close();
  }
}
