import { useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { type ActiveFeed, buildActiveFeed, decideFailover, listProbedProducts } from '@/lib/feed/failover';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { REUSABLE_LISTING_AGE_MS } from '@/lib/feed/refreshSchedule';
import { getCachedFramesQuery } from '@/lib/frames/cachedFramesQuery';
import { setFailover, useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useRadarFeeds } from './useRadarFeeds';
import { useRadarSelection } from './useRadarSelection';

/**
 * While `isEnabled`, checks the radars that could replace the one of `activeFeed`, and in Automatic switches to
 * the best. Every screen that loads the active product calls it.
 */
export function useRadarFailover(activeFeed: RadarFeed | null, isEnabled: boolean): ActiveFeed | null {
  const { frameStore } = useDependencies();
  const { candidates } = useRadarSelection();
  const failover = useActiveRadarStore((state) => state.failover);
  const isAutomatic = useSettingsStore((settings) => settings.radarOverrideId === null);
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { data: cachedFrames = [] } = useQuery({ ...getCachedFramesQuery(frameStore), enabled: false });

  const probedProducts = activeFeed && !isSample ? listProbedProducts(candidates, activeFeed) : [];
  const probedFeeds = useRadarFeeds(
    probedProducts.map((product) => ({ product, frameCount: 1 })),
    { isEnabled: isEnabled && probedProducts.length > 0, maxListingAgeMs: REUSABLE_LISTING_AGE_MS },
  );

  useLayoutEffect(() => {
    if (!isEnabled || !isAutomatic || isSample || !activeFeed) return;
    setFailover(decideFailover({ candidates, failover, activeFeed, probedFeeds, cachedFrames }));
  });

  return activeFeed && buildActiveFeed(activeFeed, probedFeeds, isAutomatic);
}
