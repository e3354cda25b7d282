import { buildGrid, buildSampler } from '@/tests/support/grids';

import { findRainDistanceKm } from './rainDistance';
import { getTurnDirection } from './turnDirection';

/** One cell, under 2° wide. */
const SHOWER = { level: 8, east: [40, 41], north: [1, 2] };
const TARGET = { bearingDeg: 88.2, distanceKm: 40 };

const getTurn = (headingDeg, ...otherRectangles) =>
  getTurnDirection(buildSampler(buildGrid(SHOWER, ...otherRectangles)), TARGET, headingDeg);

test.each([
  [300, 'right'],
  [240, 'left'],
])('from heading %d° the shorter turn is %s', (headingDeg, expectedTurn) => {
  expect(getTurn(headingDeg)).toBe(expectedTurn);
});

test('a small shower is ahead on exactly the headings where the centre label finds it', () => {
  const sampler = buildSampler(buildGrid(SHOWER));
  const headingsDeg = Array.from({ length: 100 }, (_, index) => 78 + index / 5);

  expect(headingsDeg.filter((headingDeg) => getTurn(headingDeg) === 'ahead')).toEqual(
    headingsDeg.filter((headingDeg) => findRainDistanceKm(sampler, headingDeg) !== null),
  );
});

test('other rain on the heading is not the target', () => {
  expect(getTurn(82, { level: 8, east: [10, 12], north: [-5, 5] })).toBe('right');
});

test('a wide band of rain is ahead only within 10° of the target', () => {
  const band = { level: 8, east: [40, 45], north: [-40, 40] };

  expect([75, 80].map((headingDeg) => getTurn(headingDeg, band))).toEqual(['right', 'ahead']);
});
