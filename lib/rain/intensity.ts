/** The intensity names change at about 2.5, 10 and 50 mm/h. */
export const MIN_MODERATE_LEVEL = 4;
export const MIN_HEAVY_LEVEL = 7;
export const MIN_VERY_HEAVY_LEVEL = 11;

/** From lightest to heaviest. */
export const INTENSITY_NAMES: readonly string[] = ['Light', 'Moderate', 'Heavy', 'Very heavy'];

/** Returns an index into `INTENSITY_NAMES`. */
export function getIntensityIndex(level: number): number {
  return [MIN_MODERATE_LEVEL, MIN_HEAVY_LEVEL, MIN_VERY_HEAVY_LEVEL].filter((minLevel) => level >= minLevel)
    .length;
}

export function getIntensityName(level: number): string {
  return INTENSITY_NAMES[getIntensityIndex(level)];
}
