import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { recordCommits } from './commits';
import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, pointCamera, pressControl, restartApp } from '../support/app';
import { getRadarSummary, readRainLayerPixel } from '../support/arView';
import { buildGrid } from '../support/grids';

const LOOP_DURATION_MS = 3000;

const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

beforeEach(() => launchApp());

test('a warm start draws before any response', async () => {
  radarServerMock.handleListing = radarServerMock.handleFrame = () => new Promise(() => undefined);

  await restartApp(5 * MINUTE_MS);
  await pointCamera({ headingDeg: 0, pitchDeg: 8 });

  expect(readRainLayerPixel().slice(0, 3)).toEqual([255, 255, 0]);
});

test.each([
  ['a refresh', () => advanceTime(6 * MINUTE_MS, MINUTE_MS)],
  ['a warm start', () => restartApp(6 * MINUTE_MS)],
])('%s with one new frame makes two requests', async (_trigger, performTrigger) => {
  radarServerMock.requests = [];

  await performTrigger();

  expect(radarServerMock.requests).toEqual(['IDR023', 'IDR023.T.202701150305.png']);
});

test('the compass band and the centre label change to a new frame in the same commit', async () => {
  radarServerMock.handleFrame = () => new Response(encodeFramePng(buildGrid()));
  const readRainStates = () => ({
    isBandWet: screen.queryAllByTestId('rain-sector', { includeHiddenElements: true }).length > 0,
    isLabelWet: screen.queryByText('Rain 14.0 km') !== null,
  });

  const commits = await recordCommits(readRainStates, () => advanceTime(6 * MINUTE_MS, MINUTE_MS));

  expect(commits.find(({ isLabelWet }) => !isLabelWet)).toEqual({ isBandWet: false, isLabelWet: false });
});

test('two playback loops decode each of the six frames once', async () => {
  await pressControl('Play');

  const summaries = await recordCommits(getRadarSummary, () => advanceTime(2 * LOOP_DURATION_MS, 500));

  expect(new Set(summaries).size).toBe(6);
  expect(decodeSpy).toHaveBeenCalledTimes(6);
});

test('a second playback loop creates no texture', async () => {
  await pressControl('Play');
  await advanceTime(LOOP_DURATION_MS, 500);
  const textureSpy = jest.spyOn(Skia.Image, 'MakeImage');

  await advanceTime(LOOP_DURATION_MS, 500);

  expect(textureSpy.mock.calls.length).toBe(0);
});
