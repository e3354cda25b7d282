import type { QueryClient } from '@tanstack/react-query';

import { decodeFrame } from '@/lib/graphics/decodeFrame';
import { getBlockPeaks } from '@/lib/rain/blockPeaks';
import { cacheEchoPatches } from '@/lib/rain/echoPatches';
import type { RainGrid } from '@/lib/rain/rainGrid';

import { waitForNextTask } from './waitForNextTask';

export async function decodeInNextTask(pngBytes: Uint8Array, client: QueryClient): Promise<RainGrid> {
  await waitForNextTask(client);
  return decodeFrame(pngBytes);
}

/** Decodes a frame and fills its grid's caches, in two tasks of similar length, so that no render has to. */
export async function prepareRainGrid(pngBytes: Uint8Array, client: QueryClient): Promise<RainGrid> {
  const grid = await decodeInNextTask(pngBytes, client);
  getBlockPeaks(grid);
  await waitForNextTask(client);
  cacheEchoPatches(grid);
  return grid;
}
