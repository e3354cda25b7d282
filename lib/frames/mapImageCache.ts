import type { UseQueryOptions } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import type { FileStore } from '@/lib/dependencies';
import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { type RainAppearance, renderMapImage } from '@/lib/graphics/mapImage';
import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarFrame } from '@/lib/source/radarSource';

import { QUERY_NAMES } from './queryClient';
import { tryDeleteFile } from './tryDeleteFile';

/** The native maps cache an image by its URI, so the name holds everything that affects the pixels. */
export function getMapImageFileName(frame: RadarFrame, { normalise, opacityPct }: RainAppearance): string {
  const origin = frame.isSample ? 'sample' : 'live';
  return `${origin}-${normalise ? 'normalised' : 'plain'}-${opacityPct}-${getFrameFileName(frame)}`;
}

async function loadMapImageUri(
  store: FileStore,
  frame: DecodedFrame,
  appearance: RainAppearance,
): Promise<string> {
  const fileName = getMapImageFileName(frame, appearance);
  const cachedUri = store.findFileUri(fileName);
  if (cachedUri !== null) return cachedUri;

  const pngBytes = renderMapImage(frame.grid, frame.product, appearance);
  // The rain must show even when the disk is full.
  return store.writeFile(fileName, pngBytes).catch(() => `data:image/png;base64,${fromByteArray(pngBytes)}`);
}

export function getMapImageQuery(
  store: FileStore,
  frame: DecodedFrame,
  appearance: RainAppearance,
): UseQueryOptions<string> {
  return {
    queryKey: [QUERY_NAMES.mapImage, getMapImageFileName(frame, appearance)],
    queryFn: () => loadMapImageUri(store, frame, appearance),
    // A superseded image's file is deleted, so its URI must not stay cached.
    gcTime: 0,
  };
}

export function pruneMapImages(store: FileStore, retainedFileNames: string[]): void {
  try {
    for (const fileName of store.listFileNames()) {
      if (!retainedFileNames.includes(fileName)) tryDeleteFile(store, fileName);
    }
  } catch {
    // The system can delete the directory while it is being listed.
  }
}
