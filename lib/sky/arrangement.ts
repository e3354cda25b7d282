import type { Size } from '@/lib/geo/rect';

const MIN_TALL_HEIGHT = 720;
const MIN_STACKED_HEIGHT = 500;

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
