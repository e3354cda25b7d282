import { clamp } from '@/lib/geo/clamp';
import {
  containsRect,
  getBoundingRect,
  createCentredRect,
  inflateRect,
  overlapsAnyRect,
  type Point,
  type Rect,
  type Size,
} from '@/lib/geo/rect';

import { DISTANT_BAND_TOP_DEG, getCrosshairRect } from './centreLabelPlacement';
import type { LabelConstraints } from './distanceArcs';
import { getHorizonRotationRad, projectToScreen } from './screenProjection';

const MAX_VISIBLE_CALLOUT_COUNT = 3;

/** From a higher cell, the leader line to the ground would cross too much of the sky. */
const MAX_GROUND_SLOT_ELEVATION_DEG = 12;
const GROUND_GAP = 4;
const SKY_GAP = 20;

/** Hysteresis, so that jitter in the attitude does not move a callout between slots. */
const ENTER_MARGIN = 8;
const STAY_MARGIN = 2;

export interface Callout {
  id: string;
  bearingDeg: number;
  elevationDeg: number;
  size: Size;
}

/** `ground` is just under the horizon, where a label hides no rain. `sky` is above the cell and the distant band. */
type CalloutSlot = 'ground' | 'sky';

interface CalloutPlacement {
  slot: CalloutSlot;
  rect: Rect;
  /** The leader line runs from `anchor`, on the cell, to `leaderEnd`, on the edge of `rect`. */
  anchor: Point;
  leaderEnd: Point;
}

/** The visible callouts, by id. */
export type CalloutPlacements = Partial<Record<string, CalloutPlacement>>;

function getSlotPlacement(
  { bearingDeg, elevationDeg, size }: Callout,
  slot: CalloutSlot,
  { camera, clearArea }: LabelConstraints,
): CalloutPlacement | null {
  'worklet';
  const anchor = projectToScreen(camera, bearingDeg, elevationDeg);
  const baseElevationDeg = slot === 'ground' ? 0 : Math.max(elevationDeg, DISTANT_BAND_TOP_DEG);
  const base = projectToScreen(camera, bearingDeg, baseElevationDeg);
  if (!anchor || !base) return null;

  const upwardOffset = slot === 'ground' ? -GROUND_GAP - size.height / 2 : SKY_GAP + size.height / 2;
  const rotationRad = getHorizonRotationRad(camera);
  const sideInset = size.width / 2 + ENTER_MARGIN + 1;
  const x = clamp(
    base.x + upwardOffset * Math.sin(rotationRad),
    clearArea.x + sideInset,
    clearArea.x + clearArea.width - sideInset,
  );
  const rect = createCentredRect({ x, y: base.y - upwardOffset * Math.cos(rotationRad) }, size);
  const cornerRadius = size.height / 2;
  const leaderEnd = {
    x: clamp(anchor.x, rect.x + cornerRadius, rect.x + rect.width - cornerRadius),
    y: clamp(anchor.y, rect.y, rect.y + rect.height),
  };
  return { slot, rect, anchor, leaderEnd };
}

/** Places the first three of `callouts` that fit in the clear area without an overlap. */
export function placeCallouts(
  callouts: readonly Callout[],
  constraints: LabelConstraints,
  previousPlacements: CalloutPlacements,
): CalloutPlacements {
  'worklet';
  const crosshair = getCrosshairRect(constraints.camera.viewport);
  const obstacles = [...constraints.obstacles];
  const placements: CalloutPlacements = {};

  for (const callout of callouts) {
    if (Object.keys(placements).length === MAX_VISIBLE_CALLOUT_COUNT) break;
    const slots: CalloutSlot[] =
      callout.elevationDeg <= MAX_GROUND_SLOT_ELEVATION_DEG ? ['ground', 'sky'] : ['sky'];

    for (const slot of slots) {
      const placement = getSlotPlacement(callout, slot, constraints);
      if (!placement) continue;
      const margin = previousPlacements[callout.id]?.slot === slot ? STAY_MARGIN : ENTER_MARGIN;
      const parts = [placement.rect, getBoundingRect([placement.anchor, placement.leaderEnd])];
      const isClear = parts
        .map((part) => inflateRect(part, margin))
        .every((part) => containsRect(constraints.clearArea, part) && !overlapsAnyRect(part, obstacles));
      // The leader line may pass under the crosshair, or aiming at a cell would remove its callout.
      if (!isClear || overlapsAnyRect(inflateRect(placement.rect, margin), [crosshair])) continue;

      placements[callout.id] = placement;
      obstacles.push(...parts);
      break;
    }
  }
  return placements;
}
