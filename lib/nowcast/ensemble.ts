import { type CellPosition, GRID_CENTRE } from '@/lib/rain/gridProjection';
import { STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';
import { DRY, GRID_SIZE, MIN_RAIN_LEVEL, NO_DATA, type RainGrid } from '@/lib/rain/rainGrid';

import { STEP_MIN, type Trajectory, type TrajectoryPoint } from './trajectory';

const MEMBER_COUNT = 64;
const GOLDEN_ANGLE_RAD = 2.399963;

/** Echoes end at about 300 km, so an empty corner of the 256 km product may not have been scanned. */
const MAX_DRY_RANGE_KM = 256;

/** A spiral of equally likely points of the two-dimensional standard normal distribution. */
const MEMBER_OFFSETS: CellPosition[] = Array.from({ length: MEMBER_COUNT }, (_, index) => {
  const radius = Math.sqrt(-2 * Math.log(1 - (index + 0.5) / MEMBER_COUNT));
  const angleRad = GOLDEN_ANGLE_RAD * index;
  return { column: radius * Math.cos(angleRad), row: radius * Math.sin(angleRad) };
});

/**
 * The cell value at each step of one perturbed trajectory; `NO_DATA` under the caption. It ends early where the
 * member exits the area that the image observes.
 */
export type Member = number[];

export function getMemberPosition(point: TrajectoryPoint, memberIndex: number): CellPosition {
  const offset = MEMBER_OFFSETS[memberIndex];
  return {
    column: point.column + offset.column * point.spreadCells,
    row: point.row + offset.row * point.spreadCells,
  };
}

/** Returns null outside the image, in the copyright strip, and at an empty cell beyond `MAX_DRY_RANGE_KM`. */
function readObservedCell(grid: RainGrid, { column, row }: CellPosition, cellSizeKm: number): number | null {
  if (column < 0 || column >= GRID_SIZE || row < STRIP_ROW_COUNT || row >= GRID_SIZE) return null;
  const cellValue = grid[Math.floor(row) * GRID_SIZE + Math.floor(column)];
  const rangeKm = cellSizeKm * Math.hypot(column - GRID_CENTRE, row - GRID_CENTRE);
  return cellValue === DRY && rangeKm > MAX_DRY_RANGE_KM ? null : cellValue;
}

export function sampleMembers(grid: RainGrid, trajectory: Trajectory, cellSizeKm: number): Member[] {
  return MEMBER_OFFSETS.map((_, memberIndex) => {
    const member: Member = [];
    for (const point of trajectory) {
      const cellValue = readObservedCell(grid, getMemberPosition(point, memberIndex), cellSizeKm);
      if (cellValue === null) break;
      member.push(cellValue);
    }
    return member;
  });
}

export function isWet(cellValue: number, minLevel: number = MIN_RAIN_LEVEL): boolean {
  return cellValue >= minLevel && cellValue !== NO_DATA;
}

/** The chance of rain at `leadMin`, a multiple of `STEP_MIN`. Members under the caption are not counted. */
export function getWetFraction(members: Member[], leadMin: number): number {
  const step = leadMin / STEP_MIN;
  const countedMembers = members.filter((member) => member[step] !== NO_DATA);
  return countedMembers.filter((member) => isWet(member[step])).length / Math.max(1, countedMembers.length);
}

/** True if a tenth or more of `members` have exited by `leadMin`, so that unseen weather may have arrived. */
export function isBeyondImage(members: Member[], leadMin: number): boolean {
  const exitedCount = members.filter((member) => member.length <= leadMin / STEP_MIN).length;
  return exitedCount / members.length >= 0.1;
}
