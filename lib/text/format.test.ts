import { formatAccuracy, formatAge, formatByteCount } from './format';

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [12, '12 min ago'],
  [179, '179 min ago'],
  [180, '3 h ago'],
  [3 * 24 * 60, '3 days ago'],
])('an age of %d minutes is "%s"', (minuteCount, expectedText) => {
  expect(formatAge(new Date(0).toISOString(), minuteCount * 60_000)).toBe(expectedText);
});

test('formatAccuracy changes to km at 1000 m', () => {
  expect([12.4, 5200].map(formatAccuracy)).toEqual(['12 m', '5.2 km']);
});

test('formatByteCount never rounds a positive size down to 0', () => {
  expect([1, 48_000, 1_250_000].map(formatByteCount)).toEqual(['1 kB', '48 kB', '1.3 MB']);
});
