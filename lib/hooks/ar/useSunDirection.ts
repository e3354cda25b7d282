import { findSunDirection, type SunDirection } from '@/lib/attitude/sunDirection';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { useVantageStore } from '@/lib/stores/vantageStore';

/**
 * The sun is seen from the phone's own position, which a manual or sample vantage point need not be.
 * `feed` supplies the time, because it checks the device clock against the server's.
 */
export function useSunDirection(feed: RadarFeed | null): SunDirection | null {
  const deviceFix = useVantageStore((state) => state.lastDevicePosition);
  return feed && findSunDirection(deviceFix, feed);
}
