import { isStorageAway } from './call.ts';

interface Waiting<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/**
 * Serves jobs that arrive together with one call, so that they share one query or commit. `serve` answers in order.
 * A group that fails is tried again one job at a time, so that a bad job fails alone.
 */
export function grouped<Job, Result>(
  most: number,
  serve: (jobs: Job[]) => Promise<Result[]>,
): (job: Job) => Promise<Result> {
  const waiting: Waiting<Job, Result>[] = [];
  let running = false;

  async function settle(group: Waiting<Job, Result>[]): Promise<void> {
    try {
      (await serve(group.map(({ job }) => job))).forEach((result, index) => group[index]?.resolve(result));
    } catch (error) {
      if (group.length === 1 || isStorageAway(error)) for (const each of group) each.reject(error);
      else for (const each of group) await settle([each]);
    }
  }

  async function run(): Promise<void> {
    await settle(waiting.splice(0, most));
    running = waiting.length > 0;
    if (running) setImmediate(() => void run());
  }

  return (job) =>
    new Promise((resolve, reject) => {
      waiting.push({ job, resolve, reject });
      if (!running) setImmediate(() => void run());
      running = true;
    });
}
