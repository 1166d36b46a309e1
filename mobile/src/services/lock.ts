// The background task shares the app's runtime, so a lock in memory is enough.
export { withRuntimeLock as withLock } from './runtime-lock';
