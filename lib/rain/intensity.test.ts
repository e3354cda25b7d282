import { getIntensityName } from './intensity';

test.each([
  ['Light', 1, 3],
  ['Moderate', 4, 6],
  ['Heavy', 7, 10],
  ['Very heavy', 11, 15],
])('%s names levels %d to %d', (name, firstLevel, lastLevel) => {
  expect([firstLevel, lastLevel].map(getIntensityName)).toEqual([name, name]);
});
