import type { Report, ReportQuery } from '@fleet/domain/wire/reports';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Reporter } from '../services/overview/reports.ts';

export interface ReportOrder {
  companyId: string;
  range: ReportQuery;
}

/** Reports take turns, so that however many are asked for, they hold one connection and one core. */
export function inTurns(report: Reporter): Reporter {
  let queue: Promise<unknown> = Promise.resolve();
  return (companyId, range) => {
    const answer = queue.then(() => report(companyId, range));
    queue = answer.catch(() => undefined);
    return answer;
  };
}

/** SQLite reads block their thread, so reports get their own. Ask it for one report at a time. */
export function reportThread(script: URL, databaseFile: string): { report: Reporter; close: () => Promise<unknown> } {
  let thread: Worker | undefined;
  return {
    async report(companyId, range) {
      thread ??= new Worker(script, { workerData: databaseFile, resourceLimits: { maxYoungGenerationSizeMb: 4 } });
      thread.postMessage({ companyId, range } satisfies ReportOrder);
      try {
        return (await once(thread, 'message'))[0] as Report;
      } catch (error) {
        thread = undefined;
        throw error;
      }
    },
    close: async () => thread?.terminate(),
  };
}
