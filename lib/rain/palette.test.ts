import { getLevelColor } from './palette';

test('levels 1 to 3 have 40 % alpha without normalise', () => {
  expect([1, 3, 4].map((level) => getLevelColor(level, false).alpha)).toEqual([0.4, 0.4, 1]);
});

test('the green channel falls by over 40 with each of levels 1 to 4', () => {
  const greens = [1, 2, 3, 4].map((level) => getLevelColor(level, false).rgb[1]);

  expect(greens.slice(1).map((green, index) => greens[index] - green > 40)).toEqual([true, true, true]);
});

test.each([1, 5])('normalise draws level %d as level 6 at full alpha', (level) => {
  expect(getLevelColor(level, true)).toEqual({ rgb: [0, 150, 144], alpha: 1 });
});

test('normalise leaves levels above 6 unchanged', () => {
  expect(getLevelColor(7, true)).toEqual(getLevelColor(7, false));
});
