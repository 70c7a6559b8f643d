import { onlineManager, QueryClient } from '@tanstack/query-core';
import { createRetry, isTemporary, retryDelayMs } from '../../../api/retry.js';

/** A query that failed shows its error, and is tried again for as long as a screen shows it. */
function keepRetrying(cache, timing) {
  const retries = new WeakMap();
  cache.subscribe(({ type, action, query }) => {
    if (type === 'removed' || action?.type === 'success') retries.get(query)?.reset();
    if (action?.type !== 'error' || !isTemporary(action.error)) return;
    // Offline, coming back online asks again.
    const fetchAgain = () =>
      query.isActive() && onlineManager.isOnline() && query.fetch().catch(() => {});
    if (!retries.has(query)) retries.set(query, createRetry(fetchAgain, timing));
    retries.get(query).later(action.error);
  });
}

/** `timing` is the retry policy's. */
export function createQueryClient(timing) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // 'always': offline, a request fails and the screen says so, instead of waiting unseen.
      queries: {
        networkMode: 'always',
        // The catch-up decides what to fetch after a resume or a reconnection.
        refetchOnWindowFocus: false,
        refetchOnReconnect: ({ state }) => state.status === 'error',
        retry: (failures, error) => failures < 1 && error.status >= 500,
        retryDelay: (failures, error) => retryDelayMs(failures, error, timing),
      },
      mutations: { networkMode: 'always' },
    },
  });
  keepRetrying(queryClient.getQueryCache(), timing);
  return queryClient;
}
