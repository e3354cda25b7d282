import type { CameraAttitude } from '@/lib/attitude/types';
import type { Rect, Size } from '@/lib/geo/rect';

import { type Callout, type CalloutPlacements, placeCallouts } from './calloutPlacement';
import { type ArcLabel, placeArcLabels } from './distanceArcs';
import { getHorizonRotationRad } from './screenProjection';

export interface SkyLabelInput {
  attitude: CameraAttitude | null;
  viewport: Size;
  clearArea: Rect;
  centreLabelRect: Rect;
  arcLabels: readonly ArcLabel[];
  callouts: readonly Callout[];
}

export interface SkyLabelLayout {
  /** One for each of `arcLabels`; null is hidden. */
  arcRects: (Rect | null)[];
  callouts: CalloutPlacements;
  horizonRotationRad: number;
}

export const EMPTY_LABEL_LAYOUT: SkyLabelLayout = { arcRects: [], callouts: {}, horizonRotationRad: 0 };

/** No labels overlap. The order of priority is the centre label, the callouts, then the arc labels. */
export function layOutSkyLabels(input: SkyLabelInput, previousLayout: SkyLabelLayout): SkyLabelLayout {
  'worklet';
  const { attitude, viewport, clearArea, centreLabelRect } = input;
  if (!attitude) return EMPTY_LABEL_LAYOUT;

  const camera = { screenToEnu: attitude.screenToEnu, viewport };
  const obstacles = [centreLabelRect];
  const callouts = placeCallouts(input.callouts, { camera, clearArea, obstacles }, previousLayout.callouts);
  const calloutRects = Object.values(callouts).flatMap((placement) => placement?.rect ?? []);
  const arcRects = placeArcLabels(input.arcLabels, attitude.headingDeg, {
    camera,
    clearArea,
    obstacles: [...obstacles, ...calloutRects],
  });
  return { arcRects, callouts, horizonRotationRad: getHorizonRotationRad(camera) };
}
