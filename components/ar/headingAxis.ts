export const POINTS_PER_DEGREE = 3;

/** The axis repeats this far past each end, so that the widest strip is full when it faces north. */
const OVERLAP_DEG = 135;

export function listBearings(intervalDeg: number): number[] {
  const bearingCount = (360 + 2 * OVERLAP_DEG) / intervalDeg;
  return Array.from({ length: bearingCount }, (_, index) => index * intervalDeg - OVERLAP_DEG);
}
