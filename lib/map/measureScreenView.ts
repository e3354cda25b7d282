import { toRadians } from '@/lib/geo/angles';
import { projectMercator, unprojectMercator } from '@/lib/geo/mercator';
import type { Point, Size } from '@/lib/geo/rect';

import { fromMapCoordinate, type MapCoordinate, type MapRegion, toMapCoordinate } from './mapRegion';
import type { MercatorView } from './mercatorView';

export interface MapProjection {
  /** Resolves with the position in points from the top left corner of the map. */
  pointForCoordinate: (coordinate: MapCoordinate) => Promise<Point>;
}

/**
 * Returns the view of a north-up map of `size`, from the screen positions of two points.
 * `region` only chooses those points: on Android its centre is not the centre of the screen.
 */
export async function measureScreenView(
  map: MapProjection,
  region: MapRegion,
  size: Size,
): Promise<MercatorView> {
  const { x, y } = projectMercator(fromMapCoordinate(region));
  const spanRad = toRadians(region.latitudeDelta);
  const northY = y - spanRad / 2;
  const [northPoint, southPoint] = await Promise.all(
    [northY, northY + spanRad].map((pointY) =>
      map.pointForCoordinate(toMapCoordinate(unprojectMercator({ x, y: pointY }))),
    ),
  );

  const scale = (southPoint.y - northPoint.y) / spanRad;
  if (!(scale > 0)) throw new Error(`pointForCoordinate gave scale=${scale}, which is not positive`);
  const extent = {
    x: x - northPoint.x / scale,
    y: northY - northPoint.y / scale,
    width: size.width / scale,
    height: size.height / scale,
  };
  return { extent, scale };
}
