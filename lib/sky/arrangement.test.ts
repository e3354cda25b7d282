import { getArrangement, getMaxFloatingFontScale } from './arrangement';

test.each([
  [390, 844, 'tall'],
  [1376, 1032, 'tall'],
  [375, 667, 'short'],
  [320, 470, 'short'],
  [844, 390, 'wide'],
])('a viewport of %d × %d is %s', (width, height, expectedArrangement) => {
  expect(getArrangement({ width, height })).toBe(expectedArrangement);
});

test.each([
  [320, 568, 1],
  [375, 667, 1.15],
  [844, 390, 1.3],
])('in a window of %d × %d, floating text scales to at most %d', (width, height, expectedScale) => {
  expect(getMaxFloatingFontScale({ width, height })).toBeCloseTo(expectedScale);
});
