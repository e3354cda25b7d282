import { getLevelColor, type LevelColor, MAX_LEVEL, RAIN_LEVELS } from '@/lib/rain/palette';
import { DRY, isRain } from '@/lib/rain/rainGrid';

export interface RainAppearance {
  normalise: boolean;
  opacityPct: number;
}

// Where radars overlap, the highest rank is drawn. Rain adds its level to the rank of its radar's dry cells.
const UNCOVERED_RANK = 0;
const UNKNOWN_RANK = 1;
const DRY_RANK = UNKNOWN_RANK + MAX_LEVEL + 1;

/** Marks coverage that has no current image. `opacityPct` does not apply to it. */
export const UNKNOWN_COLOR: LevelColor = { rgb: [147, 163, 181], alpha: 0.25 };

const TRANSPARENT_COLOR: LevelColor = { rgb: [0, 0, 0], alpha: 0 };
const STALE_OPACITY = 0.35;

export function getCellRank(
  cellValue: number,
  { isCovered, isStale }: { isCovered: boolean; isStale: boolean },
): number {
  const dryRank = isStale ? UNKNOWN_RANK : DRY_RANK;
  // The corners of a grid can hold echoes, but an empty cell there is not known to be dry.
  if (isRain(cellValue)) return dryRank + cellValue;
  if (!isCovered) return UNCOVERED_RANK;
  return cellValue === DRY ? dryRank : UNKNOWN_RANK;
}

function applyOpacity({ rgb, alpha }: LevelColor, opacity: number): LevelColor {
  return { rgb, alpha: alpha * opacity };
}

/** Source-over compositing of unpremultiplied colors. */
function compositeColors(top: LevelColor, bottom: LevelColor): LevelColor {
  const bottomAlpha = bottom.alpha * (1 - top.alpha);
  const alpha = top.alpha + bottomAlpha;
  const mixChannel = (index: number): number =>
    (top.rgb[index] * top.alpha + bottom.rgb[index] * bottomAlpha) / alpha;
  return { rgb: [mixChannel(0), mixChannel(1), mixChannel(2)], alpha };
}

/** Returns the color of each rank of `getCellRank`, at the index of that rank. */
export function getRankColors({ normalise, opacityPct }: RainAppearance): LevelColor[] {
  const rainColors = RAIN_LEVELS.map((level) =>
    applyOpacity(getLevelColor(level, normalise), opacityPct / 100),
  );
  const staleColors = rainColors.map((color) =>
    compositeColors(applyOpacity(color, STALE_OPACITY), UNKNOWN_COLOR),
  );
  return [TRANSPARENT_COLOR, UNKNOWN_COLOR, ...staleColors, TRANSPARENT_COLOR, ...rainColors];
}
