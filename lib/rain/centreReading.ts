import {
  type CrosshairRain,
  findCoverageEndKm,
  findRainDistanceKm,
  sampleRainAtCrosshair,
} from './rainDistance';
import type { RainSampler } from './rainSampler';

/** From inside the coverage circle, no part of the grid is further than this many ranges away. */
const MAX_GRID_DISTANCE_IN_RANGES = 1 + Math.SQRT2;

export interface CentreReadingInput {
  sampler: RainSampler;
  isCovered: boolean;
  /** The radar's latest frame is too old to show that a heading is dry. */
  isStale: boolean;
  direction: { headingDeg: number; pitchDeg: number };
  virtualHeightM: number;
}

export interface DryReading {
  kind: 'dry';
  coverageEndKm: number | null;
  /** Rain past the distance searched. */
  distantRainKm: number | null;
}

/** What the radar reports along the camera's heading. */
export type CentreReading =
  | { kind: 'outOfRange'; crosshairRain: CrosshairRain | null }
  | { kind: 'rain'; distanceKm: number; crosshairRain: CrosshairRain | null }
  | { kind: 'outOfDate' }
  | DryReading;

export function getCentreReading({
  sampler,
  isCovered,
  isStale,
  direction,
  virtualHeightM,
}: CentreReadingInput): CentreReading {
  const { headingDeg } = direction;
  const crosshairRain = sampleRainAtCrosshair(sampler, direction, virtualHeightM);
  if (!isCovered) return { kind: 'outOfRange', crosshairRain };

  // The crosshair can be on rain that lies between two steps of the search, or past its end.
  const distanceKm = findRainDistanceKm(sampler, headingDeg) ?? crosshairRain?.groundDistanceKm;
  if (distanceKm !== undefined) return { kind: 'rain', distanceKm, crosshairRain };
  if (isStale) return { kind: 'outOfDate' };
  return {
    kind: 'dry',
    coverageEndKm: findCoverageEndKm(sampler, headingDeg),
    distantRainKm: findRainDistanceKm(sampler, headingDeg, sampler.rangeKm * MAX_GRID_DISTANCE_IN_RANGES),
  };
}
