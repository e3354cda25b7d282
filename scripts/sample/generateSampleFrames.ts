import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromByteArray } from 'base64-js';
import { addMinutes } from 'date-fns';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createNoise3D } from 'simplex-noise';

import { toRadians } from '@/lib/geo/angles';
import { MAX_LEVEL } from '@/lib/rain/palette';
import { GRID_SIZE, type RainGrid } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

const OUTPUT_PATH = path.join(__dirname, '../../lib/source/sampleFrames.json');

/** Not every seed puts rain on every bearing: run sampleRadarSource.test.ts after a change. */
const SEED = 6;

const FRAME_COUNT = 6;
const FRAME_INTERVAL_MINUTES = 5;
const FIRST_TIMESTAMP = '2026-11-14T05:35:00.000Z';

/** The band approaches from the west-south-west, and ends 5 km short of the radar: rain is "likely" there. */
const MOTION_BEARING_RAD = toRadians(65);
const SPEED_KM_PER_MINUTE = 0.5;
const INITIAL_EDGE_DISTANCE_KM = 18;

/** A position in coordinates that move with the band, and a time. */
interface BandPoint {
  /** The distance ahead of the leading edge; negative inside the band. */
  aheadKm: number;
  /** The distance along the leading edge, to the right of the motion. */
  alongKm: number;
  elapsedMinutes: number;
}

interface RainCore {
  aheadKm: number;
  alongKm: number;
  radiusKm: number;
  peakLevel: number;
}

/** Only rain within about 25 km fills much of the sky, so the cores have fixed positions. */
const RAIN_CORES: RainCore[] = [
  { aheadKm: -6, alongKm: -1, radiusKm: 5, peakLevel: 13 },
  { aheadKm: -8.5, alongKm: 6, radiusKm: 7, peakLevel: 11.5 },
  { aheadKm: -20, alongKm: -48, radiusKm: 10, peakLevel: 13.5 },
  { aheadKm: -22, alongKm: 62, radiusKm: 9, peakLevel: 12 },
  { aheadKm: 13, alongKm: -15, radiusKm: 5, peakLevel: 9.5 },
  { aheadKm: 34, alongKm: 3, radiusKm: 7, peakLevel: 5 },
  { aheadKm: 12, alongKm: 17, radiusKm: 5, peakLevel: 7.5 },
];

const NOISE_OCTAVE_COUNT = 4;
const NOISE_OCTAVE_GAIN = 0.55;

/** The time over which the coarsest octave changes completely. */
const NOISE_PERIOD_MINUTES = 120;

/** Echoes are this many times longer in the direction of motion than across it. */
const ECHO_ELONGATION = 1.5;

const randomGenerator = xoroshiro128plus(SEED);
const sampleEdgeNoise = createNoiseSampler(34);
const sampleConvectionNoise = createNoiseSampler(22);
const sampleStratiformNoise = createNoiseSampler(40);
const sampleShowerNoise = createNoiseSampler(19);
const sampleShowerClusterNoise = createNoiseSampler(70);
const sampleAheadOffsetNoise = createNoiseSampler(13);
const sampleAlongOffsetNoise = createNoiseSampler(13);
const sampleSpeckleNoise = createNoiseSampler(3);

/** Returns a sampler of fractal noise, mostly from -1 to 1, with features up to `featureSizeKm` across. */
function createNoiseSampler(featureSizeKm: number): (point: BandPoint) => number {
  const sampleSimplex = createNoise3D(() => uniformFloat64(randomGenerator));
  return ({ aheadKm, alongKm, elapsedMinutes }) => {
    const x = aheadKm / (featureSizeKm * ECHO_ELONGATION);
    const y = alongKm / featureSizeKm;
    const z = elapsedMinutes / NOISE_PERIOD_MINUTES;
    let sum = 0;
    for (let octave = 0; octave < NOISE_OCTAVE_COUNT; octave++) {
      const frequency = 2 ** octave;
      sum += NOISE_OCTAVE_GAIN ** octave * sampleSimplex(x * frequency, y * frequency, z * frequency);
    }
    return sum;
  };
}

/** Returns a bell curve that is 1 at a `distanceKm` of 0, and about 0.05 at `radiusKm`. */
function getFalloff(distanceKm: number, radiusKm: number): number {
  return Math.exp(-3 * Math.abs(distanceKm / radiusKm) ** 3);
}

/** A bowed squall line: narrow heavy rain at the leading edge, and wide steady rain behind it. */
function getBandLevel(point: BandPoint): number {
  const bowKm = (point.alongKm / 19) ** 2;
  // The edge is undisturbed where it faces the radar, which keeps the centre dry.
  const edgeAmplitudeKm = Math.min(Math.abs(point.alongKm) / 4, 9);
  const depthKm = edgeAmplitudeKm * sampleEdgeNoise(point) - bowKm - point.aheadKm;

  const convectiveLevel = (7.5 + 3.5 * sampleConvectionNoise(point)) * getFalloff(depthKm - 14, 15);
  const stratiformLevel = (4.6 + 2 * sampleStratiformNoise(point)) * getFalloff(depthKm - 39, 34);
  return Math.max(convectiveLevel, stratiformLevel) * getFalloff(point.alongKm, 175);
}

/** Scattered showers inside patches of drizzle. */
function getShowerLevel(point: BandPoint): number {
  const activity = 0.65 * sampleShowerClusterNoise(point) + sampleShowerNoise(point);
  return 1.6 * Math.max(activity + 0.1, 0) ** 2.5;
}

function getCoreLevel(point: BandPoint): number {
  // Displacing the point makes each elliptical core ragged.
  const aheadKm = point.aheadKm + 2.5 * sampleAheadOffsetNoise(point);
  const alongKm = point.alongKm + 2.5 * sampleAlongOffsetNoise(point);
  const levels = RAIN_CORES.map((core) => {
    const distanceKm = Math.hypot((aheadKm - core.aheadKm) / ECHO_ELONGATION, alongKm - core.alongKm);
    return core.peakLevel * getFalloff(distanceKm, core.radiusKm);
  });
  return Math.max(...levels);
}

function getCellLevel(eastKm: number, northKm: number, elapsedMinutes: number): number {
  const edgeDistanceKm = INITIAL_EDGE_DISTANCE_KM - SPEED_KM_PER_MINUTE * elapsedMinutes;
  const point: BandPoint = {
    aheadKm: eastKm * Math.sin(MOTION_BEARING_RAD) + northKm * Math.cos(MOTION_BEARING_RAD) + edgeDistanceKm,
    alongKm: eastKm * Math.cos(MOTION_BEARING_RAD) - northKm * Math.sin(MOTION_BEARING_RAD),
    elapsedMinutes,
  };

  // Showers fade out before they reach the radar, which keeps the centre dry.
  const maxShowerLevel = Math.hypot(eastKm, northKm) / 2 - 4;
  const smoothLevel = Math.max(
    getBandLevel(point),
    Math.min(getShowerLevel(point), maxShowerLevel),
    getCoreLevel(point),
  );
  const speckle = 0.35 * Math.sqrt(smoothLevel) * sampleSpeckleNoise(point);
  return Math.min(Math.round(smoothLevel + speckle), MAX_LEVEL);
}

/** Returns a grid of the 128 km product, whose cells are 1 km wide. */
function generateGrid(elapsedMinutes: number): RainGrid {
  return Uint8Array.from({ length: GRID_SIZE ** 2 }, (_, cellIndex) => {
    const eastKm = (cellIndex % GRID_SIZE) + 0.5 - GRID_SIZE / 2;
    const northKm = GRID_SIZE / 2 - Math.floor(cellIndex / GRID_SIZE) - 0.5;
    return getCellLevel(eastKm, northKm, elapsedMinutes);
  });
}

const sampleFrames = Array.from({ length: FRAME_COUNT }, (_, frameIndex) => {
  const elapsedMinutes = frameIndex * FRAME_INTERVAL_MINUTES;
  return {
    timestamp: addMinutes(FIRST_TIMESTAMP, elapsedMinutes).toISOString(),
    pngBase64: fromByteArray(encodeFramePng(generateGrid(elapsedMinutes))),
  };
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(sampleFrames, null, 2)}\n`);
