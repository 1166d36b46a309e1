import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CACHE, exclusively } from './lock.mjs';
import { announce, ROOT } from './run.mjs';

const SHARED_INPUTS = ['domain/src', 'package.json', 'package-lock.json'];
const PARTS = {
  server: { title: 'the server', inputs: ['backend'], recipe: 'bundle-server.mjs' },
  web: { title: 'the web app', inputs: ['mobile'], recipe: 'export-web.mjs' },
};
const NOT_AN_INPUT = /^(backend|mobile)\/(node_modules|test|dist|data|android|ios|\.expo|jest\..*)$/;

function filesUnder(path) {
  if (NOT_AN_INPUT.test(path)) return [];
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesUnder(`${path}/${name}`));
}

function fingerprintOf({ inputs, recipe }) {
  const hash = createHash('sha256');
  for (const file of [...inputs, ...SHARED_INPUTS, `scripts/lib/${recipe}`].flatMap(filesUnder).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

async function buildPart(name) {
  const [output, draft] = [join(ROOT, 'dist', name), join(CACHE, name)];
  const stamp = `${output}.fingerprint`;
  const fingerprint = fingerprintOf(PARTS[name]);
  const isCurrent = () => existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint;
  if (isCurrent()) return;
  await exclusively(name, async () => {
    if (isCurrent()) return;
    announce(`Building ${PARTS[name].title}`);
    rmSync(draft, { recursive: true, force: true });
    const { buildInto } = await import(`./${PARTS[name].recipe}`);
    await buildInto(draft);
    for (const old of [stamp, output]) rmSync(old, { recursive: true, force: true });
    mkdirSync(join(ROOT, 'dist'), { recursive: true });
    renameSync(draft, output);
    writeFileSync(stamp, fingerprint);
  });
}

export const PART_NAMES = Object.keys(PARTS);

/** Builds each part whose inputs differ, by content, from those of its last build. */
export async function buildWhatChanged(names = PART_NAMES) {
  for (const name of names) await buildPart(name);
}
