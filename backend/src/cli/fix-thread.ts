import { connect } from '../database/connect.ts';
import { fixStoreOn } from '../services/tracking/fix-store.ts';
import { threadWork } from '../workers/thread.ts';

export default threadWork((path) => fixStoreOn(connect({ kind: 'file', path, workload: 'fixes' })));
