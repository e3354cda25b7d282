import * as fc from 'fast-check';

import { toRadians } from '@/lib/geo/angles';
import { buildSampler } from '@/tests/support/grids';

import { GRID_SIZE } from './rainGrid';
import { searchWedge } from './wedgeSearch';

const coordinate = fc.integer({ min: 98, max: 158 });
const cells = fc.uniqueArray(
  fc.record({ column: coordinate, row: coordinate, level: fc.integer({ min: 1, max: 8 }) }),
  { minLength: 40, maxLength: 40, selector: ({ column, row }) => row * GRID_SIZE + column },
);
const apex = fc
  .record({ column: coordinate, row: coordinate })
  .map(({ column, row }) => ({ column: column + 0.3, row: row + 0.8 }));

function buildWedge(wedgeApex, axisRad, widthRad) {
  const edges = [axisRad - widthRad / 2, axisRad + widthRad / 2].map((angleRad) => ({
    column: Math.cos(angleRad),
    row: Math.sin(angleRad),
  }));
  return { apex: wedgeApex, edges };
}

function searchCells(wetCells, wedge) {
  const grid = new Uint8Array(GRID_SIZE ** 2);
  for (const { column, row, level } of wetCells) grid[row * GRID_SIZE + column] = level;
  return searchWedge(buildSampler(grid), wedge);
}

test('a narrow wedge finds a single cell on its axis, wherever the cell is in its block', () => {
  fc.assert(
    fc.property(apex, coordinate, coordinate, (wedgeApex, column, row) => {
      const centre = { column: column + 0.5, row: row + 0.5 };
      const axisRad = Math.atan2(centre.row - wedgeApex.row, centre.column - wedgeApex.column);

      const rain = searchCells([{ column, row, level: 1 }], buildWedge(wedgeApex, axisRad, 0.001));

      expect(rain?.nearest.centre).toEqual(centre);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('pruning discards neither the nearest nor the dominant of the cells that are found singly', () => {
  fc.assert(
    fc.property(apex, fc.integer({ min: 0, max: 359 }), cells, (wedgeApex, axisDeg, wetCells) => {
      const wedge = buildWedge(wedgeApex, toRadians(axisDeg), toRadians(60));
      const touchedCells = wetCells.flatMap((cell) => searchCells([cell], wedge)?.nearest ?? []);
      fc.pre(touchedCells.length > 0);

      expect(searchCells(wetCells, wedge)).toMatchObject({
        nearest: { distanceKm: Math.min(...touchedCells.map((cell) => cell.distanceKm)) },
        dominant: { priority: Math.max(...touchedCells.map((cell) => cell.priority)) },
      });
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a later row can hold a cell that is only slightly nearer', () => {
  const wetCells = [
    { column: 132, row: 135, level: 1 },
    { column: 128, row: 136, level: 1 },
  ];

  const rain = searchCells(wetCells, buildWedge({ column: 128.5, row: 128.5 }, toRadians(90), toRadians(90)));

  expect(rain.nearest.centre).toEqual({ column: 128.5, row: 136.5 });
});
