import { parseFrameFileName } from './frameFileName';
import type { RadarFrame } from './radarSource';

/** Matches the file name alone, because the markup and the URL prefix around it can change. */
const FRAME_NAME_PATTERN = /(IDR\d+\.T\.\d+)\.png/gi;

/** A script variable that a loop page declares even when it lists no frame. */
const LOOP_PAGE_PATTERN = /\bnImages\b/i;

/**
 * Returns the frames of `productId` that a loop page names, oldest first; none during a radar outage.
 * Throws if `html` is another kind of page, such as a Wi-Fi login page.
 */
export function parseFrameListing(html: string, productId: string): RadarFrame[] {
  const fileNames = Array.from(html.matchAll(FRAME_NAME_PATTERN), ([, stem]) => `${stem.toUpperCase()}.png`);
  const frames = [...new Set(fileNames)]
    .sort()
    .map(parseFrameFileName)
    .filter((frame): frame is RadarFrame => frame?.productId === productId);

  if (frames.length === 0 && !LOOP_PAGE_PATTERN.test(html)) {
    throw new Error(`The listing of ${productId} is not a radar loop page`);
  }
  return frames;
}
