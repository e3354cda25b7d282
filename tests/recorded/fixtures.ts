import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeFrame } from '@/lib/graphics/decodeFrame';
import { getLevelColor, RAIN_LEVELS } from '@/lib/rain/palette';

const CHANNEL_TOLERANCE = 12;

const fixturesDirectory = process.env.RADAR_FIXTURES_DIR;
if (!fixturesDirectory)
  throw new Error('Set RADAR_FIXTURES_DIR to a directory that holds expected.json and frames/');
export const records = JSON.parse(readFileSync(path.join(fixturesDirectory, 'expected.json'), 'utf8'));

/** Returns the level that a drawn pixel shows, or the pixel itself if it matches none. */
export function getDrawnLevel(pixel) {
  if (pixel[3] === 0) return 0;
  const drawnLevel = RAIN_LEVELS.find((level) =>
    getLevelColor(level, false).rgb.every(
      (value, channel) => Math.abs(value - pixel[channel]) <= CHANNEL_TOLERANCE,
    ),
  );
  return drawnLevel ?? pixel;
}

export function readRecordedGrid({ fileName }) {
  return decodeFrame(readFileSync(path.join(fixturesDirectory, 'frames', fileName)));
}
