import type { QueryClient, QueryKey, QueryState, UseQueryOptions } from '@tanstack/react-query';

import type { FeedRequest, RequestState } from '@/lib/feed/feedInput';
import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { getBackoffDelayMs } from '@/lib/feed/refreshSchedule';
import type { RainGrid } from '@/lib/rain/rainGrid';
import type { RadarFrame } from '@/lib/source/radarSource';
import { sampleRadarSource } from '@/lib/source/sampleRadarSource';

import { addCachedFrame } from './cachedFramesQuery';
import { type FrameDependencies, loadRainGrid } from './frameCache';
import { decodeInNextTask, prepareRainGrid } from './prepareRainGrid';
import { QUERY_NAMES } from './queryClient';
import { getRefetchIntervalMs, getRequestState, REQUEST_OPTIONS } from './requestQuery';

function getFrameRefetchIntervalMs(state: QueryState<DecodedFrame | null>): number | false {
  const { error, errorUpdateCount, errorUpdatedAt, fetchStatus } = state;
  if (fetchStatus !== 'idle' || !error) return false;
  return getRefetchIntervalMs(errorUpdatedAt, getBackoffDelayMs(errorUpdateCount));
}

function getRainGridKey(frame: RadarFrame): QueryKey {
  return [QUERY_NAMES.rainGrid, frame];
}

export function getRainGridQuery(
  dependencies: FrameDependencies,
  { product, isMapOnly }: FeedRequest,
  frame: RadarFrame,
): UseQueryOptions<DecodedFrame | null> {
  return {
    queryKey: getRainGridKey(frame),
    queryFn: async ({ client, signal }) => {
      const decodePng = (pngBytes: Uint8Array): Promise<RainGrid> =>
        isMapOnly ? decodeInNextTask(pngBytes, client) : prepareRainGrid(pngBytes, client);
      const grid = frame.isSample
        ? await decodePng(await sampleRadarSource.fetchFrame(frame))
        : await loadRainGrid(dependencies, frame, signal, decodePng);
      if (!frame.isSample) addCachedFrame(client, frame);
      return { ...frame, product, grid };
    },
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => getFrameRefetchIntervalMs(state),
    ...REQUEST_OPTIONS,
  };
}

/** Reads the state of `frame` without subscribing to it. A frame that has no query yet is loading. */
export function readFrameState(queryClient: QueryClient, frame: RadarFrame): RequestState<DecodedFrame> {
  const state = queryClient.getQueryState<DecodedFrame | null>(getRainGridKey(frame));
  return getRequestState({
    data: state?.data,
    error: state?.error ?? null,
    failureReason: state?.fetchFailureReason ?? null,
    isFetching: state?.fetchStatus === 'fetching',
  });
}
