import type { LatLon } from '@/lib/geo/sphere';
import { type Radar, RADARS } from '@/lib/radar/catalogue';
import { listCoveringProducts } from '@/lib/radar/coverage';
import {
  type RadarPreferences,
  type RadarProduct,
  selectProduct,
  selectRadar,
} from '@/lib/radar/selectRadar';

import type { Failover } from './failover';

const MAX_ALTERNATIVE_COUNT = 2;

export interface RadarSelection {
  /** The preferred product, which is the override or the nearest, followed by its alternatives. */
  candidates: RadarProduct[];
  /** Null without a vantage point or an override. */
  activeProduct: RadarProduct | null;
  /** The preferred radar, while another is active because of its outage. */
  unavailableRadar: Radar | null;
}

/** `failover` applies only in Automatic, and only while it names the nearest radar and one of its alternatives. */
export function selectActiveRadar(
  point: LatLon | null,
  preferences: RadarPreferences,
  failover: Failover | null,
): RadarSelection {
  const preferredRadar = selectRadar(RADARS, point, preferences);
  if (!preferredRadar) return { candidates: [], activeProduct: null, unavailableRadar: null };

  const preferredProduct = selectProduct(preferredRadar, preferences.rangePreference);
  const alternatives = (point ? listCoveringProducts(point, preferences.rangePreference) : [])
    .filter(({ radar }) => radar !== preferredRadar)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  const canFailOver =
    preferences.radarOverrideId === null && failover?.preferredRadarId === preferredRadar.id;
  const fallbackProduct = canFailOver
    ? alternatives.find(({ radar }) => radar.id === failover.fallbackRadarId)
    : null;

  return {
    candidates: [preferredProduct, ...alternatives],
    activeProduct: fallbackProduct ?? preferredProduct,
    unavailableRadar: fallbackProduct && failover?.isOutageConfirmed ? preferredRadar : null,
  };
}
