import { connect } from '../database/connect.ts';
import { reporterOn } from '../services/overview/reports.ts';
import { threadWork } from '../workers/thread.ts';

export default threadWork((path) => reporterOn(connect({ kind: 'file', path, workload: 'reports' })));
