import type { ColorName } from '@/constants/theme';
import type { FeedStatus } from '@/lib/feed/radarFeed';

export const COLOR_BY_LAYER_STATUS: Record<FeedStatus, ColorName> = {
  loading: 'muted',
  current: 'success',
  stale: 'warning',
  offline: 'warning',
  notUpdating: 'warning',
  noData: 'danger',
};
