import type { RadarFrame } from './radarSource';

/** Two frames with equal keys have the same image. */
export function getFrameKey({ isSample, productId, timestamp }: RadarFrame): string {
  return [isSample ? 'sample' : 'live', productId, timestamp].join('/');
}
