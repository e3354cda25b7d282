import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import type { LocationConditions } from '@/lib/text/notices';

import { useSavedVantagePoint } from './useVantagePoint';

export function useLocationConditions(): LocationConditions {
  const { locationAccess, fixStatus } = useDeviceStore();
  return {
    locationSource: useSettingsStore((settings) => settings.locationSource),
    position: useSavedVantagePoint(),
    hasFreshFix: fixStatus === 'fresh',
    areServicesOff: locationAccess?.areServicesEnabled === false,
    isPermissionApproximate: locationAccess?.isApproximate === true,
  };
}
