import type { RadarFrame } from './radarSource';

const FILE_NAME_PATTERN = /^(IDR\d{3,4})\.T\.(\d{4})(\d{2})(\d{2})(\d{2})(\d{2})\.png$/;

/** Returns the Bureau's file name for `frame`: `{productId}.T.{yyyyMMddHHmm}.png`, in UTC. */
export function getFrameFileName(frame: RadarFrame): string {
  const compactTimestamp = frame.timestamp.replace(/\D/g, '').slice(0, 'yyyyMMddHHmm'.length);
  return `${frame.productId}.T.${compactTimestamp}.png`;
}

/** The inverse of `getFrameFileName`. Returns null for any other name, and for an impossible date. */
export function parseFrameFileName(fileName: string): RadarFrame | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return null;

  const [, productId, year, month, day, hour, minute] = match;
  const timestamp = `${year}-${month}-${day}T${hour}:${minute}:00.000Z`;
  // Date rolls 30 February over into March, so only a round trip detects it.
  if (new Date(timestamp).toJSON() !== timestamp) return null;
  return { productId, timestamp, isSample: false };
}
