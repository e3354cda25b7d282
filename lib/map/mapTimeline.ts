import { millisecondsInMinute } from 'date-fns/constants';

import { getFrameTimeMs } from '@/lib/feed/frameAge';
import { LOOP_FRAME_COUNT, selectLoopFrames } from '@/lib/feed/frameLoop';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { findFrameAt, getStepTimesMs } from '@/lib/feed/timeline';

import type { GroundSource } from './groundTiles';
import type { MercatorView } from './mercatorView';
import type { Mosaic, MosaicSource } from './mosaic';
import { getPlaybackView, isProductInView } from './mosaicViews';

/** Most radars scan every 5 minutes, each at its own minute. */
const MIN_STEP_INTERVAL_MS = 5 * millisecondsInMinute;

/** A step draws a frame only if the frame is less than this much older than the step. */
const MAX_FRAME_LAG_MS = 10 * millisecondsInMinute;

/** The time of the rain that the map shows. */
export interface MapTime {
  timeMs: number;
  /** The time of the oldest frame, if it is `MAX_FRAME_LAG_MS` or more before `timeMs`. */
  laggingTimeMs: number | null;
  /** No radar has a current frame. */
  isStale: boolean;
}

/** Returns the ascending times of the last six steps. They are known before the older frames have loaded. */
export function getMapStepTimesMs(feeds: RadarFeed[]): number[] {
  const latestMs = Math.max(...feeds.flatMap((feed) => feed.latestFrame ?? []).map(getFrameTimeMs));
  const frames = feeds
    .flatMap((feed) => feed.availableFrames)
    .filter((frame) => getFrameTimeMs(frame) <= latestMs);

  const stepTimesMs: number[] = [];
  for (const timeMs of getStepTimesMs(selectLoopFrames(frames, frames.length)).reverse()) {
    if (stepTimesMs.length === 0 || stepTimesMs[0] - timeMs >= MIN_STEP_INTERVAL_MS)
      stepTimesMs.unshift(timeMs);
  }
  return stepTimesMs.slice(-LOOP_FRAME_COUNT);
}

export function getSourcesAt(feeds: RadarFeed[], timeMs: number): MosaicSource[] {
  return feeds.map(({ product, frames, isStale }) => {
    const frame = findFrameAt(frames, timeMs);
    const isRecent = frame !== null && timeMs - getFrameTimeMs(frame) < MAX_FRAME_LAG_MS;
    return { product, frame: isRecent ? frame : null, isStale };
  });
}

/** Returns one mosaic of the radars on screen for each of `stepTimesMs`, or none if no radar is on screen. */
export function planPlaybackSteps(
  feeds: RadarFeed[],
  stepTimesMs: number[],
  screenView: MercatorView,
): Mosaic[] {
  const feedsInView = feeds.filter(({ product }) => isProductInView(product, screenView));
  const view = getPlaybackView(
    feedsInView.map(({ product }) => product),
    screenView,
  );
  return view ? stepTimesMs.map((timeMs) => ({ sources: getSourcesAt(feedsInView, timeMs), view })) : [];
}

/** Stale frames are faded, so they set the time only if there are no others. Returns null without `sources`. */
export function getGroundTime(sources: GroundSource[]): MapTime | null {
  if (sources.length === 0) return null;

  const isStale = sources.every((source) => source.isStale);
  const timesMs = sources
    .filter((source) => source.isStale === isStale)
    .map(({ frame }) => getFrameTimeMs(frame));
  const timeMs = Math.max(...timesMs);
  const oldestMs = Math.min(...timesMs);
  return { timeMs, laggingTimeMs: timeMs - oldestMs < MAX_FRAME_LAG_MS ? null : oldestMs, isStale };
}

export function getStepTime(sources: MosaicSource[], timeMs: number): MapTime {
  return { timeMs, laggingTimeMs: null, isStale: sources.every(({ isStale }) => isStale) };
}
