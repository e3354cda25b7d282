import type { SkImage } from '@shopify/react-native-skia';

import { createPixelTable } from '@/lib/graphics/pixelTable';
import { createRgbaImage } from '@/lib/graphics/rgbaPixels';
import type { MosaicSource } from '@/lib/map/mosaic';
import { getCellRank } from '@/lib/map/mosaicRanks';
import { GRID_CENTRE, isCellCovered } from '@/lib/rain/gridProjection';
import { GRID_SIZE, NO_DATA } from '@/lib/rain/rainGrid';

const NO_DATA_GRID = new Uint8Array(GRID_SIZE ** 2).fill(NO_DATA);

/** For each row, the number of cells outside coverage at either end. */
const UNCOVERED_CELL_COUNTS = Array.from({ length: GRID_SIZE }, (_, row) => {
  let column = 0;
  while (column < GRID_CENTRE && !isCellCovered({ column: column + 0.5, row: row + 0.5 })) column++;
  return column;
});

function createRankTable(conditions: { isCovered: boolean; isStale: boolean }): Uint32Array {
  return createPixelTable((cellValue) => ({ rgb: [getCellRank(cellValue, conditions), 0, 0], alpha: 1 }));
}

const [CURRENT_TABLES, STALE_TABLES] = [false, true].map((isStale) => ({
  coveredTable: createRankTable({ isCovered: true, isStale }),
  uncoveredTable: createRankTable({ isCovered: false, isStale }),
}));

/** The ground tiles of one plan share their sources, and each tile draws several. */
const pixelsBySource = new WeakMap<MosaicSource, ArrayBuffer>();

function createRankPixels({ frame, isStale }: MosaicSource): ArrayBuffer {
  const grid = frame?.grid ?? NO_DATA_GRID;
  const { coveredTable, uncoveredTable } = isStale ? STALE_TABLES : CURRENT_TABLES;
  const pixels = new Uint32Array(grid.length);

  let index = 0;
  for (const uncoveredCount of UNCOVERED_CELL_COUNTS) {
    const rowEnd = index + GRID_SIZE;
    const coveredStart = index + uncoveredCount;
    const coveredEnd = rowEnd - uncoveredCount;
    for (; index < coveredStart; index++) pixels[index] = uncoveredTable[grid[index]];
    for (; index < coveredEnd; index++) pixels[index] = coveredTable[grid[index]];
    for (; index < rowEnd; index++) pixels[index] = uncoveredTable[grid[index]];
  }
  return pixels.buffer;
}

/** Returns an opaque image with the rank of each cell in its red channel. The caller disposes it. */
export function createRankTexture(source: MosaicSource): SkImage {
  const pixels = pixelsBySource.get(source) ?? createRankPixels(source);
  pixelsBySource.set(source, pixels);
  return createRgbaImage(pixels, GRID_SIZE);
}
