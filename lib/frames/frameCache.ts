import type { QueryClient, QueryFunctionContext } from '@tanstack/react-query';

import type { AppDependencies, FileStore } from '@/lib/dependencies';
import type { RainGrid } from '@/lib/rain/rainGrid';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarFrame } from '@/lib/source/radarSource';

import { prepareRainGrid } from './prepareRainGrid';
import { tryDeleteFile } from './tryDeleteFile';

export type FrameDependencies = Pick<AppDependencies, 'radarSource' | 'frameStore'>;

/** Returns null if the file is missing or invalid, and deletes an invalid file. */
async function readCachedGrid(
  frameStore: FileStore,
  fileName: string,
  client: QueryClient,
): Promise<RainGrid | null> {
  if (frameStore.findFileUri(fileName) === null) return null;
  try {
    return await prepareRainGrid(await frameStore.readFile(fileName), client);
  } catch {
    tryDeleteFile(frameStore, fileName);
    return null;
  }
}

/** Reads `frame` from the cache, or downloads it. A download is cached only after it has decoded. */
export async function loadRainGrid(
  { radarSource, frameStore }: FrameDependencies,
  frame: RadarFrame,
  { client, signal }: QueryFunctionContext,
): Promise<RainGrid> {
  const fileName = getFrameFileName(frame);
  const cachedGrid = await readCachedGrid(frameStore, fileName, client);
  if (cachedGrid) return cachedGrid;

  const pngBytes = await radarSource.fetchFrame(frame, signal);
  const grid = await prepareRainGrid(pngBytes, client);
  // The rain must show even when the disk is full; the frame is then not cached.
  frameStore.writeFile(fileName, pngBytes).catch(() => undefined);
  return grid;
}
