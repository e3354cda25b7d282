import { useDependencies } from '@/lib/dependencies';
import type { LocationSource } from '@/lib/geo/position';
import { chooseDeviceSource } from '@/lib/stores/permissionActions';
import { switchToManual } from '@/lib/stores/vantageStore';

export function useChooseLocationSource(): (source: LocationSource) => Promise<void> {
  const { permissions } = useDependencies();
  return async (source) => {
    if (source === 'manual') switchToManual({ isAwaitingPermission: false });
    else await chooseDeviceSource(permissions, source);
  };
}
