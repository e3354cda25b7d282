/** The image URI of each of a radar's two native overlays. Null is an empty one. */
export type ImageBuffers = (string | null)[];

export const EMPTY_IMAGE_BUFFERS: ImageBuffers = [null, null];

/** Puts `imageUri` in a buffer other than the one that shows `loadedUri`, and empties any other buffer. */
export function assignImageBuffers(
  buffers: ImageBuffers,
  imageUri: string | null,
  loadedUri: string | null,
): ImageBuffers {
  const nextBuffers = buffers.map((uri) => (uri === imageUri || uri === loadedUri ? uri : null));
  if (!nextBuffers.includes(imageUri)) nextBuffers[nextBuffers.indexOf(null)] = imageUri;
  return nextBuffers;
}
