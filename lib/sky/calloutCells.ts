import { getAngleDifferenceDeg } from '@/lib/geo/angles';
import { isFaintEcho } from '@/lib/rain/echoPatches';
import { MIN_RAIN_LEVEL } from '@/lib/rain/rainGrid';
import { getRainPriority } from '@/lib/rain/rainPriority';
import { getCellSizeKm, type RainSampler } from '@/lib/rain/rainSampler';
import type { SectorCell, RainSector } from '@/lib/rain/rainSectors';

/** Around the whole horizon. */
const MAX_CALLOUT_CELL_COUNT = 10;

/** Nearer rain fills the sky, and has no position to point at. */
const MIN_DISTANCE_KM = 3;

/** Of two cells that are closer than either of these, only one gets a callout. */
const MIN_SEPARATION_DEG = 12;
const MIN_SEPARATION_KM = 10;

function areSeparate(first: SectorCell, second: SectorCell, cellSizeKm: number): boolean {
  const separationDeg = Math.abs(getAngleDifferenceDeg(first.bearingDeg, second.bearingDeg));
  const separationKm =
    Math.hypot(first.centre.column - second.centre.column, first.centre.row - second.centre.row) * cellSizeKm;
  return separationDeg >= MIN_SEPARATION_DEG && separationKm >= MIN_SEPARATION_KM;
}

/** Returns the cells that may have a callout when they are in view, highest priority first. */
export function selectCalloutCells(
  sampler: RainSampler,
  sectors: readonly (RainSector | null)[],
): SectorCell[] {
  const candidates = sectors
    .flatMap((sector) => sector?.dominant ?? [])
    .filter(({ level, distanceKm }) => level >= MIN_RAIN_LEVEL && distanceKm >= MIN_DISTANCE_KM)
    .filter(({ centre }) => !isFaintEcho(sampler.grid, centre))
    .sort((first, second) => getRainPriority(second) - getRainPriority(first));

  const selectedCells: SectorCell[] = [];
  for (const candidate of candidates) {
    if (selectedCells.every((cell) => areSeparate(cell, candidate, getCellSizeKm(sampler)))) {
      selectedCells.push(candidate);
    }
  }
  return selectedCells.slice(0, MAX_CALLOUT_CELL_COUNT);
}
