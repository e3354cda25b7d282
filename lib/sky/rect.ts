/** In layout units from the top left of the viewport. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export const ORIGIN: Point = { x: 0, y: 0 };
export const EMPTY_RECT: Rect = { ...ORIGIN, width: 0, height: 0 };

export function getRectCentre({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCentredRect(centre: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function createBoundingRect(first: Point, second: Point): Rect {
  'worklet';
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  'worklet';
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function overlapsAnyRect(rect: Rect, others: readonly Rect[]): boolean {
  'worklet';
  return others.some(
    (other) =>
      rect.x < other.x + other.width &&
      other.x < rect.x + rect.width &&
      rect.y < other.y + other.height &&
      other.y < rect.y + rect.height,
  );
}
