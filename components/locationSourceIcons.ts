import type { IconName } from '@/components/ui/Icon';
import type { LocationSource } from '@/lib/geo/position';

export const LOCATION_SOURCE_ICONS: Record<LocationSource, IconName> = {
  gps: 'locate-outline',
  network: 'wifi-outline',
  manual: 'location-outline',
};
