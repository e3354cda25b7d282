import { readFileSync } from 'node:fs';
import path from 'node:path';

import { selectActiveRadar } from '@/lib/feed/radarSelection';
import { RADARS } from '@/lib/radar/catalogue';
import { parseFrameFileName } from '@/lib/source/frameFileName';
import { readSequences } from '@/scripts/nowcast/sequences';

import { MINUTE_MS } from '../support/app';

export const REPLAY_DURATION_MIN = 120;

/** The replay starts this long after the first frame, so that there is a loop to track. */
const LEAD_IN_MIN = 22;

const directory = process.env.RADAR_SEQUENCES_DIR;
if (!directory)
  throw new Error('Set RADAR_SEQUENCES_DIR to a directory that holds sequences.tsv and frames/');

export const readRecordedPng = (fileName) => readFileSync(path.join(directory, 'frames', fileName));

const sequences = readSequences(directory).map(({ fileNames }) => {
  const frames = fileNames.map(parseFrameFileName);
  return {
    frames,
    radar: RADARS.find((radar) => radar.productIds[128] === frames[0].productId),
    startMs: Date.parse(frames[0].timestamp) + LEAD_IN_MIN * MINUTE_MS,
    endMs: Date.parse(frames.at(-1).timestamp),
    byteCount: readRecordedPng(fileNames.at(-1)).length,
  };
});

export const RECORDED_FRAMES = sequences
  .flatMap(({ frames }) => frames)
  .sort((first, second) => first.timestamp.localeCompare(second.timestamp));

/** Driest first, because a PNG grows with its rain. */
const longSequences = sequences
  .filter(({ radar, startMs, endMs }) => radar && endMs - startMs >= REPLAY_DURATION_MIN * MINUTE_MS)
  .sort((first, second) => first.byteCount - second.byteCount);

/** Returns `{ startMs, radar, vantage }` for the driest sequence. */
export function selectDryScenario() {
  const [{ startMs, radar }] = longSequences;
  return { startMs, radar, vantage: { lat: radar.lat - 0.1, lon: radar.lon + 0.1 } };
}

/** Returns `{ startMs, radar, vantage }` for the wettest sequence with a second recorded radar in range. */
export function selectFailoverScenario() {
  const scenarios = longSequences.flatMap(({ startMs, radar }) =>
    longSequences
      .filter((other) => other.radar !== radar && other.startMs === startMs)
      .map(({ radar: fallbackRadar }) => ({
        startMs,
        radar,
        fallbackRadar,
        vantage: {
          lat: 0.85 * radar.lat + 0.15 * fallbackRadar.lat,
          lon: 0.85 * radar.lon + 0.15 * fallbackRadar.lon,
        },
      })),
  );
  const scenario = scenarios.findLast(({ radar, fallbackRadar, vantage }) => {
    const { candidates } = selectActiveRadar(vantage, { radarOverrideId: null, rangePreference: 128 }, null);
    return (
      candidates[0].radar === radar &&
      candidates.some(({ productId }) => productId === fallbackRadar.productIds[128])
    );
  });
  if (!scenario)
    throw new Error(`No two overlapping radars have ${REPLAY_DURATION_MIN} recorded minutes in common`);
  return scenario;
}
