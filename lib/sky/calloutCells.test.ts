import { findRainSectors } from '@/lib/rain/rainSectors';
import { buildGrid, buildSampler } from '@/tests/support/grids';

import { selectCalloutCells } from './calloutCells';

/** Four cells, so that it is not a faint echo from level 2. */
const buildShower = (level, east, north) => ({ level, east: [east, east + 2], north: [north, north + 2] });

function selectLevels(...rectangles) {
  const sampler = buildSampler(buildGrid(...rectangles));
  return selectCalloutCells(sampler, findRainSectors(sampler)).map((cell) => cell.level);
}

test('a distant storm comes before light rain nearby', () => {
  expect(selectLevels(buildShower(2, 8, 0), buildShower(9, 0, 60))).toEqual([9, 2]);
});

test('moderate rain nearby comes before slightly heavier rain far away', () => {
  expect(selectLevels(buildShower(5, 8, 0), buildShower(7, 0, 100))).toEqual([5, 7]);
});

test('a storm that spans many sectors has one callout, on its core', () => {
  expect(selectLevels({ level: 5, east: [-4, 4], north: [6, 12] }, buildShower(11, 0, 8))).toEqual([11]);
});

test('of two showers on nearly the same bearing, only the higher priority is selected', () => {
  expect(selectLevels(buildShower(8, 0, 30), buildShower(7, 12, 80))).toEqual([8]);
});

test.each([
  ['a faint echo', { level: 3, east: [8, 9], north: [0, 1] }],
  ['rain overhead', buildShower(8, -1, -1)],
])('%s has no callout', (_, rectangle) => {
  expect(selectLevels(rectangle)).toEqual([]);
});

test('the level 1 fringe of a shower has no callout', () => {
  expect(selectLevels({ level: 1, east: [-30, 30], north: [20, 22] }, buildShower(4, 0, 20))).toEqual([4]);
});
