import type { QueryFunctionContext, UseQueryOptions } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { str as computeCrc32 } from 'crc-32';

import type { FileStore } from '@/lib/dependencies';
import { renderMosaicPng } from '@/lib/graphics/mosaic/renderMosaic';
import { type GroundImage, type GroundSource, type GroundTile, planGroundTiles } from '@/lib/map/groundTiles';
import { getMosaicKey, getSourcesKey } from '@/lib/map/mosaic';
import type { RainAppearance } from '@/lib/map/mosaicRanks';
import { getFrameFileName } from '@/lib/source/frameFileName';

import { QUERY_NAMES } from './queryClient';
import { tryDeleteFile } from './tryDeleteFile';
import { waitForNextTask } from './waitForNextTask';

/** The native maps cache an image by its URI, so the name depends on everything that affects the pixels. */
function getTileFileName(tile: GroundTile, appearance: RainAppearance): string {
  const { frame } = tile.owner;
  const checksum = computeCrc32(getMosaicKey(tile, appearance)) >>> 0;
  return `${frame.isSample ? 'sample' : 'live'}-${checksum}-${getFrameFileName(frame)}`;
}

function writeImage(store: FileStore, fileName: string, pngBytes: Uint8Array): Promise<string> {
  // The rain must show even when the disk is full.
  return store.writeFile(fileName, pngBytes).catch(() => `data:image/png;base64,${fromByteArray(pngBytes)}`);
}

/** Renders each tile that is not on disk in a task of its own. */
async function loadGroundImages(
  store: FileStore,
  sources: GroundSource[],
  appearance: RainAppearance,
  { client, signal }: QueryFunctionContext,
): Promise<GroundImage[]> {
  const images: GroundImage[] = [];
  for (const tile of planGroundTiles(sources)) {
    const fileName = getTileFileName(tile, appearance);
    let uri = store.findFileUri(fileName);
    if (uri === null) {
      await waitForNextTask(client);
      if (signal.aborted) throw new Error(`Rendering was aborted before fileName=${fileName}`);
      uri = await writeImage(store, fileName, renderMosaicPng(tile, appearance));
    }
    images.push({ ...tile.owner, fileName, uri });
  }
  return images;
}

/** One query for all tiles: each excludes what another draws, so tiles of different sets would leave gaps. */
export function getGroundImagesQuery(
  store: FileStore,
  sources: GroundSource[],
  appearance: RainAppearance,
): UseQueryOptions<GroundImage[]> {
  return {
    queryKey: [QUERY_NAMES.mapImage, getSourcesKey(sources, appearance)],
    queryFn: (context) => loadGroundImages(store, sources, appearance, context),
    // A superseded image's file is deleted, so its URI must not stay cached.
    gcTime: 0,
  };
}

export function pruneMapImages(store: FileStore, retainedImages: GroundImage[]): void {
  try {
    for (const fileName of store.listFileNames()) {
      if (!retainedImages.some((image) => image.fileName === fileName)) tryDeleteFile(store, fileName);
    }
  } catch {
    // The system can delete the directory while it is being listed.
  }
}
