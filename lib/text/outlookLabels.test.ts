import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildOutlook } from '@/tests/support/outlooks';
import { buildBand } from '@/tests/support/storms';

import { describeOutlookAloud, describeStatement } from './outlookLabels';

/** 21:00 in the tests' time zone. */
const TIMESTAMP = '2026-10-19T10:00:00.000Z';

test('a report from a frame that is not current carries its time', () => {
  expect(describeStatement({ kind: 'overhead', level: 5 }, TIMESTAMP)).toBe(
    'Moderate rain here · as of 21:00',
  );
});

test('a prediction carries no frame time, because it counts from now', () => {
  expect(describeStatement({ kind: 'continuing' }, TIMESTAMP)).toBe('Rain likely to continue');
});

test('the spoken outlook is one sentence with its abbreviations written out', () => {
  expect(describeOutlookAloud(buildOutlook([buildBand(5, -60, -17)]), null)).toBe(
    'Rain likely in 15 to 25 minutes; moderate, from the west; chance of rain up to 100% in the next hour.',
  );
});

test.each([
  [100, 'unknown after 20 minutes.'],
  [126, 'chance of rain unknown.'],
])('%i km upwind of the radar, the spoken outlook says "%s"', (distanceKm, expected) => {
  const vantage = getDestination(MELBOURNE_RADAR, 270, distanceKm);

  expect(describeOutlookAloud(buildOutlook([buildBand(5, 0, 10)], { vantage }), null)).toContain(expected);
});
