import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.mjs';

export const bundleOptions = (outdir) => ({
  absWorkingDir: ROOT,
  entryPoints: ['backend/src/cli/main.ts', 'backend/src/cli/fix-thread.ts', 'backend/src/cli/report-thread.ts'],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: ['better-sqlite3', 'piscina', 'sharp', 'pg-native'],
  // The bundled CommonJS libraries call require(), which a module lacks.
  banner: {
    js: "import { createRequire as __requireFrom } from 'node:module';\nconst require = __requireFrom(import.meta.url);",
  },
});

export async function buildInto(outdir) {
  await build(bundleOptions(outdir));
  const command = join(outdir, 'main.js');
  writeFileSync(command, readFileSync(command, 'utf8').replace(/^(#!.*\n)?/, '#!/usr/bin/env node\n'));
  chmodSync(command, 0o755);
}
