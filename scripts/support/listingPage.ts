import { getFrameFileName } from '@/lib/source/frameFileName';
import type { RadarFrame } from '@/lib/source/radarSource';

/** Returns a loop page that lists `frames` in the given order. An empty list gives an outage page. */
export function buildListingPage(frames: RadarFrame[]): string {
  return [
    '<!DOCTYPE html>',
    '<html><head><title>Radar loop</title><script>',
    `nImages = ${frames.length};`,
    'theImageNames = new Array();',
    ...frames.map((frame, index) => `theImageNames[${index}] = "/radar/${getFrameFileName(frame)}";`),
    '</script></head><body></body></html>',
  ].join('\n');
}
