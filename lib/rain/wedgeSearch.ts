import { clamp } from '@/lib/geo/clamp';

import { findPeakInBlocks, getBlockPeaks, PEAK_BLOCK_SIZE } from './blockPeaks';
import type { CellRun } from './cellRuns';
import type { CellPosition } from './gridProjection';
import { GRID_SIZE, MIN_ECHO_LEVEL, NO_DATA, type RainGrid } from './rainGrid';
import { getRainPriority, type RainAtDistance } from './rainPriority';
import { getCellSizeKm, type RainSampler } from './rainSampler';

/** A bearing is a great circle, which is a straight line on the gnomonic grid: a sector is an exact wedge. */
export interface Wedge {
  apex: CellPosition;
  /** The two direction vectors. */
  edges: CellPosition[];
}

/** `distanceKm` is measured on the grid, from the apex to `centre`. */
export interface WedgeCell extends RainAtDistance {
  centre: CellPosition;
  priority: number;
}

interface WedgeRain {
  nearest: WedgeCell;
  dominant: WedgeCell;
}

/** `nearest` and `dominant` are the best cells found so far. */
interface Search extends WedgeRain {
  grid: RainGrid;
  cellSizeKm: number;
}

/** The part of a wedge that is north (`rowStep` -1) or south (1) of its apex. The slopes are in columns a row. */
interface HalfWedge {
  apex: CellPosition;
  rowStep: number;
  leftSlope: number;
  rightSlope: number;
}

const NO_CELL: WedgeCell = { level: 0, distanceKm: Infinity, centre: { column: 0, row: 0 }, priority: 0 };

/** A band is one row of blocks. */
const BAND_ROW_COUNT = PEAK_BLOCK_SIZE;
const SOUTHWARD_BAND_ROWS = Array.from(
  { length: GRID_SIZE / BAND_ROW_COUNT },
  (_, index) => index * BAND_ROW_COUNT,
);
const NORTHWARD_BAND_ROWS = [...SOUTHWARD_BAND_ROWS].reverse();

function splitWedge({ apex, edges }: Wedge): HalfWedge[] {
  return [-1, 1]
    .filter((rowStep) => edges.some((edge) => edge.row * rowStep > 0))
    .map((rowStep) => {
      // An edge that leaves on the other side of the apex counts as horizontal.
      const slopes = edges.map((edge) => edge.column / Math.max(edge.row * rowStep, Number.EPSILON));
      return { apex, rowStep, leftSlope: Math.min(...slopes), rightSlope: Math.max(...slopes) };
    });
}

/** Returns how far the outer side of `rowCount` rows from `row` is from the apex. It is negative behind the apex. */
function getFarOffset({ apex, rowStep }: HalfWedge, row: number, rowCount: number): number {
  return rowStep > 0 ? row + rowCount - apex.row : apex.row - row;
}

/** Returns the columns of the grid that `half` touches in `rowCount` rows from `row`, or null if there are none. */
function clipRows(half: HalfWedge, row: number, rowCount: number): CellRun | null {
  const farOffset = getFarOffset(half, row, rowCount);
  if (farOffset <= 0) return null;
  const nearOffset = farOffset > rowCount ? farOffset - rowCount : 0;
  const { apex, leftSlope, rightSlope } = half;
  const left = apex.column + leftSlope * (leftSlope < 0 ? farOffset : nearOffset);
  const right = apex.column + rightSlope * (rightSlope > 0 ? farOffset : nearOffset);
  const startColumn = Math.max(0, Math.floor(left));
  const endColumn = Math.min(GRID_SIZE, Math.ceil(right));
  return startColumn < endColumn ? { row, startColumn, endColumn } : null;
}

function canImproveResult({ nearest, dominant }: Search, level: number, distanceKm: number): boolean {
  if (distanceKm < nearest.distanceKm) return true;
  if (level <= dominant.level && distanceKm >= dominant.distanceKm) return false;
  return getRainPriority({ level, distanceKm }) > dominant.priority;
}

/** Updates `search` from the cells of `run` that have `minLevel` or more. */
function scanRun(search: Search, apex: CellPosition, run: CellRun, minLevel: number): void {
  const { grid, cellSizeKm } = search;
  const { row, startColumn, endColumn } = run;
  const rowIndex = row * GRID_SIZE;
  for (let column = startColumn; column < endColumn; column++) {
    const level = grid[rowIndex + column];
    if (level < minLevel || level === NO_DATA) continue;
    const distanceKm = Math.hypot(column + 0.5 - apex.column, row + 0.5 - apex.row) * cellSizeKm;
    if (!canImproveResult(search, level, distanceKm)) continue;

    const centre = { column: column + 0.5, row: row + 0.5 };
    const cell = { level, distanceKm, centre, priority: getRainPriority({ level, distanceKm }) };
    if (distanceKm < search.nearest.distanceKm) search.nearest = cell;
    if (cell.priority > search.dominant.priority) search.dominant = cell;
  }
}

/** Scans outward from the apex, and skips each band of rows whose peak level is too low to change the result. */
function scanHalfWedge(search: Search, half: HalfWedge): void {
  const peaks = getBlockPeaks(search.grid);
  const minCellsPerRow = Math.hypot(1, clamp(0, half.leftSlope, half.rightSlope));
  let minLevel = MIN_ECHO_LEVEL;
  for (const bandRow of half.rowStep > 0 ? SOUTHWARD_BAND_ROWS : NORTHWARD_BAND_ROWS) {
    const band = clipRows(half, bandRow, BAND_ROW_COUNT);
    if (!band) continue;
    const peakLevel = findPeakInBlocks(peaks, band);

    for (let offset = 0; offset < BAND_ROW_COUNT && minLevel <= peakLevel; offset++) {
      const row = bandRow + (half.rowStep > 0 ? offset : BAND_ROW_COUNT - 1 - offset);
      // A lower bound for this and all later rows: the centre of a cell is under one cell from any point of it.
      const distanceKm =
        (Math.max(0, getFarOffset(half, row, 1) - 1) * minCellsPerRow - 1) * search.cellSizeKm;
      while (minLevel <= peakLevel && !canImproveResult(search, minLevel, distanceKm)) minLevel++;
      const run = minLevel <= peakLevel && clipRows(half, row, 1);
      if (run) scanRun(search, half.apex, run, minLevel);
    }
  }
}

/** Of the wet cells that `wedge` touches, returns the nearest and the one with the highest priority, or null. */
export function searchWedge(sampler: RainSampler, wedge: Wedge): WedgeRain | null {
  const search = {
    grid: sampler.grid,
    cellSizeKm: getCellSizeKm(sampler),
    nearest: NO_CELL,
    dominant: NO_CELL,
  };
  for (const half of splitWedge(wedge)) scanHalfWedge(search, half);
  return search.nearest === NO_CELL ? null : search;
}
