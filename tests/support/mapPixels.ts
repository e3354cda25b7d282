/** The textbook form of the Mercator projection, written apart from the app's so that it can check it. */
function getMercatorY(lat) {
  return Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
}

/** Returns the `[red, green, blue, alpha]` that a map shows at a point, for a pngjs image stretched over bounds. */
export function readMapPixel(image, { boundsNE, boundsSW }, { lat, lon }) {
  const x = (lon - boundsSW.lon) / (boundsNE.lon - boundsSW.lon);
  const y =
    (getMercatorY(boundsNE.lat) - getMercatorY(lat)) /
    (getMercatorY(boundsNE.lat) - getMercatorY(boundsSW.lat));
  const offset = (Math.floor(y * image.height) * image.width + Math.floor(x * image.width)) * 4;
  return [...image.data.subarray(offset, offset + 4)];
}
