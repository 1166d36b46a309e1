import { withLock } from '../../services/lock';
import { CREW_ROOT } from './keys';

/** One lock for everybody's entries, since they share the phone's space. It is never held across a request. */
export const withStorageLock = <Result>(work: () => Promise<Result>): Promise<Result> => withLock(CREW_ROOT, work);
