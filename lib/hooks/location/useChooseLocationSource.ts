import { useDependencies } from '@/lib/dependencies';
import type { LocationSource } from '@/lib/geo/position';
import { chooseDeviceSource } from '@/lib/stores/permissionActions';
import { patchSettings } from '@/lib/stores/settingsStore';
import { switchToManual } from '@/lib/stores/vantageStore';

export function useChooseLocationSource(): (source: LocationSource) => Promise<void> {
  const { permissions } = useDependencies();
  return async (source) => {
    if (source !== 'manual') return chooseDeviceSource(permissions, source);
    switchToManual({ isAwaitingPermission: false });
    patchSettings({ sampleData: false });
  };
}
