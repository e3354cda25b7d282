import { focusManager, QueryClient } from '@tanstack/react-query';

/** The first element of each query key. */
export const QUERY_NAMES = {
  cachedFrames: 'cachedFrames',
  frameList: 'frameList',
  rainGrid: 'rainGrid',
  mapImage: 'mapImage',
  cacheSize: 'cacheSize',
} as const;

export function createQueryClient(): QueryClient {
  // Queries also read the disk, so they must run whatever the network state is.
  const defaults = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
}

/** In the background, pauses retries and drops the listings in flight, which would be out of date on return. */
export function setQueriesForeground(queryClient: QueryClient, isForeground: boolean): void {
  focusManager.setFocused(isForeground);
  if (!isForeground) void queryClient.cancelQueries({ queryKey: [QUERY_NAMES.frameList] });
}

export function refreshFrames(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ queryKey: [QUERY_NAMES.cachedFrames], type: 'active' });
  void queryClient.refetchQueries({ queryKey: [QUERY_NAMES.frameList], type: 'active' });
}
