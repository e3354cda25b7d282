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

/** False for a listing from before a long suspension, which says nothing about the present. */
export function isListingRecent(listing: ReceivedListing, clock: FeedClock): boolean {
  return clock.serverNowMs - getListingTimeMs(listing) < STALE_AGE_MS;
}

/** Returns the server's time minus the device's. Rounding to minutes removes the request latency. */
function getClockOffsetMs(listing: ReceivedListing): number {
  const offsetMs = getListingTimeMs(listing) - listing.receivedAtMs;
  return Math.round(offsetMs / millisecondsInMinute) * millisecondsInMinute;
}

/** Corrects `deviceMinuteMs`, the start of the device's current minute, by the latest listing of any product. */
export function getFeedClock(latestListing: ReceivedListing | null, deviceMinuteMs: number): FeedClock {
  // A `receivedAtMs` in the future means that the device clock has been set back, which invalidates the offset.
  const isOffsetValid =
    latestListing !== null && latestListing.receivedAtMs < deviceMinuteMs + millisecondsInMinute;
  const offsetMs = isOffsetValid ? getClockOffsetMs(latestListing) : 0;

  return {
    nowMs: deviceMinuteMs + Math.max(0, offsetMs),
    serverNowMs: deviceMinuteMs + offsetMs,
    isDeviceClockFast: -offsetMs >= FAST_CLOCK_THRESHOLD_MS,
  };
}
