import { PNG } from 'pngjs';

/** The textbook form of the Mercator projection, written apart from the app's so that it can check it. */
export function getMercatorY(lat) {
  return Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
}

export function decodePng(pngBytes) {
  return PNG.sync.read(Buffer.from(pngBytes));
}

/** Returns `[red, green, blue, alpha]` at the fractions `x` and `y` of a pngjs image. Outside it is transparent. */
export function readImagePixel(image, x, y) {
  if (x < 0 || x >= 1 || y < 0 || y >= 1) return [0, 0, 0, 0];
  const offset = (Math.floor(y * image.height) * image.width + Math.floor(x * image.width)) * 4;
  return [...image.data.subarray(offset, offset + 4)];
}

/** Returns the pixel that a map shows at a point, for a pngjs image stretched over bounds. */
export function readMapPixel(image, { boundsNE, boundsSW }, { lat, lon }) {
  const x = (lon - boundsSW.lon) / (boundsNE.lon - boundsSW.lon);
  const y =
    (getMercatorY(boundsNE.lat) - getMercatorY(lat)) /
    (getMercatorY(boundsNE.lat) - getMercatorY(boundsSW.lat));
  return readImagePixel(image, x, y);
}

/** Returns the pixel of each of `overlays`, as `{ image, bounds }`, that draws at `point`. */
export function readDrawnPixels(overlays, point) {
  return overlays
    .map(({ image, bounds }) => readMapPixel(image, bounds, point))
    .filter((pixel) => pixel[3] > 0);
}
