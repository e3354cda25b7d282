import type { RadarFeed } from '@/lib/feed/radarFeed';
import type { RadarProduct } from '@/lib/radar/selectRadar';
import type { RadarFrame } from '@/lib/source/radarSource';
import { formatClockTime } from '@/lib/text/format';

import type { Notice } from './notice';

export function getOfflineNotice(frame: RadarFrame): Notice {
  return { topic: 'offline', message: `Offline – showing ${formatClockTime(frame.timestamp)}` };
}

export function describeOutage({ product }: RadarFeed): string {
  return `${product.radar.name} radar is not reporting`;
}

export function getFeedNotice(feed: RadarFeed, shownFrame: RadarFrame | null): Notice | null {
  if (feed.isNotReporting) {
    return {
      topic: 'radar',
      message: describeOutage(feed),
      action: { label: 'Choose another', destination: 'map' },
    };
  }
  return feed.status === 'offline' && shownFrame ? getOfflineNotice(shownFrame) : null;
}

export function getRangeFallbackNotice(
  { radar, rangeKm }: RadarProduct,
  rangePreference: number,
): Notice | null {
  if (rangeKm === rangePreference) return null;
  return {
    topic: 'radar',
    message: `${radar.name} has no ${rangePreference} km range. Showing ${rangeKm} km.`,
  };
}
