import { getIntensityIndex } from './intensity';
import {
  type CrosshairRain,
  findCoverageEndKm,
  findRainDistanceKm,
  listWetSteps,
  type RainSample,
  sampleRainAt,
  sampleRainAtCrosshair,
} from './rainDistance';
import { selectHighestPriority } from './rainPriority';
import type { RainSampler } from './rainSampler';

interface CentreReadingInput {
  sampler: RainSampler;
  isCovered: boolean;
  isEstimate: boolean;
  /** The radar's latest frame is too old to show that a heading is dry. */
  isStale: boolean;
  direction: { headingDeg: number; pitchDeg: number };
  virtualHeightM: number;
}

export interface RainReading {
  kind: 'rain';
  nearestRain: RainSample;
  /** Further along the heading. */
  heavierRain: RainSample | null;
  crosshairRain: CrosshairRain | null;
}

export interface DryReading {
  kind: 'dry';
  /** An estimate cannot show that a heading will be dry, because new rain may form. */
  isEstimate: boolean;
  coverageEndKm: number | null;
  /** Rain past the distance searched. */
  distantRainKm: number | null;
}

/** What the radar reports along the camera's heading. */
export type CentreReading =
  | { kind: 'outOfRange'; crosshairRain: CrosshairRain | null }
  | RainReading
  | { kind: 'outOfDate' }
  | DryReading;

/** A faint echo ranks below light rain. */
function getIntensityRank({ level, isFaint }: RainSample): number {
  return isFaint ? -1 : getIntensityIndex(level);
}

/** Of the intensities above that of `nearestRain`, takes the one with the highest priority, and returns its start. */
function findHeavierRain(wetSteps: RainSample[], nearestRain: RainSample): RainSample | null {
  const nearestRank = getIntensityRank(nearestRain);
  const heavierSteps = wetSteps.filter((step) => getIntensityRank(step) > nearestRank);
  if (heavierSteps.length === 0) return null;
  const rank = getIntensityRank(selectHighestPriority(heavierSteps));
  return heavierSteps.find((step) => getIntensityRank(step) === rank) ?? null;
}

export function getCentreReading({
  sampler,
  isCovered,
  isEstimate,
  isStale,
  direction,
  virtualHeightM,
}: CentreReadingInput): CentreReading {
  const { headingDeg } = direction;
  const crosshairRain = sampleRainAtCrosshair(sampler, direction, virtualHeightM);
  if (!isCovered) return { kind: 'outOfRange', crosshairRain };

  const wetSteps = listWetSteps(sampler, headingDeg);
  const distanceKm = findRainDistanceKm(sampler, headingDeg);
  // The crosshair can be on rain that lies between two steps of the search, or past its end.
  const nearestRain = distanceKm === null ? crosshairRain : sampleRainAt(sampler, headingDeg, distanceKm);
  if (nearestRain) {
    return { kind: 'rain', nearestRain, heavierRain: findHeavierRain(wetSteps, nearestRain), crosshairRain };
  }
  if (isStale) return { kind: 'outOfDate' };
  return {
    kind: 'dry',
    isEstimate,
    coverageEndKm: findCoverageEndKm(sampler, headingDeg),
    distantRainKm: wetSteps.at(0)?.distanceKm ?? null,
  };
}
