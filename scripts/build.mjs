// Builds what changed. `npm run build -- server` or `-- web` builds one part.
import { buildWhatChanged, PART_NAMES } from './lib/build.mjs';

const asked = process.argv.slice(2);
if (asked.some((name) => !PART_NAMES.includes(name))) {
  console.error(`Usage: npm run build -- [${PART_NAMES.join('] [')}]`);
  process.exit(2);
}
await buildWhatChanged(asked.length > 0 ? asked : PART_NAMES);
