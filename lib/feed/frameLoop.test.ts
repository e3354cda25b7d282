import { selectLoopFrames } from './frameLoop';

const buildFrames = (...minutes) =>
  minutes.map((minute) => ({ timestamp: new Date(minute * 60_000).toISOString() }));

test('selectLoopFrames keeps the newest frames, oldest first', () => {
  expect(selectLoopFrames(buildFrames(15, 0, 10, 5), 3)).toEqual(buildFrames(5, 10, 15));
});

test('selectLoopFrames drops frames over an hour before the newest', () => {
  expect(selectLoopFrames(buildFrames(39, 40, 100), 6)).toEqual(buildFrames(40, 100));
});
