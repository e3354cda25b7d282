import { measureScreenView } from '@/lib/map/measureScreenView';

import { getMercatorY } from './mapPixels';

export const MAP_SIZE = { width: 390, height: 844 };

const PIXELS_PER_POINT = 3;

/** Returns where a map of `size` shows a position, in points, if `region.longitudeDelta` spans its width. */
export function projectToScreen(region, { lat, lon }, size = MAP_SIZE) {
  const pointsPerDeg = size.width / region.longitudeDelta;
  return {
    x: size.width / 2 + (lon - region.longitude) * pointsPerDeg,
    y: size.height / 2 - ((getMercatorY(lat) - getMercatorY(region.latitude)) * pointsPerDeg * 180) / Math.PI,
  };
}

/** Like Android's `pointForCoordinate`, it resolves with whole physical pixels, converted to points. */
export async function getNativePoint(region, { latitude, longitude }, size) {
  const { x, y } = projectToScreen(region, { lat: latitude, lon: longitude }, size);
  const roundToPixel = (value) => Math.round(value * PIXELS_PER_POINT) / PIXELS_PER_POINT;
  return { x: roundToPixel(x), y: roundToPixel(y) };
}

export function buildRegion({ lat, lon }, spanDeg) {
  return { latitude: lat, longitude: lon, latitudeDelta: spanDeg, longitudeDelta: spanDeg };
}

export function measureRegion(region, size = MAP_SIZE) {
  return measureScreenView(
    { pointForCoordinate: (coordinate) => getNativePoint(region, coordinate, size) },
    region,
    size,
  );
}
