import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import type { FileStore } from '@/lib/dependencies';
import { getFrameFileName, parseFrameFileName } from '@/lib/source/frameFileName';
import { getFrameKey } from '@/lib/source/frameKey';
import type { RadarFrame } from '@/lib/source/radarSource';

import { QUERY_NAMES } from './queryClient';
import { tryDeleteFile } from './tryDeleteFile';

const QUERY_KEY = [QUERY_NAMES.cachedFrames];

/** Also deletes every file that is not a frame, such as the temporary file of an interrupted write. */
function listCachedFrames(frameStore: FileStore): RadarFrame[] {
  const frames: RadarFrame[] = [];
  for (const fileName of frameStore.listFileNames()) {
    const frame = parseFrameFileName(fileName);
    if (frame) frames.push(frame);
    else tryDeleteFile(frameStore, fileName);
  }
  return frames;
}

/** One query for all products, so that a refresh of ten overlays reads the directory once. */
export function getCachedFramesQuery(frameStore: FileStore): UseQueryOptions<RadarFrame[]> {
  return { queryKey: QUERY_KEY, queryFn: () => listCachedFrames(frameStore) };
}

function omitFrames(frames: RadarFrame[], omittedFrames: RadarFrame[]): RadarFrame[] {
  const omittedKeys = omittedFrames.map(getFrameKey);
  return frames.filter((frame) => !omittedKeys.includes(getFrameKey(frame)));
}

/** Records a download, so that the frame stays in its feed when a later listing omits it. */
export function addCachedFrame(queryClient: QueryClient, frame: RadarFrame): void {
  queryClient.setQueryData<RadarFrame[]>(QUERY_KEY, (frames = []) => [...omitFrames(frames, [frame]), frame]);
}

export function deleteCachedFrames(
  queryClient: QueryClient,
  frameStore: FileStore,
  frames: RadarFrame[],
): void {
  if (frames.length === 0) return;
  for (const frame of frames) tryDeleteFile(frameStore, getFrameFileName(frame));
  queryClient.setQueryData<RadarFrame[]>(QUERY_KEY, (cachedFrames = []) => omitFrames(cachedFrames, frames));
}
