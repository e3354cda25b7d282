import type { QueryClient } from '@tanstack/react-query';

import { decodeFrame } from '@/lib/graphics/decodeFrame';
import { getBlockPeaks } from '@/lib/rain/blockPeaks';
import { cacheEchoPatches } from '@/lib/rain/echoPatches';
import type { RainGrid } from '@/lib/rain/rainGrid';

import { waitForNextTask } from './waitForNextTask';

/** Decodes a frame and fills its grid's caches, in two tasks of similar length, so that no render has to. */
export async function prepareRainGrid(pngBytes: Uint8Array, client: QueryClient): Promise<RainGrid> {
  await waitForNextTask(client);
  const grid = decodeFrame(pngBytes);
  getBlockPeaks(grid);
  await waitForNextTask(client);
  cacheEchoPatches(grid);
  return grid;
}
