import { clamp } from '@/lib/geo/clamp';
import type { CellPosition } from '@/lib/rain/gridProjection';
import { GRID_SIZE } from '@/lib/rain/rainGrid';

/** Blocks along each side of a motion field. */
export const FIELD_SIZE = 8;
export const BLOCK_SIZE_CELLS = GRID_SIZE / FIELD_SIZE;

/** In cells a minute: `u` towards higher columns (east), and `v` towards higher rows (south). */
export interface Velocity {
  u: number;
  v: number;
}

/** The velocity at the centre of each of `FIELD_SIZE`² blocks, in row-major order. */
export type MotionField = readonly Velocity[];

export function createUniformField(velocity: Velocity): MotionField {
  return Array<Velocity>(FIELD_SIZE ** 2).fill(velocity);
}

function interpolateVelocity(from: Velocity, to: Velocity, fraction: number): Velocity {
  return { u: from.u + (to.u - from.u) * fraction, v: from.v + (to.v - from.v) * fraction };
}

/** Interpolates bilinearly between the block centres, and clamps outside them. */
export function sampleVelocity(field: MotionField, { column, row }: CellPosition): Velocity {
  const x = clamp(column / BLOCK_SIZE_CELLS - 0.5, 0, FIELD_SIZE - 1);
  const y = clamp(row / BLOCK_SIZE_CELLS - 0.5, 0, FIELD_SIZE - 1);
  const sampleRow = (blockRow: number): Velocity =>
    interpolateVelocity(
      field[blockRow * FIELD_SIZE + Math.floor(x)],
      field[blockRow * FIELD_SIZE + Math.ceil(x)],
      x % 1,
    );
  return interpolateVelocity(sampleRow(Math.floor(y)), sampleRow(Math.ceil(y)), y % 1);
}
