import { GRID_SIZE, MIN_RAIN_LEVEL, NO_DATA, type RainGrid } from '@/lib/rain/rainGrid';

const FINEST_SIZE = 64;

/** A square of mean rain levels in row-major order. */
export interface LevelImage {
  size: number;
  pixels: Float32Array;
}

/** Level 1 and cells without data count as dry: clutter and the caption do not move with the rain. */
function downsampleGrid(grid: RainGrid, size: number): LevelImage {
  // Each read of an import calls a getter, which would cost more than the rest of the inner loop.
  const gridSize = GRID_SIZE;
  const minRainLevel = MIN_RAIN_LEVEL;
  const noData = NO_DATA;
  const shift = Math.log2(gridSize / size);
  const cellWeight = (size / gridSize) ** 2;
  const pixels = new Float32Array(size * size);
  for (let row = 0; row < gridSize; row++) {
    const cellRowIndex = row * gridSize;
    const pixelRowIndex = (row >> shift) * size;
    for (let column = 0; column < gridSize; column++) {
      const level = grid[cellRowIndex + column];
      if (level < minRainLevel || level === noData) continue;
      pixels[pixelRowIndex + (column >> shift)] += level * cellWeight;
    }
  }
  return { size, pixels };
}

function halveImage({ size, pixels }: LevelImage): LevelImage {
  const halfSize = size / 2;
  const halfPixels = new Float32Array(halfSize * halfSize);
  for (let y = 0; y < halfSize; y++) {
    for (let x = 0; x < halfSize; x++) {
      const index = 2 * (y * size + x);
      const sum = pixels[index] + pixels[index + 1] + pixels[index + size] + pixels[index + size + 1];
      halfPixels[y * halfSize + x] = sum / 4;
    }
  }
  return { size: halfSize, pixels: halfPixels };
}

/** Returns `grid` averaged down to sizes 16, 32 and 64, in that order. */
export function buildImagePyramid(grid: RainGrid): LevelImage[] {
  const fineImage = downsampleGrid(grid, FINEST_SIZE);
  const mediumImage = halveImage(fineImage);
  return [halveImage(mediumImage), mediumImage, fineImage];
}
