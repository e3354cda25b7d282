import { isCellCovered } from '@/lib/rain/gridProjection';
import { createGroundRay, type RainSampler } from '@/lib/rain/rainSampler';

const RIM_BEARINGS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);

/** Hysteresis, so that the mode does not oscillate near either threshold. */
const LOWERED_PITCH_DEG = -28;
const RAISED_PITCH_DEG = -18;

interface PlanScale {
  radiusKm: number;
  ringsKm: readonly number[];
}

const PLAN_SCALES: readonly PlanScale[] = [
  { radiusKm: 60, ringsKm: [10, 25, 50] },
  { radiusKm: 120, ringsKm: [20, 50, 100] },
  { radiusKm: 240, ringsKm: [50, 100, 200] },
];

/** The plan view is `compact` in the nowcast card, or fills the middle of the screen for one of two reasons. */
export type PlanViewMode = 'compact' | 'tapped' | 'lowered';

/** Returns the mode that follows `mode` at a camera pitch of `pitchDeg`. */
export function getNextPlanViewMode(mode: PlanViewMode, pitchDeg: number): PlanViewMode {
  if (pitchDeg < LOWERED_PITCH_DEG) return 'lowered';
  return mode === 'lowered' && pitchDeg > RAISED_PITCH_DEG ? 'compact' : mode;
}

/** Returns the closest scale that shows the rain at `targetDistanceKm` clear of the rim. */
export function selectPlanScale(targetDistanceKm = 0): PlanScale {
  return (
    PLAN_SCALES.find(({ ringsKm }) => targetDistanceKm <= Math.max(...ringsKm)) ??
    PLAN_SCALES[PLAN_SCALES.length - 1]
  );
}

/** Coverage is convex, so a circle is wholly covered if its rim is. */
export function hasUncoveredArea(sampler: RainSampler, radiusKm: number): boolean {
  return RIM_BEARINGS_DEG.some(
    (bearingDeg) => !isCellCovered(createGroundRay(sampler, bearingDeg)(radiusKm)),
  );
}
