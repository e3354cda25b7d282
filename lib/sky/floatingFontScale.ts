import { clamp } from '@/lib/geo/clamp';
import type { Size } from '@/lib/geo/rect';

const MAX_FONT_SCALE = 1.3;
const MIN_LONG_SIDE_PER_FONT_SCALE = 580;

/** Returns the largest text scale at which the controls over the camera or the map leave its centre clear. */
export function getMaxFloatingFontScale({ width, height }: Size): number {
  return clamp(Math.max(width, height) / MIN_LONG_SIDE_PER_FONT_SCALE, 1, MAX_FONT_SCALE);
}
