import { buildAgedFrames, MINUTE_MS, NOW_MS } from '@/tests/support/feeds';

import { advanceCursor, findFrameAt, findStepIndex, getCursorAtStep } from './timeline';

const STEP_TIMES_MS = [100, 200, 300];

test.each([
  ['null selects the newest step', null, 2],
  ['on a step selects that step', 200, 1],
  ['between two steps selects the earlier', 299, 1],
  ['before every step selects the oldest', 50, 0],
])('a cursor that is %s', (_behaviour, cursorMs, expectedIndex) => {
  expect(findStepIndex(STEP_TIMES_MS, cursorMs)).toBe(expectedIndex);
});

test('the cursor of an older step is its time', () => {
  expect(getCursorAtStep(STEP_TIMES_MS, 1)).toBe(200);
});

test('the cursor of the newest step is null, so that it follows a refresh', () => {
  expect(getCursorAtStep(STEP_TIMES_MS, 2)).toBeNull();
});

test('advanceCursor moves to the next step', () => {
  expect(advanceCursor(STEP_TIMES_MS, 100)).toBe(200);
});

test('advanceCursor wraps from the newest step to the oldest', () => {
  expect(advanceCursor(STEP_TIMES_MS, null)).toBe(100);
});

describe('findFrameAt', () => {
  const frames = buildAgedFrames([12, 7, 2]);

  test.each([7, 3])('returns the newest frame at or before %d minutes ago', (ageMinutes) => {
    expect(findFrameAt(frames, NOW_MS - ageMinutes * MINUTE_MS)).toBe(frames[1]);
  });

  test('returns null before the oldest frame', () => {
    expect(findFrameAt(frames, NOW_MS - 13 * MINUTE_MS)).toBeNull();
  });
});
