import { NO_DATA } from '@/lib/rain/rainGrid';
import { buildGrid } from '@/tests/support/grids';

import { getWetFraction, isBeyondImage, sampleMembers } from './ensemble';

const CENTRE = { column: 128, row: 128 };

test.each([
  ['west edge', { column: -0.1, row: 128 }],
  ['east edge', { column: 256, row: 128 }],
  ['south edge', { column: 128, row: 256 }],
  ['copyright strip', { column: 128, row: 7.9 }],
])('a member ends at the %s, even if it returns', (_, exit) => {
  const trajectory = [CENTRE, exit, CENTRE].map((position) => ({ ...position, spreadCells: 0 }));

  expect(sampleMembers(buildGrid(), trajectory, 1)[0]).toEqual([0]);
});

describe('in a corner of the image', () => {
  const trajectory = [CENTRE, { column: 20, row: 20 }].map((position) => ({ ...position, spreadCells: 0 }));

  test('a member ends at an empty cell of the 256 km product', () => {
    expect(sampleMembers(buildGrid(), trajectory, 2)[0]).toEqual([0]);
  });

  test('a member reads rain on the 256 km product', () => {
    expect(sampleMembers(buildGrid().fill(5), trajectory, 2)[0]).toEqual([5, 5]);
  });

  test('a member reads an empty cell of the 128 km product as dry', () => {
    expect(sampleMembers(buildGrid(), trajectory, 1)[0]).toEqual([0, 0]);
  });
});

test.each([
  [9, true],
  [10, false],
])('isBeyondImage with one exited member and %i others is %s', (otherCount, expected) => {
  expect(isBeyondImage([[0], ...Array(otherCount).fill([0, 0])], 5)).toBe(expected);
});

test('the wet fraction does not count a member under the caption as dry', () => {
  expect(
    getWetFraction(
      [
        [0, 5],
        [0, NO_DATA],
      ],
      5,
    ),
  ).toBe(1);
});
