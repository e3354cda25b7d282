import { NO_DATA } from '@/lib/rain/rainGrid';
import { buildGrid } from '@/tests/support/grids';
import { EASTWARD_FIELD, STATIONARY_FIELD } from '@/tests/support/storms';

import { getWetShare, isBeyondImage, sampleMembers } from './ensemble';
import { forecastCessation, forecastOnset } from './eventForecast';
import { traceTrajectory } from './trajectory';

const CENTRE = { column: 128, row: 128 };

/** Returns a member that is dry until `step`. */
const buildOnsetMember = (step) => [...Array(step).fill(0), 5];

test('the trajectory runs upwind, and its spread grows by 0.75 km and a tenth of each step', () => {
  expect(traceTrajectory(EASTWARD_FIELD, CENTRE, 1)[2]).toEqual({ column: 118, row: 128, spreadCells: 2.5 });
});

test('the spread is half as many cells when a cell is 2 km', () => {
  expect(traceTrajectory(STATIONARY_FIELD, CENTRE, 2)[2].spreadCells).toBe(0.75);
});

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

test('the wet share does not count a member under the caption as dry', () => {
  expect(
    getWetShare(
      [
        [0, 5],
        [0, NO_DATA],
      ],
      5,
    ),
  ).toBe(1);
});

describe('forecastOnset', () => {
  test('the probability is the share of all members, exited ones too, that are wet within the lead', () => {
    expect(forecastOnset([buildOnsetMember(6), buildOnsetMember(7), [0], [0]], 30).probability).toBe(0.25);
  });

  test('neither level 1 nor the caption is an onset', () => {
    expect(forecastOnset([[0, 1, NO_DATA]], 30)).toEqual({ probability: 0, window: null });
  });

  test('the window spans the 10th to the 90th percentile', () => {
    const members = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map(buildOnsetMember);

    expect(forecastOnset(members, 60).window).toEqual({ earliestMin: 10, medianMin: 30, latestMin: 50 });
  });

  test('the window reaches at least 5 minutes each side of the median', () => {
    expect(forecastOnset([buildOnsetMember(4)], 30).window).toEqual({
      earliestMin: 15,
      medianMin: 20,
      latestMin: 25,
    });
  });
});

describe('forecastCessation', () => {
  test.each([
    ['the first of two consecutive dry steps', [5, 0, 5, 1, 0], 15],
    ['found across a caption step', [5, 5, 0, NO_DATA, 0], 10],
  ])('cessation is %s', (_, member, expectedMin) => {
    expect(forecastCessation([member], 30).window.medianMin).toBe(expectedMin);
  });

  test.each([
    ['an exit after one dry step', [5, 0]],
    ['two caption steps', [5, NO_DATA, NO_DATA, 5]],
  ])('%s is no cessation', (_, member) => {
    expect(forecastCessation([member], 30).probability).toBe(0);
  });
});
