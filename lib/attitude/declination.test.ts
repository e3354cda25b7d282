import locations from '@/tests/data/declination.json';

import { getDeclinationDeg } from './declination';

test.each(locations)('the declination at $name is $declinationDeg°', ({ lat, lon, date, declinationDeg }) => {
  expect(getDeclinationDeg({ lat, lon }, new Date(date))).toBeCloseTo(declinationDeg, 1);
});

test('the declination is extrapolated after the model expires', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const [sydney] = locations;

  const declinationDeg = getDeclinationDeg(sydney, new Date('2033-01-01'));
  warnSpy.mockRestore();

  expect(declinationDeg).toBeCloseTo(sydney.declinationDeg, 0);
});
