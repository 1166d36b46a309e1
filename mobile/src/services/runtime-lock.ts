import { Mutex } from 'async-mutex';

const mutexes = new Map<string, Mutex>();

export function withRuntimeLock<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const mutex = mutexes.get(name) ?? new Mutex();
  mutexes.set(name, mutex);
  return mutex.runExclusive(work);
}
