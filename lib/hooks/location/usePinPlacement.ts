import { useRouter } from 'expo-router';

import { useDependencies } from '@/lib/dependencies';

interface PinPlacement {
  /** Without a map, the pin is placed by choosing a radar's site. */
  hasMap: boolean;
  openPlacementScreen: () => void;
}

export function usePinPlacement(): PinPlacement {
  const router = useRouter();
  const hasMap = useDependencies().map !== null;
  return {
    hasMap,
    // The anchor puts Settings under the picker when that tab has not been opened yet.
    openPlacementScreen: () =>
      hasMap ? router.navigate('/map') : router.navigate('/radar-picker', { withAnchor: true }),
  };
}
