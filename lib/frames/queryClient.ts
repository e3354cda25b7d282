import { focusManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { getFailureCause } from '@/lib/source/requestError';

/** The first element of each query key. */
export const QUERY_NAMES = {
  cachedFrames: 'cachedFrames',
  frameList: 'frameList',
  latestListing: 'latestListing',
  rainGrid: 'rainGrid',
  motionField: 'motionField',
  mapImage: 'mapImage',
  cacheSize: 'cacheSize',
} as const;

/** Logs the first failure of each cause for each kind of query. An outage repeats the same one for hours. */
function createLoggingQueryCache(): QueryCache {
  const loggedMessages = new Set<string>();
  return new QueryCache({
    onError(error, { queryKey }) {
      const message = `Query ${queryKey[0]} failed with cause "${getFailureCause(error)}":`;
      if (!loggedMessages.has(message)) console.warn(message, error);
      loggedMessages.add(message);
    },
  });
}

export function createQueryClient(): QueryClient {
  // Queries also read the disk, so they must run whatever the network state is.
  const defaults = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    queryCache: createLoggingQueryCache(),
    defaultOptions: { queries: defaults, mutations: defaults },
  });
}

/** In the background, pauses retries and drops the listings in flight, which would be out of date on return. */
export function setQueriesForeground(queryClient: QueryClient, isForeground: boolean): void {
  focusManager.setFocused(isForeground);
  if (!isForeground) void queryClient.cancelQueries({ queryKey: [QUERY_NAMES.frameList] });
}

export function refreshFrames(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ queryKey: [QUERY_NAMES.cachedFrames], type: 'active' });
  void queryClient.refetchQueries({ queryKey: [QUERY_NAMES.frameList], type: 'active' });
  for (const queryName of [QUERY_NAMES.rainGrid, QUERY_NAMES.mapImage]) {
    void queryClient.refetchQueries({
      queryKey: [queryName],
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  }
}
