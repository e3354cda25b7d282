import type { LatLon } from '@/lib/geo/sphere';
import { isOutsideRadarNetwork } from '@/lib/radar/coverage';
import type { RadarFeed } from '@/lib/radar/radarFeed';

import { describeOutage, getOfflineNotice, type Notice } from './notices';

function describeFailingFeeds(failingFeeds: RadarFeed[]): Notice {
  if (failingFeeds.every((feed) => feed.status === 'offline')) {
    const frames = failingFeeds.flatMap((feed) => feed.frames);
    return getOfflineNotice(
      frames.reduce((oldest, frame) => (frame.timestamp < oldest.timestamp ? frame : oldest)),
    );
  }
  if (failingFeeds.length > 1)
    return { topic: 'radar', message: `${failingFeeds.length} radars have no current image` };
  const [feed] = failingFeeds;
  const message = feed.isNotReporting
    ? describeOutage(feed)
    : `${feed.product.radar.name} has no current image`;
  return { topic: 'radar', message };
}

/** Returns the most serious notice for a map that displays `feeds`. */
export function getMapNotice(vantage: LatLon | null, feeds: RadarFeed[]): Notice | null {
  if (!vantage) return { topic: 'location', message: 'Tap the map to place your vantage point' };

  const failingFeeds = feeds.filter((feed) => feed.status !== 'current' && feed.status !== 'loading');
  if (isOutsideRadarNetwork(vantage)) return { topic: 'location', message: 'No radar coverage' };
  if (failingFeeds.length === 0) return null;
  return { ...describeFailingFeeds(failingFeeds), action: { label: 'Details', destination: 'overlays' } };
}
