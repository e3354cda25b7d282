import { queryOptions, type QueryState, skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { ReceivedListing } from '@/lib/feed/feedClock';
import { getFailedListingDelayMs, type ScheduledListing, scheduleRefresh } from '@/lib/feed/refreshSchedule';
import { getFailureCause } from '@/lib/source/requestError';
import { sampleRadarSource } from '@/lib/source/sampleRadarSource';

import type { FrameDependencies } from './frameCache';
import { QUERY_NAMES } from './queryClient';
import { getRefetchIntervalMs, REQUEST_OPTIONS } from './requestQuery';

interface ListingData extends ScheduledListing {
  /** The query's `errorUpdateCount` on arrival, from which consecutive failures are counted. */
  priorErrorCount: number;
}

/** The live listing that arrived last, of any product. `receivedAtMs` cannot order them, as the clock can change. */
export const LATEST_LISTING_QUERY = queryOptions<ReceivedListing>({
  queryKey: [QUERY_NAMES.latestListing],
  queryFn: skipToken,
});

function getListingRefetchIntervalMs(state: QueryState<ListingData | null>): number | false {
  const { data, error, errorUpdateCount, errorUpdatedAt, fetchStatus } = state;
  if (fetchStatus !== 'idle') return false;
  if (!error) return data ? getRefetchIntervalMs(data.receivedAtMs, data.refreshDelayMs) : false;

  const failureCount = errorUpdateCount - (data?.priorErrorCount ?? 0);
  return getRefetchIntervalMs(errorUpdatedAt, getFailedListingDelayMs(getFailureCause(error), failureCount));
}

export function getFrameListQuery(
  { radarSource }: FrameDependencies,
  productId: string,
  isSample: boolean,
): UseQueryOptions<ListingData | null> {
  return {
    queryKey: [QUERY_NAMES.frameList, { productId, isSample }],
    queryFn: async ({ client, queryKey, signal }) => {
      const source = isSample ? sampleRadarSource : radarSource;
      const listing = { ...(await source.listFrames(productId, signal)), receivedAtMs: Date.now() };
      if (!isSample) client.setQueryData(LATEST_LISTING_QUERY.queryKey, listing);

      const previousState = client.getQueryState<ListingData | null>(queryKey);
      return {
        ...scheduleRefresh(listing, previousState?.data ?? null),
        priorErrorCount: previousState?.errorUpdateCount ?? 0,
      };
    },
    refetchInterval: ({ state }) => getListingRefetchIntervalMs(state),
    ...REQUEST_OPTIONS,
  };
}
