import { clamp } from '@/lib/geo/clamp';
import type { Size } from '@/lib/geo/rect';

const MIN_TALL_HEIGHT = 720;
const MIN_STACKED_HEIGHT = 500;

const MAX_FONT_SCALE = 1.3;
const MIN_LONG_SIDE_PER_FONT_SCALE = 580;

/**
 * How the AR View's controls are arranged. Each keeps the crosshair and its label clear.
 * `tall` has the notice and chips at the top, and `short` moves the notice to the bottom.
 * `wide` moves both there, and puts its controls side by side.
 */
export type Arrangement = 'tall' | 'short' | 'wide';

export function getArrangement({ width, height }: Size): Arrangement {
  if (height >= MIN_TALL_HEIGHT) return 'tall';
  return height < MIN_STACKED_HEIGHT && width > height ? 'wide' : 'short';
}

/** Returns the largest text scale at which the controls over the camera or the map leave its centre clear. */
export function getMaxFloatingFontScale({ width, height }: Size): number {
  return clamp(Math.max(width, height) / MIN_LONG_SIDE_PER_FONT_SCALE, 1, MAX_FONT_SCALE);
}
