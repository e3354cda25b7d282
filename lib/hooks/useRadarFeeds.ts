import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/lib/dependencies';
import {
  buildRadarFeed,
  type FrameState,
  type ListingState,
  type RadarFeed,
  selectFramesToLoad,
} from '@/lib/feed/radarFeed';
import { getCachedFramesQuery, getFrameListQuery, getRainGridQuery } from '@/lib/frames/frameQueries';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RadarFrame } from '@/lib/source/radarSource';
import { useSettingsStore } from '@/lib/stores/settingsStore';

interface FeedOptions {
  frameCount: number;
  /** Each change to true refreshes the feeds. While false, they follow what other screens load. */
  isEnabled: boolean;
}

interface FrameRequest {
  product: RadarProduct;
  frame: RadarFrame;
  isEnabled: boolean;
}

function hasLatestAttemptFailed(query: UseQueryResult): boolean {
  // A new fetch resets failureCount, so the timestamps carry a failure until a request succeeds.
  return query.failureCount > 0 || query.errorUpdatedAt > query.dataUpdatedAt;
}

function getListingState(query: UseQueryResult<RadarFrame[]>): ListingState {
  return {
    result: query.data ? { frames: query.data, receivedAtMs: query.dataUpdatedAt } : null,
    hasFailed: hasLatestAttemptFailed(query),
    isLoading: query.isPending || query.isFetching,
  };
}

/** Loads the requested frames, and returns a function from a product to the states of its frames. */
function useFrameStates(requests: FrameRequest[]): (product: RadarProduct) => FrameState[] {
  const dependencies = useDependencies();
  const queries = useQueries({
    queries: requests.map(({ product, frame, isEnabled }) => ({
      ...getRainGridQuery(dependencies, product, frame),
      enabled: isEnabled,
    })),
  });
  const frameStates = queries.map((query, index) => ({
    frame: requests[index].frame,
    decodedFrame: query.data ?? null,
    hasFailed: hasLatestAttemptFailed(query),
    isLoading: query.isPending,
  }));
  return ({ productId }) => frameStates.filter(({ frame }) => frame.productId === productId);
}

/** Returns one feed for each of `products`, in the same order. The products load independently. */
export function useRadarFeeds(products: RadarProduct[], { frameCount, isEnabled }: FeedOptions): RadarFeed[] {
  const dependencies = useDependencies();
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

  function selectFrames(productIndex: number, countPerList: number): RadarFrame[] {
    const listedFrames = listingQueries[productIndex].data ?? [];
    const productFrames = cachedFrames.filter(
      (frame) => frame.productId === products[productIndex].productId,
    );
    return selectFramesToLoad({ listedFrames, cachedFrames: productFrames }, countPerList, nowMs);
  }

  // The newest frame loads first, so that no older frame delays it on the network or in the decoder.
  const getNewestStates = useFrameStates(
    products.flatMap((product, index) =>
      selectFrames(index, 1).map((frame) => ({ product, frame, isEnabled })),
    ),
  );
  const getFrameStates = useFrameStates(
    products.flatMap((product, index) => {
      const hasNewestLoaded = Boolean(getNewestStates(product).at(0)?.decodedFrame);
      const hasNewestFailed = getNewestStates(product).some((state) => state.hasFailed);
      // A feed of one frame falls back to the frame before.
      const frames = selectFrames(index, hasNewestFailed ? Math.max(frameCount, 2) : frameCount);
      return frames.map((frame) => ({
        product,
        frame,
        isEnabled: isEnabled && (hasNewestLoaded || hasNewestFailed),
      }));
    }),
  );

  return products.map((product, index) =>
    buildRadarFeed({
      product,
      listing: getListingState(listingQueries[index]),
      frameStates: getFrameStates(product),
      frameCount,
      nowMs,
    }),
  );
}
