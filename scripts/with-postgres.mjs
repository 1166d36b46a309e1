// Runs a command with TEST_POSTGRES_URL naming a throw-away PostgreSQL: node scripts/with-postgres.mjs npm test
import { startPostgres } from './lib/postgres.mjs';
import { run } from './lib/run.mjs';

const [program, ...args] = process.argv.slice(2);
if (!program) {
  console.error('Usage: node scripts/with-postgres.mjs COMMAND [ARGUMENTS]');
  process.exit(2);
}
await run(program, args, { env: { TEST_POSTGRES_URL: await startPostgres() } });
