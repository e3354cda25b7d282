import { differenceInMinutes } from 'date-fns';
import { PNG } from 'pngjs';

import { toRadians } from '@/lib/geo/angles';
import { getRadar } from '@/lib/radar/catalogue';
import { CELL_SIZE_PX, IMAGE_SIZE_PX, STRIP_ROW_COUNT } from '@/lib/rain/imageLayout';
import { getIntensityName } from '@/lib/rain/intensity';
import { LEVEL_RGBS } from '@/lib/rain/palette';
import { isRain } from '@/lib/rain/rainGrid';

import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM, sampleRadarSource } from './sampleRadarSource';
import { sanitiseFramePng } from './sanitiseFramePng';

const FRAME_INDEXES = [0, 1, 2, 3, 4, 5];
const BEARINGS_DEG = Array.from({ length: 1440 }, (_, index) => index / 4);
const BAND_BEARING_DEG = 245;
const RAY_STEP_KM = 0.5;

/** A cell is 1 km wide, so a ray of this length stops short of the strip. */
const MAX_RAY_LENGTH_KM = SAMPLE_RANGE_KM - STRIP_ROW_COUNT;

const LEVELS_BY_RGBA = new Map(
  LEVEL_RGBS.map((rgb, index) => [Buffer.from([...rgb, 255]).readUInt32BE(), index + 1]),
);

let frames;
let images;

beforeAll(async () => {
  ({ frames } = await sampleRadarSource.listFrames('IDR663'));
  const pngs = await Promise.all(frames.map((frame) => sampleRadarSource.fetchFrame(frame)));
  images = pngs.map((png) => PNG.sync.read(Buffer.from(png)));
});

/** Returns the level at each step from the centre of `image` along `bearingDeg`. */
function getRayLevels(image, bearingDeg, lengthKm) {
  const stepX = Math.sin(toRadians(bearingDeg)) * RAY_STEP_KM * CELL_SIZE_PX;
  const stepY = -Math.cos(toRadians(bearingDeg)) * RAY_STEP_KM * CELL_SIZE_PX;
  return Array.from({ length: lengthKm / RAY_STEP_KM }, (_, stepIndex) => {
    const x = Math.floor(IMAGE_SIZE_PX / 2 + stepIndex * stepX);
    const y = Math.floor(IMAGE_SIZE_PX / 2 + stepIndex * stepY);
    return LEVELS_BY_RGBA.get(image.data.readUInt32BE((y * IMAGE_SIZE_PX + x) * 4)) ?? 0;
  });
}

test('the sample radar offers the sample range', () => {
  expect(getRadar(SAMPLE_RADAR_ID).ranges).toContain(SAMPLE_RANGE_KM);
});

test('lists six sample frames of the requested product', () => {
  expect(frames).toMatchObject(Array(6).fill({ productId: 'IDR663', isSample: true }));
});

test('lists the frames oldest first, 5 minutes apart', () => {
  const elapsedMinutes = frames.map(({ timestamp }) => differenceInMinutes(timestamp, frames[0].timestamp));

  expect(elapsedMinutes).toEqual([0, 5, 10, 15, 20, 25]);
});

test('rejects a frame that it did not list', async () => {
  const frame = { ...frames[0], timestamp: '2020-01-01T00:00:00.000Z' };

  await expect(sampleRadarSource.fetchFrame(frame)).rejects.toThrow('No sample frame has timestamp 2020');
});

test.each(FRAME_INDEXES.slice(1))('the band is closer in frame %i than in the frame before', (frameIndex) => {
  const findEdgeStep = (image) => getRayLevels(image, BAND_BEARING_DEG, MAX_RAY_LENGTH_KM).findIndex(isRain);

  expect(findEdgeStep(images[frameIndex])).toBeLessThan(findEdgeStep(images[frameIndex - 1]));
});

describe.each(FRAME_INDEXES)('frame %i', (frameIndex) => {
  function hasRain(bearingDeg, lengthKm) {
    return getRayLevels(images[frameIndex], bearingDeg, lengthKm).some(isRain);
  }

  test('is a valid frame PNG', async () => {
    const png = await sampleRadarSource.fetchFrame(frames[frameIndex]);

    expect(() => sanitiseFramePng(png)).not.toThrow();
  });

  test('is dry within 4 km of the centre', () => {
    expect(BEARINGS_DEG.filter((bearingDeg) => hasRain(bearingDeg, 4))).toEqual([]);
  });

  test('has rain on every bearing', () => {
    expect(BEARINGS_DEG.filter((bearingDeg) => !hasRain(bearingDeg, MAX_RAY_LENGTH_KM))).toEqual([]);
  });

  test('has the leading edge within 20 km', () => {
    expect(hasRain(BAND_BEARING_DEG, 20)).toBe(true);
  });

  test('has every intensity within 30 km', () => {
    const levels = BEARINGS_DEG.flatMap((bearingDeg) => getRayLevels(images[frameIndex], bearingDeg, 30));

    const intensityNames = new Set(levels.filter(isRain).map(getIntensityName));
    expect(intensityNames).toEqual(new Set(['Light', 'Moderate', 'Heavy', 'Very heavy']));
  });
});
