/** Runs never overlap, and all calls made during one share the single run that follows it. */
export function coalesced(work: () => Promise<void>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let pending: Promise<void> | null = null;
  const run = (): Promise<void> => {
    pending = null;
    return work();
  };
  return () => (pending ??= latest = latest.then(run, run));
}
