import type { LocationSource } from '@/lib/geo/position';

import type { IconName } from './Icon';

export const LOCATION_SOURCE_ICONS: Record<LocationSource, IconName> = {
  gps: 'locate-outline',
  network: 'wifi-outline',
  manual: 'location-outline',
};
