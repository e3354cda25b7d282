import { memo, type ReactNode } from 'react';

import { type ColorName, colors } from '@/constants/theme';
import type { MapComponents } from '@/lib/dependencies';
import type { FeedStatus } from '@/lib/feed/radarFeed';
import { getCoverageOutline } from '@/lib/map/coverageOutline';
import { toMapCoordinate } from '@/lib/map/mapRegion';
import { UNKNOWN_COLOR } from '@/lib/map/mosaicRanks';
import type { GridGeometry } from '@/lib/rain/gridProjection';
import { formatCssColor } from '@/lib/rain/palette';

import { COLOR_BY_LAYER_STATUS } from './layerStatusColors';

const STROKE_COLOR_BY_STATUS: Record<FeedStatus, ColorName> = {
  ...COLOR_BY_LAYER_STATUS,
  current: 'muted',
  loading: 'track',
};

interface CoverageOutlineProps extends GridGeometry {
  map: MapComponents;
  status: FeedStatus;
  /** Fills the outline, for a radar that has no image on screen. */
  isUnknown: boolean;
}

export const CoverageOutline = memo(function CoverageOutline({
  map,
  radar,
  rangeKm,
  status,
  isUnknown,
}: CoverageOutlineProps): ReactNode {
  return (
    <map.Polygon
      coordinates={getCoverageOutline({ radar, rangeKm }).map(toMapCoordinate)}
      // A polygon's stroke width is in points on both platforms.
      strokeWidth={1}
      strokeColor={colors[STROKE_COLOR_BY_STATUS[status]]}
      fillColor={isUnknown ? formatCssColor(UNKNOWN_COLOR) : 'transparent'}
    />
  );
});
