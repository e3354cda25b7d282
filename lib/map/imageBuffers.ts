/** The image URI of each of a radar's native overlays. Null is an empty one. */
type ImageBuffers = (string | null)[];

export const EMPTY_IMAGE_BUFFERS: ImageBuffers = [null, null];

/**
 * Puts `imageUri` in a buffer other than the one that shows `loadedUri`, and empties any other buffer.
 * Unless `canReuseBuffer`, that buffer is a new one.
 */
export function assignImageBuffers(
  buffers: ImageBuffers,
  imageUri: string | null,
  loadedUri: string | null,
  { canReuseBuffer }: { canReuseBuffer: boolean },
): ImageBuffers {
  const nextBuffers = buffers.map((uri) => (uri === imageUri || uri === loadedUri ? uri : null));
  const freeIndex = canReuseBuffer ? nextBuffers.indexOf(null) : nextBuffers.length;
  if (!nextBuffers.includes(imageUri)) nextBuffers[freeIndex] = imageUri;
  return nextBuffers;
}
