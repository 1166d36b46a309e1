// Exports the Android and iOS Hermes bundles, which catches imports that only the web accepts, and weighs them.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE } from './lib/lock.mjs';
import { EXPO_ENV, ROOT, runTool } from './lib/run.mjs';

const MAX_BUNDLE_BYTES = 5_000_000;
const folder = join(CACHE, 'phones');
// Hermes ships no compiler for Linux on Arm. The minified script is weighed there instead.
const format = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await runTool('expo/bin/cli', ['export', '-p', 'android', '-p', 'ios', '--output-dir', folder, ...format], {
  cwd: join(ROOT, 'mobile'),
  env: EXPO_ENV,
});

const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
for (const platform of ['android', 'ios']) {
  const { size } = statSync(join(folder, fileMetadata[platform].bundle));
  console.log(`${platform}: ${size.toLocaleString('en')} bytes, of at most ${MAX_BUNDLE_BYTES.toLocaleString('en')}`);
  if (size > MAX_BUNDLE_BYTES) process.exitCode = 1;
}
