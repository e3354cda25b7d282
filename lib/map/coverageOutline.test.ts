import { getDistanceKm } from '@/lib/geo/sphere';
import { isCovered } from '@/lib/radar/coverage';
import { NEWCASTLE, SYDNEY } from '@/tests/support/feeds';

import { getCoverageOutline } from './coverageOutline';

test('the outline ends 8 km short of the range in the north', () => {
  expect(getDistanceKm(SYDNEY.radar, getCoverageOutline(SYDNEY)[0])).toBeCloseTo(120, 1);
});

test.each([SYDNEY, NEWCASTLE])('every vertex at $rangeKm km lies on the boundary of isCovered', (product) => {
  const { lat, lon } = product.radar;
  const getCoverageAtScale = (scale) =>
    getCoverageOutline(product).map((vertex) =>
      isCovered({ lat: lat + (vertex.lat - lat) * scale, lon: lon + (vertex.lon - lon) * scale }, product),
    );

  expect(getCoverageAtScale(0.998)).not.toContain(false);
  expect(getCoverageAtScale(1.002)).not.toContain(true);
});
