import { getTown } from '@/tests/support/geography';

import { findCoverageSuggestion, isOutsideRadarNetwork } from './coverage';

test.each([
  ['Bendigo', null, 128, 'Use 256 km'],
  ['Port Macquarie', null, 128, 'Use 256 km'],
  ['Bendigo', 'IDR02', 128, 'Use 256 km'],
  ['Sydney', 'IDR04', 128, 'Use nearest radar'],
  ['Bendigo', 'IDR70', 256, 'Use nearest radar'],
  ['Bendigo', 'IDR70', 128, 'Use nearest radar at 256 km'],
  ['Birdsville', null, 128, undefined],
  ['Birdsville', 'IDR70', 256, undefined],
])(
  'the suggestion in %s with override %s at %d km is %s',
  (townName, radarOverrideId, rangePreference, expectedLabel) => {
    expect(findCoverageSuggestion(getTown(townName), { radarOverrideId, rangePreference })?.label).toBe(
      expectedLabel,
    );
  },
);

test('Christmas Island is outside the radar network', () => {
  expect(isOutsideRadarNetwork(getTown('Christmas Island'))).toBe(true);
});

test('Norfolk Island is outside the bounding box, but has its own radar', () => {
  expect(isOutsideRadarNetwork(getTown('Norfolk Island'))).toBe(false);
});
