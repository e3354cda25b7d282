import { millisecondsInMinute } from 'date-fns/constants';

import type { FrameListing } from '@/lib/source/radarSource';

import { STALE_AGE_MS } from './frameAge';

/** From this error on, the displayed age is wrong by a whole frame. */
const FAST_CLOCK_THRESHOLD_MS = 5 * millisecondsInMinute;

export interface ReceivedListing extends FrameListing {
  /** By the device clock. */
  receivedAtMs: number;
}

/** The current time, in whole minutes. */
export interface FeedClock {
  /** The later of the device's and the server's time, so that no frame appears newer than it is. */
  nowMs: number;
  /** The server's time, or the device's if no listing has one. */
  serverNowMs: number;
  isDeviceClockFast: boolean;
}

/** Returns when `listing` was sent, by the server's clock if the response had one. */
export function getListingTimeMs({ serverTimeMs, receivedAtMs }: ReceivedListing): number {
  return serverTimeMs ?? receivedAtMs;
}

/** False from an age of `STALE_AGE_MS`, as after a long suspension. */
export function isListingRecent(listing: ReceivedListing, clock: FeedClock): boolean {
  return clock.serverNowMs - getListingTimeMs(listing) < STALE_AGE_MS;
}

/** Returns the server's time minus the device's, in whole minutes. */
function getClockOffsetMs({ serverTimeMs, receivedAtMs }: ReceivedListing, deviceMinuteMs: number): number {
  if (serverTimeMs === null) return 0;

  // After the clock is set back, the elapsed time is unknown, and `serverTimeMs` is only a lower bound.
  const wasClockSetBack = receivedAtMs >= deviceMinuteMs + millisecondsInMinute;
  if (wasClockSetBack)
    return Math.max(0, serverTimeMs - (serverTimeMs % millisecondsInMinute) - deviceMinuteMs);

  // Rounding removes the request latency.
  return Math.round((serverTimeMs - receivedAtMs) / millisecondsInMinute) * millisecondsInMinute;
}

/** Corrects `deviceMinuteMs`, the start of the device's current minute, by the latest listing of any product. */
export function getFeedClock(latestListing: ReceivedListing | null, deviceMinuteMs: number): FeedClock {
  const offsetMs = latestListing ? getClockOffsetMs(latestListing, deviceMinuteMs) : 0;

  return {
    nowMs: deviceMinuteMs + Math.max(0, offsetMs),
    serverNowMs: deviceMinuteMs + offsetMs,
    isDeviceClockFast: -offsetMs >= FAST_CLOCK_THRESHOLD_MS,
  };
}
