import { getBandBars } from './compassBand';

function getBar(level, distanceKm) {
  const rain = { level, distanceKm };
  return getBandBars({ nearest: rain, dominant: rain }, false)[0];
}

test('a dry sector has no bar', () => {
  expect(getBandBars(null, false)).toEqual([]);
});

test('further rain has a lower bar', () => {
  expect([5, 35, 150].map((distanceKm) => getBar(8, distanceKm).top)).toEqual([1, 0.6, 0.3]);
});

test('further rain has a fainter bar', () => {
  expect(getBar(8, 150).color.alpha).toBeLessThan(getBar(8, 5).color.alpha);
});

test.each([13, 14, 15])('level %d is bright red', (level) => {
  expect(getBar(level, 5).color).toEqual({ rgb: [255, 0, 0], alpha: 1 });
});

test('light rain nearby is stacked above a distant storm', () => {
  const sector = { nearest: { level: 2, distanceKm: 5 }, dominant: { level: 8, distanceKm: 80 } };

  expect(getBandBars(sector, false)).toMatchObject([
    { bottom: 0, top: 0.3, color: { rgb: [255, 255, 0] } },
    { bottom: 0.3, top: 1, color: { rgb: [45, 105, 255] } },
  ]);
});
