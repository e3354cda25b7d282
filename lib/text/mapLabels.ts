import type { FeedStatus } from '@/lib/feed/radarFeed';
import type { MapLayer, LoadProgress } from '@/lib/map/mapLayer';
import type { MapTime } from '@/lib/map/mapTimeline';
import { MAX_OVERLAY_COUNT, type OverlayState } from '@/lib/map/overlays';
import { getRadar } from '@/lib/radar/catalogue';

import { describeFailure } from './feedLabels';
import { formatAge, formatClockTime, formatFrameTime, joinDetails } from './format';

export const OVERLAY_STATE_LABELS: Record<OverlayState, string> = {
  active: 'Active radar',
  shown: 'Shown on the map',
  hidden: 'Hidden',
  displaced: 'Not shown: map full',
};

export const LAYER_STATUS_LABELS: Record<FeedStatus, string> = {
  loading: 'Loading',
  current: 'Current',
  stale: 'Out of date',
  offline: 'Offline',
  notUpdating: 'Not updating',
  noData: 'No data',
};

/** Returns "14:00 · 2 min ago", or "13:48–14:00 · up to 14 min ago". Sample data has a null `nowMs`, and no age. */
export function formatMapTime({ timeMs, laggingTimeMs }: MapTime, nowMs: number | null): string {
  const age = nowMs !== null && formatAge(laggingTimeMs ?? timeMs, nowMs);
  if (laggingTimeMs === null) return joinDetails(formatClockTime(timeMs), age);
  return joinDetails(`${formatClockTime(laggingTimeMs)}–${formatClockTime(timeMs)}`, age && `up to ${age}`);
}

export function describeLoadProgress({ loadedCount, totalCount }: LoadProgress): string {
  return totalCount > 1 ? `Loading images: ${loadedCount} of ${totalCount}` : 'Loading image';
}

/** Returns the image time, and on a second line the cause of a failure. */
export function describeLayerImage({ feed }: MapLayer): string {
  const { latestFrame, nowMs, failure, health } = feed;
  return [
    latestFrame ? `Image from ${formatFrameTime(latestFrame, nowMs)}` : 'No image yet',
    describeFailure(failure),
    health === 'notReporting' && 'This radar is not reporting.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** Names the radar that was evicted, and any other that left the map. Returns '' if there are none. */
export function describeRemovals(evictedRadarId: string | undefined, removedRadarIds: string[]): string {
  const evictionSentences = evictedRadarId ? [`Removed ${getRadar(evictedRadarId).name} to make room.`] : [];
  const removalSentences = removedRadarIds
    .filter((radarId) => radarId !== evictedRadarId)
    .map((radarId) => `${getRadar(radarId).name} is no longer on the map.`);
  return [...evictionSentences, ...removalSentences].join(' ');
}

export function describeUsedSlots(slotCount: number): string {
  return `${slotCount} of ${MAX_OVERLAY_COUNT} radars`;
}
