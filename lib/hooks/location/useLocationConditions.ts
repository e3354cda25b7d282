import type { LocationConditions } from '@/lib/location/locationConditions';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useSavedVantagePoint } from './useVantagePoint';

export function useLocationConditions(): LocationConditions {
  const { locationAccess, fixStatus } = useDeviceStore();
  const locationSource = useSettingsStore((settings) => settings.locationSource);
  const position = useSavedVantagePoint();
  const isAwaitingFix = locationSource !== 'manual' && fixStatus !== 'fresh';

  return {
    locationSource,
    position,
    isAwaitingFix,
    // Android's quick settings turn location on without a return to the foreground; a fresh fix shows it.
    areServicesOff: isAwaitingFix && locationAccess?.areServicesEnabled === false,
    isPermissionApproximate: locationAccess?.isApproximate === true,
  };
}
