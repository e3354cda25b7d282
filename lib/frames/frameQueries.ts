import type { UseQueryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { decodeFrame } from '@/lib/graphics/decodeFrame';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RadarFrame } from '@/lib/source/radarSource';
import { sampleRadarSource } from '@/lib/source/sampleRadarSource';

import { type FrameDependencies, loadRainGrid, pruneFrameCache } from './frameCache';
import { QUERY_NAMES } from './queryClient';

const REFRESH_INTERVAL_MS = 6 * millisecondsInMinute;
const RETRY_DELAYS_MS = [2000, 5000];

const RETRY_OPTIONS = {
  retry: RETRY_DELAYS_MS.length,
  retryDelay: (retryIndex: number): number => RETRY_DELAYS_MS[retryIndex],
};

/** One query for all products, so that a refresh of ten overlays reads the directory once. */
export function getCachedFramesQuery({ frameStore }: FrameDependencies): UseQueryOptions<RadarFrame[]> {
  return {
    queryKey: [QUERY_NAMES.cachedFrames],
    queryFn: () => pruneFrameCache(frameStore, Date.now()),
    refetchInterval: REFRESH_INTERVAL_MS,
  };
}

export function getFrameListQuery(
  { radarSource }: FrameDependencies,
  productId: string,
  isSample: boolean,
): UseQueryOptions<RadarFrame[]> {
  return {
    queryKey: [QUERY_NAMES.frameList, { productId, isSample }],
    queryFn: async ({ client, signal }) => {
      const frames = await (isSample ? sampleRadarSource : radarSource).listFrames(productId, signal);
      void client.refetchQueries({
        queryKey: [QUERY_NAMES.rainGrid, { productId, isSample }],
        type: 'active',
        predicate: (query) => query.state.status === 'error',
      });
      return frames;
    },
    refetchInterval: REFRESH_INTERVAL_MS,
    ...RETRY_OPTIONS,
  };
}

export function getRainGridQuery(
  dependencies: FrameDependencies,
  product: RadarProduct,
  frame: RadarFrame,
): UseQueryOptions<DecodedFrame> {
  return {
    queryKey: [QUERY_NAMES.rainGrid, frame],
    queryFn: async ({ signal }) => {
      const grid = frame.isSample
        ? decodeFrame(await sampleRadarSource.fetchFrame(frame))
        : await loadRainGrid(dependencies, frame, signal);
      return { ...frame, product, grid };
    },
    staleTime: Infinity,
    ...RETRY_OPTIONS,
  };
}
