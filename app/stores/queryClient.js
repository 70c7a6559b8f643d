import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // 'always': offline, a request fails and the screen says so, instead of waiting unseen.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
