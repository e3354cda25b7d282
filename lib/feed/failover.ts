import { findMaximum } from '@/lib/geo/extrema';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RadarFrame } from '@/lib/source/radarSource';

import { getFrameTimeMs, isExpired, isFutureDated } from './frameAge';
import type { RadarFeed } from './radarFeed';
import { isOutage } from './radarHealth';

/** Records that another radar is active in place of the preferred one. */
export interface Failover {
  preferredRadarId: string;
  fallbackRadarId: string;
  /** False while the only reason is that the fallback had the newest cached frame at an offline launch. */
  isOutageConfirmed: boolean;
}

/** The feed of the active product. */
export interface ActiveFeed extends RadarFeed {
  /** A reporting product to offer while this one has an outage. */
  alternative: RadarProduct | null;
}

interface FailoverInput {
  /** The preferred product, followed by its alternatives. */
  candidates: RadarProduct[];
  failover: Failover | null;
  activeFeed: RadarFeed;
  /** One for each product of `listProbedProducts`. */
  probedFeeds: RadarFeed[];
  cachedFrames: RadarFrame[];
}

/** Returns the candidates that would replace the active product if they were reporting. */
export function listProbedProducts(candidates: RadarProduct[], activeFeed: RadarFeed): RadarProduct[] {
  const activeIndex = candidates.findIndex(({ productId }) => productId === activeFeed.product.productId);
  return candidates.filter((_, index) =>
    isOutage(activeFeed.health) ? index !== activeIndex : index < activeIndex,
  );
}

function isAwaitingResult({ health, isRefreshing, failure }: RadarFeed): boolean {
  return health === 'unknown' && isRefreshing && failure === null;
}

/** Returns the first product that is reporting, once every product before it has a result. */
function findReportingProduct(probedFeeds: RadarFeed[]): RadarProduct | null {
  const feed = probedFeeds.find(
    (candidate) => candidate.health === 'reporting' || isAwaitingResult(candidate),
  );
  return feed?.health === 'reporting' ? feed.product : null;
}

/** Returns the candidate with the newest cached frame. A tie selects the earlier candidate. */
function findNewestCachedProduct({
  candidates,
  cachedFrames,
  activeFeed,
}: FailoverInput): RadarProduct | null {
  const { nowMs } = activeFeed;
  const usableFrames = cachedFrames.filter(
    (frame) => !isExpired(frame, nowMs) && !isFutureDated(frame, nowMs),
  );
  const entries = candidates.flatMap((product) =>
    usableFrames
      .filter((frame) => frame.productId === product.productId)
      .map((frame) => ({ product, timeMs: getFrameTimeMs(frame) })),
  );
  return entries.length > 0 ? findMaximum(entries, ({ timeMs }) => timeMs).product : null;
}

/** Returns the next failover state. Except at an offline launch, it selects only a reporting radar. */
export function decideFailover(input: FailoverInput): Failover | null {
  const { candidates, failover, activeFeed, probedFeeds } = input;
  const feeds = [activeFeed, ...probedFeeds];
  const isOfflineLaunch = feeds.every(({ health }) => health === 'unreachable');
  const nextProduct = isOfflineLaunch ? findNewestCachedProduct(input) : findReportingProduct(probedFeeds);

  const preferredRadarId = candidates[0].radar.id;
  const fallbackRadarId = (nextProduct ?? activeFeed.product).radar.id;
  if (fallbackRadarId === preferredRadarId) return null;

  const wasOutageConfirmed = failover?.preferredRadarId === preferredRadarId && failover.isOutageConfirmed;
  const hasOutage = feeds.some(
    ({ product, health }) => product.radar.id === preferredRadarId && isOutage(health),
  );
  return { preferredRadarId, fallbackRadarId, isOutageConfirmed: wasOutageConfirmed || hasOutage };
}

/** A feed with an outage and no frame keeps `isAwaitingFirstFrame` while an alternative may still replace it. */
export function buildActiveFeed(feed: RadarFeed, probedFeeds: RadarFeed[], isAutomatic: boolean): ActiveFeed {
  if (!isOutage(feed.health)) return { ...feed, alternative: null };

  const reportingProduct = findReportingProduct(probedFeeds);
  if (!isAutomatic) return { ...feed, alternative: reportingProduct };

  const isSwitchPending = reportingProduct !== null || probedFeeds.some(isAwaitingResult);
  return {
    ...feed,
    alternative: null,
    isAwaitingFirstFrame: !feed.latestFrame && (feed.isRefreshing || isSwitchPending),
  };
}
