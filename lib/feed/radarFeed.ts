import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RainGrid } from '@/lib/rain/rainGrid';
import type { RadarFrame } from '@/lib/source/radarSource';

import { isExpired, isStale, selectLoopFrames } from './frameAge';

/** A grid together with its own product, so that it cannot be drawn with another's geometry. */
export interface DecodedFrame extends RadarFrame {
  product: RadarProduct;
  grid: RainGrid;
}

/** `loading` and `noData` have no frames; the others have at least one. */
export type FeedStatus = 'loading' | 'noData' | 'offline' | 'stale' | 'current';

/** What the app can show of one product now. */
export interface RadarFeed {
  product: RadarProduct;
  /** Oldest first. */
  frames: DecodedFrame[];
  status: FeedStatus;
  /** The frame that needs no "as of": fresh, with no newer frame known to exist. */
  currentFrame: DecodedFrame | null;
  /** A recent listing succeeded but named no fresh frame. */
  isNotReporting: boolean;
  isRefreshing: boolean;
}

interface RequestState {
  /** The latest attempt failed, even if a retry is under way. */
  hasFailed: boolean;
  isLoading: boolean;
}

export interface ListingState extends RequestState {
  /** From the last successful request, or null before it. */
  result: { frames: RadarFrame[]; receivedAtMs: number } | null;
}

export interface FrameState extends RequestState {
  frame: RadarFrame;
  decodedFrame: DecodedFrame | null;
}

export interface FeedInput {
  product: RadarProduct;
  listing: ListingState;
  frameStates: FrameState[];
  frameCount: number;
  nowMs: number;
}

/** Sample frames have fixed timestamps, and never age. */
function isFresh(frame: RadarFrame, nowMs: number): boolean {
  return frame.isSample || !isStale(frame, nowMs);
}

/**
 * Returns the newest `frameCount` of each list, newest first.
 * The cached frames are kept beside the listed ones so that they stay on screen until those have loaded.
 */
export function selectFramesToLoad(
  { listedFrames, cachedFrames }: { listedFrames: RadarFrame[]; cachedFrames: RadarFrame[] },
  frameCount: number,
  nowMs: number,
): RadarFrame[] {
  // A cached frame dated after `nowMs` would sort as the newest, so it is used only if `listedFrames` is empty.
  const validCachedFrames = cachedFrames.filter(
    (frame) => listedFrames.length === 0 || Date.parse(frame.timestamp) <= nowMs,
  );
  const frames = [listedFrames, validCachedFrames]
    .flatMap((frameList) => selectLoopFrames(frameList, frameCount))
    .filter((frame) => frame.isSample || !isExpired(frame, nowMs));
  const frameByTimestamp = new Map(frames.map((frame) => [frame.timestamp, frame]));
  return [...frameByTimestamp.values()].sort(
    (first, second) => Date.parse(second.timestamp) - Date.parse(first.timestamp),
  );
}

function haveListedFramesFailed({ listing, frameStates }: FeedInput): boolean {
  const listedStates = frameStates.filter(({ frame }) =>
    listing.result?.frames.some(({ timestamp }) => timestamp === frame.timestamp),
  );
  return listedStates.length > 0 && listedStates.every((state) => state.hasFailed);
}

function isNotReporting({ listing: { result, hasFailed }, nowMs }: FeedInput): boolean {
  if (result === null || hasFailed) return false;
  // A listing from before a long suspension says nothing about the radar now.
  if (isStale({ timestamp: new Date(result.receivedAtMs).toISOString() }, nowMs)) return false;
  return !result.frames.some((frame) => isFresh(frame, result.receivedAtMs));
}

function getStatus(
  input: FeedInput,
  newestFrame: DecodedFrame | undefined,
  isRefreshing: boolean,
): FeedStatus {
  if (!newestFrame) return isRefreshing ? 'loading' : 'noData';
  if (input.listing.hasFailed || haveListedFramesFailed(input)) return 'offline';
  return isFresh(newestFrame, input.nowMs) ? 'current' : 'stale';
}

/** `input.frameStates` is in the order of `selectFramesToLoad`. */
export function buildRadarFeed(input: FeedInput): RadarFeed {
  const { product, listing, frameStates, frameCount, nowMs } = input;
  const frames = selectLoopFrames(
    frameStates.flatMap((state) => state.decodedFrame ?? []),
    frameCount,
  );
  const newestKnownFrame = frameStates.at(0)?.decodedFrame;
  const isRefreshing = listing.isLoading || frameStates.some((state) => state.isLoading);

  return {
    product,
    frames,
    status: getStatus(input, frames.at(-1), isRefreshing),
    currentFrame: newestKnownFrame && isFresh(newestKnownFrame, nowMs) ? newestKnownFrame : null,
    isNotReporting: isNotReporting(input),
    isRefreshing,
  };
}
