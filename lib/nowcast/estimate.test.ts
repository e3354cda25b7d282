import { findCoverageEndKm, findRainDistanceKm } from '@/lib/rain/rainDistance';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildOutlook } from '@/tests/support/outlooks';
import { buildBand } from '@/tests/support/storms';

import { shiftSampler } from './estimate';
import { createUniformField } from './motionField';

test.each([
  [0, 30.5],
  [10, 20.5],
  [17, 13.5],
])('after %i minutes at 1 km a minute, rain from 30.5 km west is %d km away', (leadMin, expectedKm) => {
  const { forecast } = buildOutlook([buildBand(5, -40, -30)]);

  expect(findRainDistanceKm(shiftSampler(forecast, leadMin), 270)).toBe(expectedKm);
});

test('southward motion brings rain from the north closer', () => {
  const rain = { level: 5, east: [-5, 5], north: [30, 40] };
  const { forecast } = buildOutlook([rain], { motion: createUniformField({ u: 0, v: 1 }) });

  expect(findRainDistanceKm(shiftSampler(forecast, 10), 0)).toBe(20);
});

test('the edge of coverage moves with the rain', () => {
  const { forecast } = buildOutlook([], { vantage: getDestination(MELBOURNE_RADAR, 270, 88.2) });

  expect(findCoverageEndKm(shiftSampler(forecast, 30), 270)).toBe(10);
});
