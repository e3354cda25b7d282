import type { AppDependencies, FileStore } from '@/lib/dependencies';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarFrame } from '@/lib/source/radarSource';

import { tryDeleteFile } from './tryDeleteFile';

export type FrameDependencies = Pick<AppDependencies, 'radarSource' | 'frameStore'>;

type DecodePng = (pngBytes: Uint8Array) => Promise<RainGrid>;

/** Returns null if the file is missing or invalid, and deletes an invalid file. */
async function readCachedGrid(
  frameStore: FileStore,
  fileName: string,
  decodePng: DecodePng,
): Promise<RainGrid | null> {
  if (frameStore.findFileUri(fileName) === null) return null;
  try {
    return await decodePng(await frameStore.readFile(fileName));
  } catch {
    tryDeleteFile(frameStore, fileName);
    return null;
  }
}

/** Reads `frame` from the cache, or downloads it. A download is cached only after it has decoded. */
export async function loadRainGrid(
  { radarSource, frameStore }: FrameDependencies,
  frame: RadarFrame,
  signal: AbortSignal,
  decodePng: DecodePng,
): Promise<RainGrid> {
  const fileName = getFrameFileName(frame);
  const cachedGrid = await readCachedGrid(frameStore, fileName, decodePng);
  if (cachedGrid) return cachedGrid;

  const pngBytes = await radarSource.fetchFrame(frame, signal);
  const grid = await decodePng(pngBytes);
  // The rain must show even when the disk is full; the frame is then not cached.
  frameStore.writeFile(fileName, pngBytes).catch(() => undefined);
  return grid;
}
