import { getAgeMin } from './frameAge';

test.each([
  ['the minutes since the timestamp', { minute: 3 }, 7],
  ['0 for a frame dated after now', { minute: 12 }, 0],
  ['0 for a sample frame', { minute: 3, isSample: true }, 0],
])('getAgeMin is %s', (_, { minute, isSample }, expectedMin) => {
  expect(getAgeMin({ timestamp: new Date(minute * 60_000).toISOString(), isSample }, 10 * 60_000)).toBe(
    expectedMin,
  );
});
