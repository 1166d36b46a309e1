/** Runs never overlap, and all calls made during one share the single run that follows it. */
export function coalesced(work: () => Promise<unknown>): () => Promise<void> {
  let latest: Promise<void> = Promise.resolve();
  let pending: Promise<void> | null = null;
  const run = async (): Promise<void> => {
    pending = null;
    await work();
  };
  return () => (pending ??= latest = latest.then(run, run));
}
