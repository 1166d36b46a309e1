import type { Report } from '@fleet/domain/wire/reports';
import type { FixesAnswer } from '@fleet/domain/wire/tracking';
import type { Db } from '../services/common/call.ts';
import { grouped } from '../services/common/grouped.ts';
import { reporterOn, type Reporter, type ReportOrder } from '../services/overview/reports.ts';
import { commitUploads, type FixStore, type Upload } from '../services/tracking/fix-store.ts';
import { threadOf } from './thread.ts';

const MOST_UPLOADS_A_COMMIT = 128;
/** Enough to share a message's cost, and few enough that the thread stores them while the next are being read. */
const UPLOADS_A_MESSAGE = 8;
/** Any other write blocks the server until the thread has stored what it holds, so a backlog waits outside it. */
const MESSAGES_AT_ONCE = MOST_UPLOADS_A_COMMIT / UPLOADS_A_MESSAGE;

interface HeavyWork {
  fixStore: FixStore;
  /** Reports take turns, so that however many are asked for, they hold one connection and one core. */
  reporter: Reporter;
  close?: () => Promise<unknown>;
}

function inTurns(report: Reporter): Reporter {
  let queue: Promise<unknown> = Promise.resolve();
  return (order) => {
    const answer = queue.then(() => report(order));
    queue = answer.catch(() => undefined);
    return answer;
  };
}

export const heavyWorkOn = (db: Db): HeavyWork => ({
  fixStore: grouped(MOST_UPLOADS_A_COMMIT, (uploads: Upload[]) => commitUploads(db, uploads)),
  reporter: inTurns(reporterOn(db)),
});

/** SQLite blocks the thread that calls it, for as long as a report reads or a commit waits for the disk. */
export function heavyWorkInThreads(databaseFile: string): HeavyWork {
  const fixes = threadOf<Upload[], FixesAnswer[]>('./fix-thread.js', databaseFile, {
    ordersAtOnce: MESSAGES_AT_ONCE,
    youngHeapMb: 16,
  });
  const reports = threadOf<ReportOrder, Report>('./report-thread.js', databaseFile, {
    ordersAtOnce: 1,
    youngHeapMb: 4,
  });
  return {
    fixStore: grouped(UPLOADS_A_MESSAGE, fixes.ask, MESSAGES_AT_ONCE),
    reporter: reports.ask,
    close: () => Promise.all([fixes.close(), reports.close()]),
  };
}
