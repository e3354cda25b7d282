import * as fc from 'fast-check';

import { MINUTE_MS } from '@/tests/support/feeds';

import { scheduleRefresh } from './refreshSchedule';

const HOUR_MS = 60 * MINUTE_MS;
const DURATION_MS = 6 * HOUR_MS;
const LATENCY_MS = 1000;
const LISTED_FRAME_COUNT = 7;
/** The app opens at each 10 s of a 5-minute scan. */
const START_TIMES_MS = Array.from({ length: 30 }, (_, index) => index * 10_000);

const scheduleFixedRefresh = (listing) => ({ ...listing, refreshDelayMs: 6 * MINUTE_MS });
const getMean = (values) => values.reduce((sum, value) => sum + value) / values.length;

/** Returns scans from an hour before time 0. `publicationDelaysS` repeats. */
function buildScans({ intervalMinutes = 5, publicationDelaysS = [72], stopMs = DURATION_MS } = {}) {
  const intervalMs = intervalMinutes * MINUTE_MS;
  return Array.from({ length: (stopMs + HOUR_MS) / intervalMs }, (_, index) => {
    const timeMs = index * intervalMs - HOUR_MS;
    const publishedAtMs = timeMs + publicationDelaysS[index % publicationDelaysS.length] * 1000;
    return { timeMs, publishedAtMs, timestamp: new Date(timeMs).toISOString() };
  });
}

/** Returns every listing that a screen receives while it stays open from `startMs`. */
function simulateListings(scans, startMs, schedule = scheduleRefresh) {
  const listings = [];
  for (let timeMs = startMs; timeMs < DURATION_MS; timeMs += LATENCY_MS + listings.at(-1).refreshDelayMs) {
    const frames = scans.filter(({ publishedAtMs }) => publishedAtMs <= timeMs).slice(-LISTED_FRAME_COUNT);
    const listing = { frames, serverTimeMs: timeMs, receivedAtMs: timeMs + LATENCY_MS };
    listings.push(schedule(listing, listings.at(-1) ?? null));
  }
  return listings;
}

/** Returns the time-weighted mean age of the newest frame. The age grows linearly between two listings. */
function getMeanAgeMinutes(listings) {
  const ageIntegral = listings.slice(1).reduce((sum, { receivedAtMs: endMs }, index) => {
    const { receivedAtMs: startMs, frames } = listings[index];
    return sum + ((startMs + endMs) / 2 - frames.at(-1).timeMs) * (endMs - startMs);
  }, 0);
  return ageIntegral / (listings.at(-1).receivedAtMs - listings[0].receivedAtMs) / MINUTE_MS;
}

function getPeakHourlyCount(listings) {
  const timesMs = listings.map(({ serverTimeMs }) => serverTimeMs);
  const countHourlyListings = (startMs) =>
    timesMs.filter((timeMs) => timeMs >= startMs && timeMs <= startMs + HOUR_MS).length;
  return Math.max(...timesMs.map(countHourlyListings));
}

// These rows are the table in docs/feeds.md.
describe.each([
  ['a fixed 6-minute refresh', {}, scheduleFixedRefresh, 6.7, 10],
  ['a radar that publishes after 72 s', {}, scheduleRefresh, 4.0, 13],
  ['a radar that publishes after 150 s', { publicationDelaysS: [150] }, scheduleRefresh, 5.6, 19],
  ['a 10-minute radar', { intervalMinutes: 10 }, scheduleRefresh, 6.5, 13],
])('%s', (_scenario, scanOptions, schedule, expectedAgeMinutes, expectedCount) => {
  const runs = START_TIMES_MS.map((startMs) => simulateListings(buildScans(scanOptions), startMs, schedule));

  test(`gives a mean age of ${expectedAgeMinutes} minutes`, () => {
    expect(getMean(runs.map(getMeanAgeMinutes))).toBeCloseTo(expectedAgeMinutes, 1);
  });

  test(`makes ${expectedCount} listing requests in its busiest hour`, () => {
    expect(Math.max(...runs.map(getPeakHourlyCount))).toBe(expectedCount);
  });
});

test('a stopped radar gets 10 listing requests an hour', () => {
  expect(getPeakHourlyCount(simulateListings(buildScans({ stopMs: -30 * MINUTE_MS }), 0))).toBe(10);
});

test('no interval, publication delay or stop time causes over 20 listing requests in an hour', () => {
  const scanOptions = fc.record({
    intervalMinutes: fc.constantFrom(1, 5, 6, 10),
    publicationDelaysS: fc.array(fc.integer({ min: 0, max: 900 }), { minLength: 1 }),
    stopMs: fc.constantFrom(HOUR_MS, DURATION_MS),
  });

  fc.assert(
    fc.property(scanOptions, fc.constantFrom(...START_TIMES_MS), (options, startMs) => {
      expect(getPeakHourlyCount(simulateListings(buildScans(options), startMs))).toBeLessThanOrEqual(20);
    }),
    { seed: 1, numRuns: 200 },
  );
});
