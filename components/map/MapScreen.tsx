import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useDependencies } from '@/lib/dependencies';
import { useFollowTargetSync } from '@/lib/hooks/map/useFollowTargetSync';
import { useIsMapVisible } from '@/lib/hooks/map/useIsMapVisible';

import { MapUnavailableMessage } from './MapUnavailableMessage';
import { RadarMap } from './RadarMap';

/**
 * iOS leaks the images of an unmounted map, so there it stays mounted after the first visit.
 * Android detaches a hidden tab, and a reattached map restores each overlay to its first image.
 */
function useIsMapMounted(isVisible: boolean): boolean {
  const [hasBeenVisible, setHasBeenVisible] = useState(false);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  return Platform.OS === 'ios' ? hasBeenVisible : isVisible;
}

export function MapScreen(): ReactNode {
  const { map } = useDependencies();
  const isVisible = useIsMapVisible();
  const isMounted = useIsMapMounted(isVisible);
  useFollowTargetSync(isVisible);

  if (!map) return <MapUnavailableMessage />;
  return isMounted && <RadarMap map={map} isVisible={isVisible} />;
}
