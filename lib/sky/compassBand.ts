import { getLevelColor, type LevelColor } from '@/lib/rain/palette';
import type { RainAtDistance } from '@/lib/rain/rainPriority';

/** The levels above this bright red darken to black, which on a dark panel would read as a dry gap. */
const MAX_BAND_LEVEL = 12;

/** As on the sky, nearer rain reaches higher. */
const NEAR_ZONE = { maxDistanceKm: 20, top: 1, opacity: 1 };
const MIDDLE_ZONE = { maxDistanceKm: 50, top: 0.6, opacity: 0.9 };
const FAR_ZONE = { top: 0.3, opacity: 0.7 };

interface BandBar {
  color: LevelColor;
  /** As fractions of the band's height. */
  bottom: number;
  top: number;
}

function createBar({ level, distanceKm }: RainAtDistance, bottom: number, normalise: boolean): BandBar {
  const { top, opacity } =
    [NEAR_ZONE, MIDDLE_ZONE].find((zone) => distanceKm <= zone.maxDistanceKm) ?? FAR_ZONE;
  const { rgb, alpha } = getLevelColor(Math.min(level, MAX_BAND_LEVEL), normalise);
  return { color: { rgb, alpha: alpha * opacity }, bottom, top };
}

/** Returns a bar for the sector's dominant rain, and above it one for any rain in a nearer zone. */
export function getBandBars(
  sector: { nearest: RainAtDistance; dominant: RainAtDistance } | null,
  normalise: boolean,
): BandBar[] {
  if (!sector) return [];
  const dominantBar = createBar(sector.dominant, 0, normalise);
  const nearestBar = createBar(sector.nearest, dominantBar.top, normalise);
  return nearestBar.top > dominantBar.top ? [dominantBar, nearestBar] : [dominantBar];
}
