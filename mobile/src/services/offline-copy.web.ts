/** Lets the app open with no network. Browsers allow this only over HTTPS and on localhost. */
export async function keepOfflineCopy(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  // A newer version takes over only as a page opens, when nothing typed can be lost to the reload.
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  await workers.register('/app/service-worker.js').catch((error: unknown) => {
    console.warn('The app will not open offline', error);
  });
}
