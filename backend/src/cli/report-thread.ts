import { parentPort, workerData } from 'node:worker_threads';
import { connect } from '../database/connect.ts';
import { reporterOn } from '../services/overview/reports.ts';
import type { ReportOrder } from '../workers/report-runner.ts';

// A report reads each page once, and SQLite sorts in as much memory again as its cache has. A small one is no slower.
const CACHE_KB = 2000;
const report = reporterOn(connect({ kind: 'file', path: workerData as string, cacheKb: CACHE_KB }));

// A failure ends the thread, which is how the server hears of it.
parentPort?.on('message', ({ companyId, range }: ReportOrder) => {
  void report(companyId, range).then((answer) => parentPort?.postMessage(answer));
});
