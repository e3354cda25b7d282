import type { CellPosition } from './gridProjection';
import {
  createGroundRay,
  getVantageCell,
  type GroundLocation,
  locateCell,
  type RainSampler,
} from './rainSampler';
import { searchWedge, type Wedge, type WedgeCell } from './wedgeSearch';

export const SECTOR_WIDTH_DEG = 5;
export const SECTOR_COUNT = 360 / SECTOR_WIDTH_DEG;

/** The distance and bearing are those of `centre`. */
export interface SectorCell extends GroundLocation {
  level: number;
  centre: CellPosition;
}

/** Two of the wet cells that a sector touches. They are often the same cell. */
export interface RainSector {
  nearest: SectorCell;
  /** The one with the highest priority. */
  dominant: SectorCell;
}

function locateSectorCell(sampler: RainSampler, { level, centre }: WedgeCell): SectorCell {
  return { level, centre, ...locateCell(sampler, centre) };
}

function findSector(sampler: RainSampler, wedge: Wedge): RainSector | null {
  const rain = searchWedge(sampler, wedge);
  if (!rain) return null;
  return {
    nearest: locateSectorCell(sampler, rain.nearest),
    dominant: locateSectorCell(sampler, rain.dominant),
  };
}

/** Sector `i` starts at bearing `i * SECTOR_WIDTH_DEG`, and is null if it is dry. */
export function findRainSectors(sampler: RainSampler): (RainSector | null)[] {
  const apex = getVantageCell(sampler);
  const isOnOppositeHemisphere = !Number.isFinite(apex.column);
  if (isOnOppositeHemisphere) return Array<null>(SECTOR_COUNT).fill(null);

  const edges = Array.from({ length: SECTOR_COUNT + 1 }, (_, index) => {
    const { column, row } = createGroundRay(sampler, index * SECTOR_WIDTH_DEG)(1);
    return { column: column - apex.column, row: row - apex.row };
  });
  return Array.from({ length: SECTOR_COUNT }, (_, index) =>
    findSector(sampler, { apex, edges: edges.slice(index, index + 2) }),
  );
}
