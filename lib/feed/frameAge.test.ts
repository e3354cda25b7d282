import { getAgeMin, selectLoopFrames } from './frameAge';

const buildFrames = (...minutes) =>
  minutes.map((minute) => ({ timestamp: new Date(minute * 60_000).toISOString() }));

test('selectLoopFrames keeps the newest frames, oldest first', () => {
  expect(selectLoopFrames(buildFrames(15, 0, 10, 5), 3)).toEqual(buildFrames(5, 10, 15));
});

test('selectLoopFrames drops frames over an hour before the newest', () => {
  expect(selectLoopFrames(buildFrames(39, 40, 100), 6)).toEqual(buildFrames(40, 100));
});

test.each([
  ['the minutes since the timestamp', { minute: 3 }, 7],
  ['0 for a frame dated after now', { minute: 12 }, 0],
  ['0 for a sample frame', { minute: 3, isSample: true }, 0],
])('getAgeMin is %s', (_, { minute, isSample }, expectedMin) => {
  expect(getAgeMin({ ...buildFrames(minute)[0], isSample }, 10 * 60_000)).toBe(expectedMin);
});
