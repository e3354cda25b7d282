import type { ActiveFeed } from '@/lib/feed/failover';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import type { RadarSelection } from '@/lib/feed/radarSelection';
import { getDistanceKm, type LatLon } from '@/lib/geo/sphere';
import { suggestProduct } from '@/lib/radar/coverage';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import { SHALLOW_RAIN_RANGE_KM } from '@/lib/rain/gridProjection';
import type { RadarFrame } from '@/lib/source/radarSource';
import type { FailureCause } from '@/lib/source/requestError';
import { describeFailure } from '@/lib/text/feedLabels';
import { formatClockTime } from '@/lib/text/format';

import type { Notice } from './notice';

const CHOOSE_ANOTHER_RADAR = { label: 'Choose another', destination: 'map' } as const;

export const FAST_CLOCK_NOTICE: Notice = {
  topic: 'clock',
  message: 'This device’s clock is fast',
  detail: 'Radar images look older than they are until you correct it.',
  isDismissible: true,
};

function describeOffline(frame: RadarFrame): string {
  return `Offline – showing ${formatClockTime(frame.timestamp)}`;
}

export function getOfflineNotice(frame: RadarFrame, failure: FailureCause | null): Notice {
  return {
    topic: 'offline',
    message: describeOffline(frame),
    detail: describeFailure(failure),
  };
}

export function describeOutage({ product }: RadarFeed): string {
  return `${product.radar.name} radar is not reporting`;
}

/** Returns the notice for an outage or a failed request. */
export function getFeedNotice(
  feed: ActiveFeed,
  shownFrame: RadarFrame | null,
  rangePreference: number,
): Notice | null {
  const action = feed.alternative ? suggestProduct(feed.alternative, rangePreference) : undefined;
  const outageNotice: Notice = {
    topic: 'radar',
    message: describeOutage(feed),
    action: action ?? CHOOSE_ANOTHER_RADAR,
  };

  if (feed.health === 'notReporting') return outageNotice;
  if (feed.failure && feed.latestFrame && shownFrame) {
    return {
      ...getOfflineNotice(shownFrame, feed.failure),
      announcement: describeOffline(feed.latestFrame),
      action,
    };
  }
  // Without a frame, the state card gives the cause of a failure, but only a notice can offer the alternative.
  return action ? outageNotice : null;
}

export function getFailoverNotice(
  { activeProduct, unavailableRadar }: RadarSelection,
  vantage: LatLon | null,
): Notice | null {
  if (!activeProduct || !unavailableRadar || !vantage) return null;
  const isDistant = getDistanceKm(vantage, activeProduct.radar) > SHALLOW_RAIN_RANGE_KM;
  return {
    topic: 'radar',
    message: `${unavailableRadar.name} is not reporting. Showing ${activeProduct.radar.name}.`,
    detail: isDistant ? 'Light rain may be missed.' : undefined,
    isDismissible: true,
  };
}

export function getRangeFallbackNotice(
  { radar, rangeKm }: RadarProduct,
  rangePreference: number,
): Notice | null {
  if (radar.ranges.includes(rangePreference)) return null;
  return {
    topic: 'radar',
    message: `${radar.name} has no ${rangePreference} km range. Showing ${rangeKm} km.`,
  };
}
