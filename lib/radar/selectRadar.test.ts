import { getDistanceKm } from '@/lib/geo/sphere';
import towns from '@/tests/data/nearest-radar.json';
import { getDestination } from '@/tests/support/geography';

import { RADARS } from './catalogue';
import { getSelectionPoint, selectProduct, selectRadar } from './selectRadar';

const AUTOMATIC = { radarOverrideId: null, rangePreference: 128 };
const POINT = { lat: -30, lon: 140 };

function buildRadar(id, distanceKm, ranges) {
  const productIds = Object.fromEntries(ranges.map((rangeKm) => [rangeKm, `${id}-${rangeKm}`]));
  return { id, ranges, productIds, ...getDestination(POINT, 0, distanceKm) };
}

describe('selectRadar', () => {
  test.each(towns)('selects $nearestRadarId for $name', (town) => {
    const radar = selectRadar(RADARS, town, AUTOMATIC);

    expect([radar.id, getDistanceKm(town, radar)]).toEqual([
      town.nearestRadarId,
      expect.closeTo(town.distanceKm),
    ]);
  });

  test('prefers the override to a nearer radar', () => {
    const radars = [buildRadar('near', 10, [128]), buildRadar('far', 900, [64])];

    expect(selectRadar(radars, POINT, { ...AUTOMATIC, radarOverrideId: 'far' }).id).toBe('far');
  });

  test('skips a nearer radar that lacks the preferred range', () => {
    expect(
      selectRadar([buildRadar('near', 10, [256]), buildRadar('far', 50, [128])], POINT, AUTOMATIC).id,
    ).toBe('far');
  });

  test('selects the nearest radar when none has the preferred range', () => {
    expect(
      selectRadar([buildRadar('far', 50, [64]), buildRadar('near', 10, [512])], POINT, AUTOMATIC).id,
    ).toBe('near');
  });

  test('selects nothing without a point or an override', () => {
    expect(selectRadar(RADARS, null, AUTOMATIC)).toBeNull();
  });
});

test('selectProduct falls back to the closest range', () => {
  expect(selectProduct(buildRadar('radar', 0, [64, 128, 512]), 256)).toMatchObject({
    productId: 'radar-128',
    rangeKm: 128,
  });
});

describe('getSelectionPoint', () => {
  test('keeps the previous point within 5 km', () => {
    expect(getSelectionPoint(POINT, getDestination(POINT, 70, 4.99))).toBe(POINT);
  });

  test('moves to the vantage point beyond 5 km', () => {
    const vantage = getDestination(POINT, 70, 5.01);

    expect(getSelectionPoint(POINT, vantage)).toBe(vantage);
  });
});
