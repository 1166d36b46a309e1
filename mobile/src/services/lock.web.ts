import { withRuntimeLock } from './runtime-lock';

/** Holds across tabs. A page on plain HTTP is given no such locks. */
export async function withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  return window.isSecureContext ? navigator.locks.request(name, work) : withRuntimeLock(name, work);
}
