import { MutationCache, QueryClient } from '@tanstack/react-query';

export const serverCache = new QueryClient({
  // One write can change several lists and counts, so everything on screen is read again.
  mutationCache: new MutationCache({ onSuccess: () => refreshServerData() }),
  defaultOptions: {
    queries: {
      // With any other network mode a query waits in silence while offline, and never offers Retry.
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      // By default only fields read so far are watched, and an answer can arrive before a page's body has read any.
      notifyOnChangeProps: 'all',
    },
    mutations: { networkMode: 'always' },
  },
});

export function refreshServerData(): void {
  void serverCache.invalidateQueries();
}
