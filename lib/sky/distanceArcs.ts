import { containsRect, createCentredRect, overlapsAnyRect, type Rect, type Size } from '@/lib/geo/rect';
import { getProjectedElevationDeg, MIN_ELEVATION_DEG } from '@/lib/rain/skyProjection';

import { projectToScreen, type SkyCamera } from './screenProjection';

export const ARC_DISTANCES_KM = [5, 10, 20, 50] as const;

/** Bisecting 90° this often gives a tenth of a point. */
const BISECTION_STEP_COUNT = 14;

interface DistanceArc {
  distanceKm: number;
  elevationDeg: number;
}

export interface ArcLabel {
  elevationDeg: number;
  size: Size;
}

/** Where the sky canvas may put a label for one sensor sample. */
export interface LabelConstraints {
  camera: SkyCamera;
  /** The part of the viewport that no panel covers. */
  clearArea: Rect;
  obstacles: readonly Rect[];
}

/** Returns the arcs that are high enough to be drawn. */
export function listDistanceArcs(virtualHeightM: number): DistanceArc[] {
  return ARC_DISTANCES_KM.map((distanceKm) => ({
    distanceKm,
    elevationDeg: getProjectedElevationDeg(virtualHeightM, distanceKm),
  })).filter(({ elevationDeg }) => elevationDeg > MIN_ELEVATION_DEG);
}

/** Follows the arc anticlockwise from `headingDeg`, and returns the last position where `label` is clear. */
function findArcEnd(
  label: ArcLabel,
  headingDeg: number,
  { camera, clearArea }: LabelConstraints,
): Rect | null {
  'worklet';
  let endRect: Rect | null = null;
  let offsetDeg = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const nextOffsetDeg = offsetDeg + 90 / 2 ** step;
    const centre = projectToScreen(camera, headingDeg - nextOffsetDeg, label.elevationDeg);
    const rect = centre && createCentredRect(centre, label.size);
    if (rect && containsRect(clearArea, rect)) {
      endRect = rect;
      offsetDeg = nextOffsetDeg;
    }
  }
  return endRect;
}

/** Returns the rectangle of each label at the left end of its arc, or null where there is no room. */
export function placeArcLabels(
  labels: readonly ArcLabel[],
  headingDeg: number,
  constraints: LabelConstraints,
): (Rect | null)[] {
  'worklet';
  const obstacles = [...constraints.obstacles];
  return labels.map((label) => {
    const rect = findArcEnd(label, headingDeg, constraints);
    if (!rect || overlapsAnyRect(rect, obstacles)) return null;
    obstacles.push(rect);
    return rect;
  });
}
