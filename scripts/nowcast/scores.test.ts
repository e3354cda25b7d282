import { buildStormFrames } from '@/tests/support/storms';

import { buildCases, findOutcome } from './cases';
import { isTargetMet, SCORES } from './scores';

function buildCase(probability, category, eventMin, overrides) {
  const times = category === 'likely' ? [10, 15, 20] : null;
  const forecast = {
    probabilities: Array(3).fill(probability),
    categories: Array(3).fill(category),
    timesMin: Array(3).fill(times),
  };
  return { forecast, eventMin, isPointWet: false, horizonMin: 60, ...overrides };
}

const CASES = [
  buildCase(1, 'likely', 20),
  buildCase(1, 'likely', 30),
  buildCase(0.5, 'likely', 35),
  buildCase(0, 'unlikely', 5),
  buildCase(0.5, 'possible', 10),
  ...Array(3).fill(buildCase(0, 'unlikely', Infinity)),
  // Neither counts towards an onset score at 30 minutes.
  buildCase(1, 'likely', Infinity, { horizonMin: 25 }),
  buildCase(1, 'likely', Infinity, { isPointWet: true }),
];

test.each([
  ['Brier skill of onset, 30 min', 1 - 1.5 / 8 / 0.25],
  ['Onsets that were "likely"', 2 / 4],
  ['"Likely" that came true', 2 / 3],
  ['Of those, onsets in the window', 1 / 2],
  ['Mean window, min', 10],
  ['Onsets after "Nothing approaching"', 1 / 4],
])('computes the score named %s', (name, expected) => {
  expect(SCORES.find((score) => score.name === name).compute(CASES)).toBeCloseTo(expected);
});

test('a score without cases misses its target', () => {
  expect(SCORES.filter((score) => isTargetMet(score, score.compute([])))).toEqual([]);
});

test.each([
  ['onset is the first wet frame', [0, 0, 1, 0, 0], { eventMin: 10, horizonMin: 20 }],
  ['cessation is the first of two dry frames', [1, 0, 1, 0, 0], { eventMin: 15, horizonMin: 15 }],
  ['one final dry frame is no cessation', [1, 1, 1, 1, 0], { eventMin: Infinity }],
])('%s', (_, wetFlags, expected) => {
  expect(findOutcome(wetFlags.map(Boolean), [0, 5, 10, 15, 20])).toMatchObject(expected);
});

test('an issue frame is skipped when a gap leaves under 15 minutes to verify it', async () => {
  const frames = buildStormFrames({}, [40, 35, 30, 25, 20, 15, 0]);

  expect(await buildCases({ name: 'gap', rangeKm: 128 }, frames)).toHaveLength(0);
});
