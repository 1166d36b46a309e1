import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

function rootAbove(folder: string): string {
  if (existsSync(join(folder, 'testing/checkout.ts'))) return folder;
  if (dirname(folder) === folder) throw new Error('Run this from inside the checkout');
  return rootAbove(dirname(folder));
}

/** Found from the working folder, since jest has no `import.meta` and modules have no `__dirname`. */
export const CHECKOUT = rootAbove(process.cwd());

const built = new Set<string>();

export function ensureBuilt(part: 'server' | 'web'): void {
  if (!built.has(part))
    execFileSync(process.execPath, [join(CHECKOUT, 'scripts/build.mjs'), part], { stdio: 'inherit' });
  built.add(part);
}
