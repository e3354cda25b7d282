import { GRID_SIZE, NO_DATA } from '@/lib/rain/rainGrid';
import { buildGrid, buildSampler } from '@/tests/support/grids';
import { buildStormFrames } from '@/tests/support/storms';

import { sampleVelocity } from './motionField';
import { computeMotionField, selectTrackedFrames } from './motionTracking';
import { forecastPoint } from './pointForecast';
import { getPrediction } from './prediction';

/** Its level 2 edge is 12.5 km from its centre, so rain reaches the radar after 17.5 minutes. */
const APPROACHING_STORM = { eastKm: -30, eastKmPerHour: 60 };

async function measureVelocityKmPerHour(storm, agesMin) {
  const cellSizeKm = (storm.rangeKm ?? 128) / 128;
  const field = await computeMotionField(buildStormFrames(storm, agesMin));
  const { u, v } = sampleVelocity(field, {
    column: 128 + (storm.eastKm ?? 0) / cellSizeKm,
    row: 128 - (storm.northKm ?? 0) / cellSizeKm,
  });
  return [u * cellSizeKm * 60, -v * cellSizeKm * 60];
}

/** Matches within 5 km/h on each axis. */
const matchVelocity = (eastKmPerHour, northKmPerHour) => [
  expect.closeTo(eastKmPerHour, -1),
  expect.closeTo(northKmPerHour, -1),
];

async function getPredictionAtRadar(storm) {
  const frames = buildStormFrames(storm);
  const sampler = buildSampler(frames.at(-1).grid, { rangeKm: storm.rangeKm });
  return getPrediction(forecastPoint(sampler, await computeMotionField(frames)), 0);
}

describe('selectTrackedFrames', () => {
  test.each([
    ['the newest three of a longer loop', [20, 15, 10, 5, 0], 3],
    ['both of two frames', [5, 0], 2],
    ['frames 15 minutes apart', [30, 15, 0], 3],
    ['only the frames after a longer gap', [21, 5, 0], 2],
  ])('selects %s', (_, agesMin, expectedCount) => {
    const frames = buildStormFrames({}, agesMin);

    expect(selectTrackedFrames(frames).map((frame) => frame.timestamp)).toEqual(
      frames.slice(-expectedCount).map((frame) => frame.timestamp),
    );
  });

  test.each([
    ['no frames', []],
    ['one frame', [0]],
    ['a gap of over 15 minutes before the newest frame', [21, 16, 0]],
  ])('returns null for %s', (_, agesMin) => {
    expect(selectTrackedFrames(buildStormFrames({}, agesMin))).toBeNull();
  });
});

describe('computeMotionField', () => {
  test.each([
    ['5-minute intervals', [10, 5, 0]],
    ['6-minute intervals', [12, 6, 0]],
    ['10-minute intervals', [20, 10, 0]],
    ['uneven intervals', [11, 4, 0]],
    ['a missing frame', [15, 10, 0]],
    ['two frames', [5, 0]],
  ])('recovers the velocity with %s', async (_, agesMin) => {
    const storm = { eastKmPerHour: 40, northKmPerHour: -25 };

    expect(await measureVelocityKmPerHour(storm, agesMin)).toEqual(matchVelocity(40, -25));
  });

  test.each([
    ['on the 256 km product', { rangeKm: 256, radiusKm: 25, eastKmPerHour: -30, northKmPerHour: 50 }],
    ['at 120 km/h', { eastKmPerHour: 120, northKmPerHour: 0 }],
    ['that is stationary', { eastKmPerHour: 0, northKmPerHour: 0 }],
    ['that enters from the west edge', { eastKm: -118, radiusKm: 25, eastKmPerHour: 50, northKmPerHour: 0 }],
    [
      'that enters from under the strip',
      { northKm: 115, radiusKm: 25, eastKmPerHour: 0, northKmPerHour: -50 },
    ],
  ])('recovers the velocity of a storm %s', async (_, storm) => {
    expect(await measureVelocityKmPerHour(storm)).toEqual(
      matchVelocity(storm.eastKmPerHour, storm.northKmPerHour),
    );
  });

  test('ignores level 1', async () => {
    expect(await measureVelocityKmPerHour({ peakLevel: 1, eastKmPerHour: 60 })).toEqual(matchVelocity(0, 0));
  });

  test('does not track the caption as stationary rain', async () => {
    const frames = buildStormFrames({ northKm: -100, eastKmPerHour: 60 });
    frames.forEach(({ grid }) => grid.fill(NO_DATA, 250 * GRID_SIZE + 120, 250 * GRID_SIZE + 136));

    const field = await computeMotionField(frames);

    expect(sampleVelocity(field, { column: 128, row: 228 }).u).toBeCloseTo(1, 1);
  });

  test('gives two distant storms their own velocities', async () => {
    const southboundFrames = buildStormFrames({ eastKm: 80, northKmPerHour: -60 });
    const frames = buildStormFrames({ eastKm: -80, northKmPerHour: 60 }).map((frame, frameIndex) => ({
      ...frame,
      grid: frame.grid.map((level, cellIndex) => level + southboundFrames[frameIndex].grid[cellIndex]),
    }));

    const field = await computeMotionField(frames);

    expect([48, 208].map((column) => sampleVelocity(field, { column, row: 128 }).v)).toEqual([
      expect.closeTo(-1, 1),
      expect.closeTo(1, 1),
    ]);
  });

  test('is zero for dry frames', async () => {
    const frames = buildStormFrames({}).map((frame) => ({ ...frame, grid: buildGrid() }));

    expect(await computeMotionField(frames)).toEqual(Array(64).fill({ u: 0, v: 0 }));
  });

  test('yields before each of three pyramids and six passes', async () => {
    const yieldThread = jest.fn();

    await computeMotionField(buildStormFrames({}), yieldThread);

    expect(yieldThread).toHaveBeenCalledTimes(9);
  });
});

describe.each([128, 256])('the prediction from tracked frames at %i km', (rangeKm) => {
  test('an approaching storm is likely, in a window around its arrival', async () => {
    expect(await getPredictionAtRadar({ ...APPROACHING_STORM, rangeKm })).toMatchObject({
      kind: 'rainLikely',
      timing: { fromMin: 15, toMin: 25 },
    });
  });

  test.each([
    ['recedes', { eastKm: 20, eastKmPerHour: 60 }],
    ['passes by', { ...APPROACHING_STORM, eastKm: -15, northKm: 25 }],
    ['is stationary', { eastKm: -30 }],
  ])('a nearby storm that %s gives no prediction', async (_, storm) => {
    expect(await getPredictionAtRadar({ ...storm, rangeKm })).toBeNull();
  });
});
