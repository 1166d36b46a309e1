export function onConnectionChange(listener: (connected: boolean) => void): () => void {
  const tell = (): void => listener(navigator.onLine);
  window.addEventListener('online', tell);
  window.addEventListener('offline', tell);
  return () => {
    window.removeEventListener('online', tell);
    window.removeEventListener('offline', tell);
  };
}
