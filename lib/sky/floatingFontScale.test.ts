import { getMaxFloatingFontScale } from './floatingFontScale';

test.each([
  [320, 568, 1],
  [375, 667, 1.15],
  [844, 390, 1.3],
])('in a window of %d × %d, floating text scales to at most %d', (width, height, expectedScale) => {
  expect(getMaxFloatingFontScale({ width, height })).toBeCloseTo(expectedScale);
});
