import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import {
  getCachedFramesQuery,
  getFrameListQuery,
  getRainGridQuery,
  hasRainGridFailed,
} from '@/lib/frames/frameQueries';
import { refreshFrames } from '@/lib/frames/queryClient';
import { buildRadarFeed, type ListingState, type RadarFeed, selectFramesToLoad } from '@/lib/radar/radarFeed';
import type { RadarFrame } from '@/lib/radar/radarSource';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useMinuteClock } from './useMinuteClock';

interface FeedOptions {
  frameCount: number;
  /** Each change to true refreshes the feeds. While false, they follow what other screens load. */
  isEnabled: boolean;
}

function getListingState(query: UseQueryResult<RadarFrame[]>): ListingState {
  return {
    result: query.data ? { frames: query.data, receivedAtMs: query.dataUpdatedAt } : null,
    // A new fetch resets failureCount, so the timestamps carry a failure until a request succeeds.
    hasFailed: query.failureCount > 0 || query.errorUpdatedAt > query.dataUpdatedAt,
    isLoading: query.isPending || query.isFetching,
  };
}

/** Returns one feed for each of `products`, in the same order. The products load independently. */
export function useRadarFeeds(products: RadarProduct[], { frameCount, isEnabled }: FeedOptions): RadarFeed[] {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const nowMs = useMinuteClock(isEnabled);

  const cacheQuery = useQuery({ ...getCachedFramesQuery(dependencies), enabled: isEnabled });
  const cachedFrames = isSample ? [] : (cacheQuery.data ?? []);
  const listingQueries = useQueries({
    queries: products.map(({ productId }) => ({
      ...getFrameListQuery(dependencies, productId, isSample),
      enabled: isEnabled,
    })),
  });

  const requests = products.flatMap((product, index) => {
    const frameLists = [
      listingQueries[index].data ?? [],
      cachedFrames.filter((frame) => frame.productId === product.productId),
    ];
    // A feed of one frame loads the previous frame too if the newest fails.
    const hasNewestFailed = selectFramesToLoad(frameLists, 1, nowMs).some((frame) =>
      hasRainGridFailed(queryClient, frame),
    );
    const loadCount = hasNewestFailed ? Math.max(frameCount, 2) : frameCount;
    return selectFramesToLoad(frameLists, loadCount, nowMs).map((frame) => ({ product, frame }));
  });
  const gridQueries = useQueries({
    queries: requests.map(({ product, frame }) => ({
      ...getRainGridQuery(dependencies, product, frame),
      enabled: isEnabled,
    })),
  });
  const frameStates = gridQueries.map((query, index) => ({
    frame: requests[index].frame,
    decodedFrame: query.data ?? null,
    isLoading: query.isPending,
  }));

  return products.map((product, index) =>
    buildRadarFeed({
      product,
      listing: getListingState(listingQueries[index]),
      frameStates: frameStates.filter(({ frame }) => frame.productId === product.productId),
      frameCount,
      nowMs,
    }),
  );
}

export function useRefreshFeeds(): () => void {
  const queryClient = useQueryClient();
  return () => refreshFrames(queryClient);
}
