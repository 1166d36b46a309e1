import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Progress goes to stderr, so that stdout holds only what the command itself prints. */
export const announce = (step) => console.error(`> ${step}`);

/** Runs a program and passes stop signals on to it. If it fails, this process ends with the same status. */
export async function run(program, args, { env, cwd = ROOT, stdout = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: ['inherit', stdout, 'inherit'] });
  const forward = (signal) => child.kill(signal);
  for (const signal of STOP_SIGNALS) process.on(signal, forward);
  const status = await new Promise((resolve, reject) => {
    child.on('error', reject).on('exit', (code, signal) => resolve(code ?? 128 + constants.signals[signal]));
  });
  for (const signal of STOP_SIGNALS) process.off(signal, forward);
  if (status === 0) return;
  announce(`Failed: ${[program, ...args].join(' ')}`);
  process.exit(status);
}

/** Runs a Node program of an installed package, given its path under node_modules. */
export const runTool = (path, args, options) =>
  run(process.execPath, [`${ROOT}node_modules/${path}`, ...args], options);
