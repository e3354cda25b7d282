import type { ColorName } from '@/constants/theme';
import type { LayerStatus } from '@/lib/map/mapLayer';

export const COLOR_BY_LAYER_STATUS: Record<LayerStatus, ColorName> = {
  loading: 'muted',
  current: 'success',
  stale: 'warning',
  offline: 'warning',
  notUpdating: 'warning',
  noData: 'danger',
};
