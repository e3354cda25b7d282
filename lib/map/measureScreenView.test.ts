import { projectMercator } from '@/lib/geo/mercator';
import { SYDNEY } from '@/tests/support/feeds';
import {
  buildRegion,
  getNativePoint,
  MAP_SIZE,
  measureRegion,
  projectToScreen,
} from '@/tests/support/mapProjection';

import { measureScreenView } from './measureScreenView';
import { toViewPoint } from './mercatorView';

const REGION = buildRegion(SYDNEY.radar, 9);

/** Returns the distance in points between where `view` and the map put a position near the bottom right corner. */
function getAlignmentError(view, region) {
  const position = {
    lat: region.latitude - 0.7 * region.latitudeDelta,
    lon: region.longitude + region.longitudeDelta / 2,
  };
  const actual = toViewPoint(view, projectMercator(position));
  const expected = projectToScreen(region, position);
  return Math.hypot(actual.x - expected.x, actual.y - expected.y);
}

test.each([0.05, 3, 45])('the view of a map %d° wide is aligned within 1 pt', async (spanDeg) => {
  const region = buildRegion(SYDNEY.radar, spanDeg);

  expect(getAlignmentError(await measureRegion(region), region)).toBeLessThan(1);
});

test('the view does not depend on the reported region being exact', async () => {
  const map = { pointForCoordinate: (coordinate) => getNativePoint(REGION, coordinate) };

  const view = await measureScreenView(map, { ...REGION, latitude: -33, latitudeDelta: 14 }, MAP_SIZE);

  expect(getAlignmentError(view, REGION)).toBeLessThan(1);
});

test('a map centred east of the antimeridian has Norfolk Island on its left', async () => {
  const view = await measureRegion(buildRegion({ lat: -29, lon: -178 }, 39));

  expect(toViewPoint(view, projectMercator({ lat: -29, lon: 168 })).x).toBeCloseTo(55, 0);
});

test('a map that has no layout is rejected', async () => {
  const map = { pointForCoordinate: async () => ({ x: 0, y: 0 }) };

  await expect(measureScreenView(map, REGION, MAP_SIZE)).rejects.toThrow('scale=0');
});
