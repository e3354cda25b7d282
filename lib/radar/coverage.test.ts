import { getTown } from '@/tests/support/geography';

import { findCoverageSuggestion, findOutOfRangeDistanceKm, isOutsideRadarNetwork } from './coverage';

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

test.each([
  [128, 'Use Woomera at 256 km', { radarOverrideId: 'IDR27', rangePreference: 256 }],
  [256, 'Use Woomera', { radarOverrideId: 'IDR27' }],
])(
  'at %d km, suggests a more distant radar where the nearest has no coverage',
  (rangePreference, label, changes) => {
    const point = { lat: -32.44, lon: 139.04 };

    expect(findCoverageSuggestion(point, { radarOverrideId: null, rangePreference })).toEqual({
      label,
      changes,
    });
  },
);

test('findOutOfRangeDistanceKm returns the distance to a nearest radar beyond 256 km', () => {
  expect(findOutOfRangeDistanceKm(getTown('Birdsville'))).toBe(569);
});

test('findOutOfRangeDistanceKm returns null under the copyright strip of a radar 252 km away', () => {
  expect(findOutOfRangeDistanceKm({ lat: -21.53, lon: 133.89 })).toBeNull();
});

test('Christmas Island is outside the radar network', () => {
  expect(isOutsideRadarNetwork(getTown('Christmas Island'))).toBe(true);
});

test('Norfolk Island is outside the bounding box, but has its own radar', () => {
  expect(isOutsideRadarNetwork(getTown('Norfolk Island'))).toBe(false);
});
