import { getArrangement } from './arrangement';

test.each([
  [390, 844, 'tall'],
  [1376, 1032, 'tall'],
  [375, 667, 'short'],
  [320, 470, 'short'],
  [844, 390, 'wide'],
])('a viewport of %d × %d is %s', (width, height, expectedArrangement) => {
  expect(getArrangement({ width, height })).toBe(expectedArrangement);
});
