import { connect } from '../database/connect.ts';
import { fixStoreOn, type Upload } from '../services/tracking/fix-store.ts';
import { threadWork } from '../workers/thread.ts';

export default threadWork((path) => {
  const fixStore = fixStoreOn(connect({ kind: 'file', path, workload: 'fixes' }));
  return async (uploads: Upload[]) => {
    const answers = uploads.map(fixStore);
    // The thread may sleep once it has answered, so one upload's failure must not leave another's commit open.
    await Promise.allSettled(answers);
    return Promise.all(answers);
  };
});
