/** The key is empty when the whole storage was cleared. */
export function onValueChangedElsewhere(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => listener(key ?? '');
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
