import { getGridWithoutFaintEchoes } from '@/lib/rain/echoPatches';
import { MIN_MODERATE_LEVEL } from '@/lib/rain/palette';
import { GRID_SIZE, isRain, NO_DATA } from '@/lib/rain/rainGrid';
import {
  createGroundRay,
  getCellSizeKm,
  getVantageCell,
  type RainSampler,
  readCell,
} from '@/lib/rain/rainSampler';

export const SHAFT_BEARING_COUNT = 720;

/** The distance in cells at which a shaft starts, or null, in each of `SHAFT_BEARING_COUNT` sectors from north. */
export type ShaftDistances = (number | null)[];

/** One range. Further rain is drawn too close to the horizon to have a shaft. */
const MAX_DISTANCE_CELLS = GRID_SIZE / 2;

/** Returns the distance, in whole cells, to the first moderate or heavier rain along `bearingDeg`, or null. */
function findShaftDistance(sampler: RainSampler, bearingDeg: number): number | null {
  // A bearing is a straight line on the gnomonic grid.
  let { column, row } = getVantageCell(sampler);
  const firstStep = createGroundRay(sampler, bearingDeg)(getCellSizeKm(sampler));
  const columnStep = firstStep.column - column;
  const rowStep = firstStep.row - row;

  // Each read of an import calls a getter, so the loop reads local copies.
  const { grid } = sampler;
  const gridSize = GRID_SIZE;
  const minLevel = MIN_MODERATE_LEVEL;
  for (let distance = 1; distance <= MAX_DISTANCE_CELLS; distance++) {
    column += columnStep;
    row += rowStep;
    if (!(column >= 0 && column < gridSize && row >= 0 && row < gridSize)) continue;
    const level = grid[(row | 0) * gridSize + (column | 0)];
    if (level >= minLevel && level !== NO_DATA) return distance;
  }
  return null;
}

export function findShaftDistances(sampler: RainSampler): ShaftDistances {
  // From inside the rain, shafts would veil the whole view.
  const isRainingHere = isRain(readCell(getGridWithoutFaintEchoes(sampler.grid), getVantageCell(sampler)));
  return Array.from({ length: SHAFT_BEARING_COUNT }, (_, index) =>
    isRainingHere ? null : findShaftDistance(sampler, ((index + 0.5) * 360) / SHAFT_BEARING_COUNT),
  );
}
