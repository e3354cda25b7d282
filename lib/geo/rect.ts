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

function createRect(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getBoundingRect(points: Point[]): Rect {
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
