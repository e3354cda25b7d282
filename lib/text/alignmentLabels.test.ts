import { describeAlignmentSteps, describeHeadingOffset, formatBearing } from './alignmentLabels';

test('a bearing that rounds to 360° reads as 0°', () => {
  expect(formatBearing(359.7)).toBe('0° N');
});

test.each([
  [12.4, 'Heading +12°'],
  [-29.6, 'Heading −30°'],
  [-0.4, null],
])('an offset of %d° is described as %p', (offsetDeg, expectedText) => {
  expect(describeHeadingOffset(offsetDeg)).toBe(expectedText);
});

test('the steps give the direction of the sun', () => {
  expect(describeAlignmentSteps({ bearingDeg: 300, elevationDeg: 35.4 })).toContain('(NW, 35° up)');
});

test('the steps do not mention a sun that has no marker', () => {
  expect(describeAlignmentSteps(null)).not.toContain('sun');
});
