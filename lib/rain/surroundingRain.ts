import { clamp } from '@/lib/geo/clamp';

import { getEchoPatches, getGridWithoutFaintEchoes, getRainPatches, isFaintEcho } from './echoPatches';
import { MIN_HEAVY_LEVEL, MIN_VERY_HEAVY_LEVEL } from './intensity';
import { findNearestRain, type RainCell } from './nearestRain';
import { DRY, isRain } from './rainGrid';
import { getCellSizeKm, getVantageCell, type RainSampler, readCell } from './rainSampler';

const MAX_HEAVY_DISTANCE_KM = 30;

/** Very heavy rain is named ahead of heavy rain, unless it is more than this much further away. */
const VERY_HEAVY_PRIORITY_KM = 10;

/** The edge of any rain is light, so its intensity is the peak within a radius that grows with its distance. */
const PEAK_RADIUS_PER_DISTANCE = 0.25;
const MIN_PEAK_RADIUS_KM = 3;
const MAX_PEAK_RADIUS_KM = 12;

export interface LocatedRain {
  rainCell: RainCell;
  level: number;
}

/** What one frame shows around the vantage point. Faint echoes do not count as rain. */
export interface SurroundingRain {
  overheadLevel: number | null;
  isFaintOverhead: boolean;
  /** Null when there is rain overhead. */
  nearest: LocatedRain | null;
  /** Heavy or very heavy rain within `MAX_HEAVY_DISTANCE_KM`, of a higher intensity than the rain overhead. */
  heavyNearby: LocatedRain | null;
  hasEchoes: boolean;
}

function findPeakLevel(sampler: RainSampler, { cell, distanceKm }: RainCell): number {
  const grid = getGridWithoutFaintEchoes(sampler.grid);
  const radiusKm = clamp(distanceKm * PEAK_RADIUS_PER_DISTANCE, MIN_PEAK_RADIUS_KM, MAX_PEAK_RADIUS_KM);
  const radiusCells = Math.round(radiusKm / getCellSizeKm(sampler));
  let peakLevel = DRY;
  for (let row = cell.row - radiusCells; row <= cell.row + radiusCells; row++) {
    for (let column = cell.column - radiusCells; column <= cell.column + radiusCells; column++) {
      const level = readCell(grid, { column, row });
      if (level > peakLevel && isRain(level)) peakLevel = level;
    }
  }
  return peakLevel;
}

function findNearbyRain(sampler: RainSampler, minLevel: number): LocatedRain | null {
  const rainCell = findNearestRain(sampler, getEchoPatches(sampler.grid, minLevel));
  const isNearby = rainCell && rainCell.distanceKm > 0 && rainCell.distanceKm <= MAX_HEAVY_DISTANCE_KM;
  return isNearby ? { rainCell, level: readCell(sampler.grid, rainCell.cell) } : null;
}

function findHeavyNearby(sampler: RainSampler): LocatedRain | null {
  const heavy = findNearbyRain(sampler, MIN_HEAVY_LEVEL);
  const veryHeavy = findNearbyRain(sampler, MIN_VERY_HEAVY_LEVEL);
  if (!heavy || !veryHeavy) return heavy ?? veryHeavy;
  return veryHeavy.rainCell.distanceKm - heavy.rainCell.distanceKm <= VERY_HEAVY_PRIORITY_KM
    ? veryHeavy
    : heavy;
}

export function findSurroundingRain(sampler: RainSampler): SurroundingRain {
  const { grid } = sampler;
  const vantage = getVantageCell(sampler);
  const vantageLevel = readCell(getGridWithoutFaintEchoes(grid), vantage);
  const nearestCell = isRain(vantageLevel) ? null : findNearestRain(sampler, getRainPatches(grid));
  return {
    overheadLevel: isRain(vantageLevel) ? vantageLevel : null,
    isFaintOverhead: isFaintEcho(grid, vantage),
    nearest: nearestCell && { rainCell: nearestCell, level: findPeakLevel(sampler, nearestCell) },
    heavyNearby: findHeavyNearby(sampler),
    hasEchoes: getEchoPatches(grid).length > 0,
  };
}
