import { toRadians } from './angles';
import type { Bounds } from './bounds';
import type { LatLon } from './sphere';

export function getMercatorY(lat: number): number {
  return Math.asinh(Math.tan(toRadians(lat)));
}

/** Returns where `point` lies in a Web Mercator image of `bounds`: 0 to 1 from the top left corner. */
export function projectMercator(point: LatLon, { boundsNE, boundsSW }: Bounds): { x: number; y: number } {
  const northY = getMercatorY(boundsNE.lat);
  return {
    x: (point.lon - boundsSW.lon) / (boundsNE.lon - boundsSW.lon),
    y: (northY - getMercatorY(point.lat)) / (northY - getMercatorY(boundsSW.lat)),
  };
}
