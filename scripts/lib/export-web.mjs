import { readdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { EXPO_ENV, ROOT, runTool } from './run.mjs';

/** Expo calls it unstable, so it is on only for the web, where the tests run the very script that ships. */
const TREE_SHAKING = { EXPO_UNSTABLE_TREE_SHAKING: '1', EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1' };
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: (bytes) => promisify(gzip)(bytes, { level: 9 }) };

/** It is served from /app/, which is therefore its scope. With no runtime caching, API calls never touch it. */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: join(folder, 'service-worker.js'),
    navigateFallback: 'index.html',
    importScripts: ['pop-up-taps.js'],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [suffix, compress] of Object.entries(COMPRESSORS))
    await writeFile(`${file}.${suffix}`, await compress(bytes));
}

export async function buildInto(folder) {
  await runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', folder], {
    cwd: join(ROOT, 'mobile'),
    env: { ...EXPO_ENV, ...TREE_SHAKING, NODE_ENV: 'production' },
    stdout: process.stderr,
  });
  await rm(join(folder, 'metadata.json'), { force: true });
  await writeServiceWorker(folder);
  const files = readdirSync(folder, { recursive: true }).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map((file) => precompress(join(folder, file))));
}
