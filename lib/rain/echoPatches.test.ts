import * as fc from 'fast-check';

import { getEchoPatches, isFaintEcho } from './echoPatches';
import { GRID_SIZE, NO_DATA } from './rainGrid';

/** Each character of `rows` is a hexadecimal level, or `.` for a dry cell, from the north-west corner. */
function parseGrid(...rows) {
  const grid = new Uint8Array(GRID_SIZE ** 2);
  rows.forEach((text, row) =>
    grid.set(
      [...text].map((character) => parseInt(character, 16) || 0),
      row * GRID_SIZE,
    ),
  );
  return grid;
}

const countCells = ({ runs }) => runs.reduce((sum, run) => sum + run.endColumn - run.startColumn, 0);
const getCellCounts = (grid, minLevel) => getEchoPatches(grid, minLevel).map(countCells);

/** An independent reference: recursive flood fill, which clears `cells`. */
function countComponentCells(cells) {
  function floodFillComponent(row, column) {
    if (!cells[row]?.[column]) return 0;
    cells[row][column] = 0;
    const counts = [-1, 0, 1].flatMap((dy) =>
      [-1, 0, 1].map((dx) => floodFillComponent(row + dy, column + dx)),
    );
    return counts.reduce((sum, count) => sum + count, 1);
  }
  return cells
    .flatMap((levels, row) => levels.map((_, column) => floodFillComponent(row, column)))
    .filter(Boolean);
}

test('a dry grid has no patches', () => {
  expect(getEchoPatches(parseGrid())).toEqual([]);
});

test('diagonal neighbours are one patch', () => {
  expect(getCellCounts(parseGrid('1.1', '.1.'))).toEqual([3]);
});

test('a cell without data separates two patches', () => {
  expect(getCellCounts(parseGrid('111').fill(NO_DATA, 1, 2))).toEqual([1, 1]);
});

test('a patch does not wrap from the end of one row to the start of the next', () => {
  expect(getCellCounts(parseGrid().fill(1, GRID_SIZE - 1, GRID_SIZE + 1))).toEqual([1, 1]);
});

test('patch sizes match a flood fill', () => {
  const levelRow = fc.array(fc.constantFrom(0, 0, 1), { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(fc.array(levelRow, { minLength: 12, maxLength: 12 }), (cells) => {
      const grid = parseGrid(...cells.map((levels) => levels.join('')));

      expect(getCellCounts(grid)).toEqual(countComponentCells(structuredClone(cells)));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('peakLevel is the highest level of the patch', () => {
  expect(getEchoPatches(parseGrid('12221', '19991'))).toMatchObject([{ peakLevel: 9 }]);
});

test('a higher minLevel separates the cores of one patch', () => {
  expect(getCellCounts(parseGrid('17863b1'), 7)).toEqual([2, 1]);
});

test('the patches of a grid are found once', () => {
  const grid = parseGrid('5');

  expect(getEchoPatches(grid)).toBe(getEchoPatches(grid));
});

test.each([
  ['any number of level 1 cells', '1111111111', true],
  ['three light cells', '1333111', true],
  ['four light cells, which need not touch', '2121212', false],
  ['one moderate cell', '4', false],
])('isFaint for a patch with %s', (_, row, expected) => {
  expect(getEchoPatches(parseGrid(row))).toMatchObject([{ isFaint: expected }]);
});

test.each([
  ['a faint patch', 1.9, true],
  ['a dry cell', 2, false],
  ['the level 1 edge of rain', 3.5, false],
])('isFaintEcho at %s', (_, column, expected) => {
  expect(isFaintEcho(parseGrid('11.15'), { column, row: 0.5 })).toBe(expected);
});
