import { connect } from '../database/connect.ts';
import { grouped } from '../services/common/grouped.ts';
import { commitUploads, type Upload } from '../services/tracking/fix-store.ts';
import { threadWork } from '../workers/thread.ts';

export default threadWork((path) => {
  const db = connect({ kind: 'file', path, workload: 'fixes' });
  // The messages that arrive during one commit share the next, so that a slow disk is synced less often.
  return grouped(Infinity, async (messages: Upload[][]) => {
    const answers = await commitUploads(db, messages.flat());
    return messages.map(({ length }) => answers.splice(0, length));
  });
});
