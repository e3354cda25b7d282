import { millisecondsInMinute } from 'date-fns/constants';

import type { RadarFrame } from '@/lib/source/radarSource';
import { type FailureCause, isConnectionFailure } from '@/lib/source/requestError';

import { getListingTimeMs, type ReceivedListing } from './feedClock';
import { getFrameTimeMs, isFutureDated } from './frameAge';

export const REUSABLE_LISTING_AGE_MS = millisecondsInMinute;

const MAX_REFRESH_DELAY_MS = 6 * millisecondsInMinute;
const DEFAULT_FRAME_INTERVAL_MS = 5 * millisecondsInMinute;
/** A frame is published about 72 s after its timestamp; the rest is a margin. */
const PUBLICATION_DELAY_MS = 90_000;
const LATE_FRAME_DELAY_MS = millisecondsInMinute;
/** Two consecutive scheduled delays add up to at least this, which allows 20 listings an hour. */
const MIN_DELAY_PAIR_MS = 6 * millisecondsInMinute;
const INITIAL_BACKOFF_MS = 30_000;

export interface ScheduledListing extends ReceivedListing {
  /** From `receivedAtMs` to the next listing request. */
  refreshDelayMs: number;
}

/** Returns the median interval, which a gap from an outage does not affect. `timesMs` is ascending. */
function estimateFrameIntervalMs(timesMs: number[]): number {
  const intervalsMs = timesMs
    .slice(1)
    .map((timeMs, index) => timeMs - timesMs[index])
    .sort((first, second) => first - second);
  return intervalsMs[Math.floor((intervalsMs.length - 1) / 2)] ?? DEFAULT_FRAME_INTERVAL_MS;
}

function getNextFrameDelayMs(frames: RadarFrame[], listedAtMs: number): number {
  const timesMs = frames.filter((frame) => !isFutureDated(frame, listedAtMs)).map(getFrameTimeMs);
  if (timesMs.length === 0) return MAX_REFRESH_DELAY_MS;

  const intervalMs = estimateFrameIntervalMs(timesMs);
  const dueAtMs = Math.max(...timesMs) + intervalMs + PUBLICATION_DELAY_MS;
  if (listedAtMs < dueAtMs) return dueAtMs - listedAtMs;
  const hasRadarStopped = listedAtMs - dueAtMs >= intervalMs;
  return hasRadarStopped ? MAX_REFRESH_DELAY_MS : LATE_FRAME_DELAY_MS;
}

/** A listing that arrived before it was due is the user's own refresh, and does not count towards the limit. */
function getMinDelayMs(listing: ReceivedListing, previousListing: ScheduledListing | null): number {
  if (!previousListing) return 0;
  const elapsedMs = listing.receivedAtMs - previousListing.receivedAtMs;
  return elapsedMs < previousListing.refreshDelayMs ? 0 : MIN_DELAY_PAIR_MS - elapsedMs;
}

/** Schedules the request after `listing` for when the radar's next frame is due. */
export function scheduleRefresh(
  listing: ReceivedListing,
  previousListing: ScheduledListing | null,
): ScheduledListing {
  const nextFrameDelayMs = getNextFrameDelayMs(listing.frames, getListingTimeMs(listing));
  const delayMs = Math.max(nextFrameDelayMs, getMinDelayMs(listing, previousListing));
  return { ...listing, refreshDelayMs: Math.min(delayMs, MAX_REFRESH_DELAY_MS) };
}

/** `failureCount` counts consecutive requests that exhausted their retries, from 1. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_REFRESH_DELAY_MS);
}

/** Only a connection failure is retried before `MAX_REFRESH_DELAY_MS`. */
export function getFailedListingDelayMs(cause: FailureCause, failureCount: number): number {
  return isConnectionFailure(cause) ? getBackoffDelayMs(failureCount) : MAX_REFRESH_DELAY_MS;
}

/** Returns what is left of `delayMs` since `startMs`, or 0 if the device clock has been set back past it. */
export function getRemainingDelayMs(startMs: number, delayMs: number, nowMs: number): number {
  return nowMs < startMs ? 0 : Math.max(0, startMs + delayMs - nowMs);
}
