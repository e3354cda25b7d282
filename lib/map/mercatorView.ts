import type { Bounds } from '@/lib/geo/bounds';
import { unprojectMercator } from '@/lib/geo/mercator';
import type { Point, Rect } from '@/lib/geo/rect';

/** The part of the world that an image or the screen shows. */
export interface MercatorView {
  /** In the coordinates of `projectMercator`. */
  extent: Rect;
  /** Image pixels or screen points for each radian. */
  scale: number;
}

export function toViewPoint({ extent, scale }: MercatorView, { x, y }: Point): Point {
  return { x: (x - extent.x) * scale, y: (y - extent.y) * scale };
}

export function toViewRect(view: MercatorView, extent: Rect): Rect {
  return {
    ...toViewPoint(view, extent),
    width: extent.width * view.scale,
    height: extent.height * view.scale,
  };
}

export function getExtentBounds({ x, y, width, height }: Rect): Bounds {
  return {
    boundsNE: unprojectMercator({ x: x + width, y }),
    boundsSW: unprojectMercator({ x, y: y + height }),
  };
}
