import { isStorageAway } from './call.ts';

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Serves jobs that arrive together with one call, so that they share one query or commit. `serve` answers in order.
 * Unless `groupsAtOnce` are being served, a full group goes at once, and any other when this turn of the loop ends.
 * A group that fails is tried again one job at a time, so that a bad job fails alone.
 */
export function grouped<Job, Result>(
  most: number,
  serve: (jobs: Job[]) => Promise<Result[]>,
  groupsAtOnce = 1,
): (job: Job) => Promise<Result> {
  const waiting: Waiting<Job, Result>[] = [];
  let running = 0;

  async function settle(group: Waiting<Job, Result>[]): Promise<void> {
    try {
      (await serve(group.map(({ job }) => job))).forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      if (group.length === 1 || isStorageAway(error)) for (const each of group) each.reject(error);
      else for (const each of group) await settle([each]);
    }
  }

  async function run(): Promise<void> {
    if (waiting.length === 0 || running === groupsAtOnce) return;
    running++;
    await settle(waiting.splice(0, most));
    running--;
    if (waiting.length > 0) setImmediate(() => void run());
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      if (waiting.length >= most) void run();
      else if (waiting.length === 1) setImmediate(() => void run());
    });
}
