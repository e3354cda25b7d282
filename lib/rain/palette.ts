import { MIN_MODERATE_LEVEL } from './intensity';

export type Rgb = readonly [red: number, green: number, blue: number];

export interface LevelColor {
  rgb: Rgb;
  /** From 0 to 1. */
  alpha: number;
}

/** The colors of levels 1 to 15 in the Bureau's images; level `n` is at index `n - 1`. Draw with `getLevelColor`. */
export const LEVEL_RGBS: readonly Rgb[] = [
  [245, 245, 255],
  [180, 180, 255],
  [120, 120, 255],
  [20, 20, 255],
  [0, 216, 195],
  [0, 150, 144],
  [0, 102, 102],
  [255, 255, 0],
  [255, 200, 0],
  [255, 150, 0],
  [255, 100, 0],
  [255, 0, 0],
  [200, 0, 0],
  [120, 0, 0],
  [40, 0, 0],
];

export const MAX_LEVEL = LEVEL_RGBS.length;
export const RAIN_LEVELS: readonly number[] = LEVEL_RGBS.map((_, index) => index + 1);

const LIGHT_LEVEL_ALPHA = 0.4;
const MIN_NORMALISED_LEVEL = 6;

/** The Bureau's light levels are nearly white, and would be invisible on cloud at `LIGHT_LEVEL_ALPHA`. */
const LIGHT_DISPLAY_RGBS: readonly Rgb[] = [
  [70, 150, 255],
  [45, 105, 255],
  [30, 62, 255],
];
const DISPLAY_RGBS = [...LIGHT_DISPLAY_RGBS, ...LEVEL_RGBS.slice(LIGHT_DISPLAY_RGBS.length)];

/** Returns the display color of a `level` from 1 to 15, before the opacity setting is applied. */
export function getLevelColor(level: number, normalise: boolean): LevelColor {
  if (normalise) return { rgb: DISPLAY_RGBS[Math.max(level, MIN_NORMALISED_LEVEL) - 1], alpha: 1 };
  return { rgb: DISPLAY_RGBS[level - 1], alpha: level < MIN_MODERATE_LEVEL ? LIGHT_LEVEL_ALPHA : 1 };
}

export function formatCssColor({ rgb, alpha }: LevelColor): string {
  return `rgba(${rgb.join(', ')}, ${alpha})`;
}
