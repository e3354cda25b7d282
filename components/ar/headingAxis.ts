export const POINTS_PER_DEGREE = 3;

/** The height of the rain band, which runs under the scale. */
export const BAND_HEIGHT = 10;

/** The axis repeats this far past each end, so that the widest strip is full when it faces north. */
const OVERLAP_DEG = 135;

export function listBearings(intervalDeg: number): number[] {
  const bearingCount = (360 + 2 * OVERLAP_DEG) / intervalDeg;
  return Array.from({ length: bearingCount }, (_, index) => index * intervalDeg - OVERLAP_DEG);
}
