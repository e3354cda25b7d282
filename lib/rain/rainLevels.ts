/** The lowest level that the radar draws. */
export const MIN_ECHO_LEVEL = 1;

/** Level 1 is over half of all echo and nearly all clutter, so forecasts count rain from level 2. */
export const MIN_RAIN_LEVEL = 2;

export const MIN_MODERATE_LEVEL = 4;
export const MIN_HEAVY_LEVEL = 7;
export const MIN_VERY_HEAVY_LEVEL = 11;
