export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;

export const ORIGIN: Point = { x: 0, y: 0 };
export const EMPTY_RECT: Rect = { ...ORIGIN, width: 0, height: 0 };

function createRect(left: number, top: number, right: number, bottom: number): Rect {
  'worklet';
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getBoundingRect(points: Point[]): Rect {
  'worklet';
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return createRect(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
}

export function uniteRects(rects: Rect[]): Rect {
  return getBoundingRect(
    rects.flatMap((rect) => [rect, { x: rect.x + rect.width, y: rect.y + rect.height }]),
  );
}

/** Returns null if the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const rect = createRect(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
  return rect.width > 0 && rect.height > 0 ? rect : null;
}

/** Moves each edge outward to a multiple of `step`. */
export function roundRectOutward({ x, y, width, height }: Rect, step: number): Rect {
  return createRect(
    Math.floor(x / step) * step,
    Math.floor(y / step) * step,
    Math.ceil((x + width) / step) * step,
    Math.ceil((y + height) / step) * step,
  );
}

export function getRectCentre({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCentredRect(centre: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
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
