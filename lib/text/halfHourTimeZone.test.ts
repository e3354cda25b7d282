/** @jest-environment ./tests/setup/AdelaideEnvironment.js */
import { getFrameFileName, parseFrameFileName } from '@/lib/source/frameFileName';

import { formatFrameTime } from './format';

const FILE_NAME = 'IDR023.T.202701150300.png';

test('at UTC+10:30 the 03:00 UTC frame shows as 13:30, with its true age', () => {
  const nowMs = Date.parse('2027-01-15T03:12Z');

  expect(formatFrameTime(parseFrameFileName(FILE_NAME), nowMs)).toBe('13:30 · 12 min ago');
});

test('at UTC+10:30 a frame is cached under its UTC file name', () => {
  expect(getFrameFileName(parseFrameFileName(FILE_NAME))).toBe(FILE_NAME);
});
