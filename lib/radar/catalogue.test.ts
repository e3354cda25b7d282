import { RADARS } from './catalogue';

test('the catalogue has 64 distinct radars', () => {
  expect(new Set(RADARS.map((radar) => radar.id)).size).toBe(64);
});

test('each product id is the radar id plus the digit of its range', () => {
  const digitByRange = { 512: 1, 256: 2, 128: 3, 64: 4 };

  for (const { id, ranges, productIds } of RADARS) {
    expect(productIds).toEqual(
      Object.fromEntries(ranges.map((rangeKm) => [rangeKm, id + digitByRange[rangeKm]])),
    );
  }
});
