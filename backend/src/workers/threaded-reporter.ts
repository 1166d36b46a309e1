import type { Report, ReportQuery } from '@fleet/domain/wire/reports';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Reporter } from '../services/overview/reports.ts';

export interface ReportOrder {
  companyId: string;
  range: ReportQuery;
}

/** SQLite reads block their thread, so a long report gets its own. Reports take turns in it. */
export function threadedReporter(
  script: URL,
  databaseFile: string,
): { report: Reporter; close: () => Promise<unknown> } {
  let thread: Worker | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  async function ask(order: ReportOrder): Promise<Report> {
    thread ??= new Worker(script, { workerData: databaseFile, resourceLimits: { maxYoungGenerationSizeMb: 4 } });
    thread.postMessage(order);
    try {
      return (await once(thread, 'message'))[0] as Report;
    } catch (error) {
      thread = undefined;
      throw error;
    }
  }

  return {
    report(companyId, range) {
      const answer = queue.then(() => ask({ companyId, range }));
      queue = answer.catch(() => undefined);
      return answer;
    },
    close: () => queue.then(() => thread?.terminate()),
  };
}
