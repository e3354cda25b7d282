import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';

import { getSquareBounds, isWithinBounds } from './bounds';

const bounds = getSquareBounds(MELBOURNE_RADAR, 256);

test.each([45, 135, 225, 315])('getSquareBounds encloses the corner on bearing %d', (bearingDeg) => {
  expect(isWithinBounds(getDestination(MELBOURNE_RADAR, bearingDeg, 361), bounds)).toBe(true);
});

test('getSquareBounds encloses the middle of the poleward edge, which lies beyond its corners', () => {
  expect(isWithinBounds(getDestination(MELBOURNE_RADAR, 180, 255.5), bounds)).toBe(true);
});

test('getSquareBounds ends at that edge', () => {
  expect(isWithinBounds(getDestination(MELBOURNE_RADAR, 180, 256.5), bounds)).toBe(false);
});
