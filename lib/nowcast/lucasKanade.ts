import { STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';
import { GRID_SIZE } from '@/lib/rain/rainGrid';

import type { LevelImage } from './imagePyramid';
import { BLOCK_SIZE_CELLS, FIELD_SIZE, type MotionField, type Velocity } from './motionField';

/** The distance at which another block's equations have a quarter of the weight of a block's own. */
const SMOOTHING_DISTANCE_CELLS = 25;

/** Keeps the current velocity where the images have no gradient. */
const DAMPING = 0.3;

/** Two images of one size. */
interface ImagePair {
  older: LevelImage;
  newer: LevelImage;
  intervalMin: number;
}

/** The least-squares system [xx xy; xy yy] (u, v) = (xt, yt). */
interface NormalEquations {
  xx: number;
  xy: number;
  yy: number;
  xt: number;
  yt: number;
}

interface Block {
  column: number;
  row: number;
}

const BLOCKS: Block[] = Array.from({ length: FIELD_SIZE ** 2 }, (_, index) => ({
  column: index % FIELD_SIZE,
  row: Math.floor(index / FIELD_SIZE),
}));

/** The weight never reaches 0, so a dry block takes the motion of the nearest rain. */
const SMOOTHING_WEIGHTS = BLOCKS.map((block) =>
  BLOCKS.map(({ column, row }) => {
    const distanceCells = BLOCK_SIZE_CELLS * Math.hypot(column - block.column, row - block.row);
    return 1 / (1 + (distanceCells / SMOOTHING_DISTANCE_CELLS) ** 2) ** 2;
  }),
);

/** `x` and `y` are at least 0 and less than `size - 1`. */
function sampleBilinear({ size, pixels }: LevelImage, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const index = top * size + left;
  const upper = pixels[index] + (pixels[index + 1] - pixels[index]) * (x - left);
  const lower = pixels[index + size] + (pixels[index + size + 1] - pixels[index + size]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

/** Adds the optical flow constraint of each pixel in `block`, linearised around (`u`, `v`), to `equations`. */
function addConstraints(
  equations: NormalEquations,
  { older, newer, intervalMin }: ImagePair,
  block: Block,
  { u, v }: Velocity,
): void {
  const { size, pixels } = newer;
  const pixelsPerCell = size / GRID_SIZE;
  const timeStep = intervalMin * pixelsPerCell;
  const firstDataRow = Math.ceil(STRIP_ROW_COUNT * pixelsPerCell);
  const blockSize = size / FIELD_SIZE;
  // A central difference needs data on each side of its pixel.
  const startX = Math.max(block.column * blockSize, 1);
  const endX = Math.min((block.column + 1) * blockSize, size - 1);
  const startY = Math.max(block.row * blockSize, firstDataRow + 1);
  const endY = Math.min((block.row + 1) * blockSize, size - 1);

  for (let y = startY; y < endY; y++) {
    const olderY = y - v * timeStep;
    if (olderY < firstDataRow || olderY >= size - 1) continue;
    for (let x = startX; x < endX; x++) {
      const index = y * size + x;
      const gradientX = (pixels[index + 1] - pixels[index - 1]) / 2;
      const gradientY = (pixels[index + size] - pixels[index - size]) / 2;
      if (gradientX === 0 && gradientY === 0) continue;
      const olderX = x - u * timeStep;
      if (olderX < 0 || olderX >= size - 1) continue;

      const residual = (sampleBilinear(older, olderX, olderY) - pixels[index]) / timeStep;
      const advection = residual + gradientX * u + gradientY * v;
      equations.xx += gradientX * gradientX;
      equations.xy += gradientX * gradientY;
      equations.yy += gradientY * gradientY;
      equations.xt += gradientX * advection;
      equations.yt += gradientY * advection;
    }
  }
}

function solveVelocity(blockEquations: NormalEquations[], weights: number[], current: Velocity): Velocity {
  let xx = DAMPING;
  let xy = 0;
  let yy = DAMPING;
  let xt = DAMPING * current.u;
  let yt = DAMPING * current.v;
  for (let index = 0; index < weights.length; index++) {
    const equations = blockEquations[index];
    const weight = weights[index];
    xx += weight * equations.xx;
    xy += weight * equations.xy;
    yy += weight * equations.yy;
    xt += weight * equations.xt;
    yt += weight * equations.yt;
  }
  const determinant = xx * yy - xy * xy;
  return { u: (yy * xt - xy * yt) / determinant, v: (xx * yt - xy * xt) / determinant };
}

/** Runs one Lucas–Kanade pass over `pairs`, starting from `field`. */
export function refineMotionField(field: MotionField, pairs: ImagePair[]): MotionField {
  const blockEquations = BLOCKS.map((block, index) => {
    const equations = { xx: 0, xy: 0, yy: 0, xt: 0, yt: 0 };
    for (const pair of pairs) addConstraints(equations, pair, block, field[index]);
    return equations;
  });
  return field.map((velocity, index) => solveVelocity(blockEquations, SMOOTHING_WEIGHTS[index], velocity));
}
