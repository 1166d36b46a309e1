import { MutationCache, QueryClient } from '@tanstack/react-query';

export const serverCache = new QueryClient({
  // One write can change several lists and counts, so everything on screen is read again.
  mutationCache: new MutationCache({ onSuccess: () => refreshServerData() }),
  defaultOptions: {
    // With any other network mode a query waits in silence while offline, and never offers Retry.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export function refreshServerData(): void {
  void serverCache.invalidateQueries();
}
