import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { selectExpiredFrames } from '@/lib/feed/cacheExpiry';
import { getFeedClock } from '@/lib/feed/feedClock';
import type { FeedInput, FeedRequest } from '@/lib/feed/feedInput';
import { buildRadarFeed, type RadarFeed } from '@/lib/feed/radarFeed';
import { planFrameRequests } from '@/lib/feed/requestPlan';
import { deleteCachedFrames, getCachedFramesQuery } from '@/lib/frames/cachedFramesQuery';
import { getFrameListQuery, LATEST_LISTING_QUERY } from '@/lib/frames/frameListQuery';
import { getRainGridQuery, readFrameState } from '@/lib/frames/rainGridQuery';
import { getRequestState } from '@/lib/frames/requestQuery';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useSettingsStore } from '@/lib/stores/settingsStore';

interface FeedOptions {
  /** While false, the feeds make no request, and follow what other screens load. */
  isEnabled: boolean;
  /** A feed that becomes enabled reuses a listing younger than this. By default it always refreshes. */
  maxListingAgeMs?: number;
}

/** Returns one feed for each of `requests`, in the same order. The products load independently. */
export function useRadarFeeds(
  requests: FeedRequest[],
  { isEnabled, maxListingAgeMs = 0 }: FeedOptions,
): RadarFeed[] {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { data: latestListing = null } = useQuery(LATEST_LISTING_QUERY);
  const clock = getFeedClock(latestListing, useMinuteClock(true));

  const cacheQuery = useQuery({ ...getCachedFramesQuery(dependencies.frameStore), enabled: isEnabled });
  const cachedFrames = isSample ? [] : (cacheQuery.data ?? []);
  const listings = useQueries({
    queries: requests.map(({ product, frameCount }) => ({
      ...getFrameListQuery(dependencies, product.productId, isSample),
      enabled: isEnabled && frameCount > 0,
      staleTime: maxListingAgeMs,
    })),
  }).map((query) => getRequestState(query));

  const inputs = requests.map<FeedInput>((request, index) => ({
    ...request,
    listing: listings[index],
    cachedFrames: cachedFrames.filter((frame) => frame.productId === request.product.productId),
    getFrameState: (frame) => readFrameState(queryClient, frame),
    clock,
  }));

  // The plan depends on the frames' states, so it reads them from the cache. This renders when one changes.
  useQueries({
    queries: inputs.flatMap((input) =>
      planFrameRequests(input).map((request) => ({
        ...getRainGridQuery(dependencies, input, request.frame),
        enabled: isEnabled && request.isEnabled,
        notifyOnChangeProps: 'all' as const,
      })),
    ),
  });

  useEffect(() => {
    if (!isEnabled) return;
    deleteCachedFrames(
      queryClient,
      dependencies.frameStore,
      selectExpiredFrames(cachedFrames, listings, clock),
    );
  });

  return inputs.map(buildRadarFeed);
}
