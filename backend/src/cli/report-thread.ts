import { parentPort, workerData } from 'node:worker_threads';
import { connect } from '../database/connect.ts';
import { reporterOn } from '../services/overview/reports.ts';
import type { ReportOrder } from '../workers/threaded-reporter.ts';

const report = reporterOn(connect({ kind: 'file', path: workerData as string }));

// A failure ends the thread, which is how the server hears of it.
parentPort?.on('message', ({ companyId, range }: ReportOrder) => {
  void report(companyId, range).then((answer) => parentPort?.postMessage(answer));
});
