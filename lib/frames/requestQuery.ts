import type { RequestState } from '@/lib/feed/feedInput';
import { getRemainingDelayMs } from '@/lib/feed/refreshSchedule';
import { getFailureCause } from '@/lib/source/requestError';

const RETRY_DELAYS_MS = [2000, 5000];

/** For every query that can reach the radar source. */
export const REQUEST_OPTIONS = {
  retry: RETRY_DELAYS_MS.length,
  retryDelay: (retryIndex: number): number => RETRY_DELAYS_MS[retryIndex],
  // A query whose data is undefined drops its error when it refetches. With null it keeps it until a success.
  initialData: null,
  initialDataUpdatedAt: 0,
};

interface QueryOutcome<Result> {
  data: Result | null | undefined;
  /** Of the last fetch that exhausted its retries, until one succeeds. */
  error: Error | null;
  /** Of the last attempt of the current fetch. */
  failureReason: Error | null;
  isFetching: boolean;
}

export function getRequestState<Result>(query: QueryOutcome<Result>): RequestState<Result> {
  const { data, error, failureReason, isFetching } = query;
  const finalFailure = error && getFailureCause(error);
  const failure = failureReason ? getFailureCause(failureReason) : finalFailure;
  return {
    result: data ?? null,
    failure,
    isFailureFinal: failure !== null && failure === finalFailure,
    isLoading: isFetching || (!data && !error),
  };
}

/** TanStack Query restarts its timer on each change, so the interval is the time that remains. 0 would disable it. */
export function getRefetchIntervalMs(startMs: number, delayMs: number): number {
  return Math.max(1, getRemainingDelayMs(startMs, delayMs, Date.now()));
}
