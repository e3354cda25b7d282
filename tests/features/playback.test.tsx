import { fireEvent, screen } from '@testing-library/react-native';

import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { radarServerMock, DEFAULT_PNG, getNewestFileName } from '../mocks/radarServer';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  getSlider,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressControl,
} from '../support/app';
import { getRadarSummary } from '../support/arView';
import { buildGrid } from '../support/grids';

const seekFrame = (frameIndex) => fireEvent(getSlider('Radar image time'), 'valueChange', frameIndex);
const waitForRefresh = () => advanceTime(5 * MINUTE_MS, 5 * MINUTE_MS);

test('one frame disables play', async () => {
  radarServerMock.setListing({ frameCount: 1 });

  await launchApp();

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('the distance follows the frame shown', async () => {
  const olderPng = encodeFramePng(buildGrid({ level: 4, east: [-5, 5], north: [20, 30] }));
  radarServerMock.handleFrame = (fileName) =>
    new Response(fileName === getNewestFileName('IDR023') ? DEFAULT_PNG : olderPng);
  await launchApp();

  await seekFrame(0);

  expect(screen.getByText('Rain 20.0 km')).toBeOnTheScreen();
});

test('only a frame before the newest carries "as of"', async () => {
  await launchApp();
  expect(screen.queryByText(/as of/)).toBeNull();

  await seekFrame(4);

  expect(screen.getByText('as of 13:55')).toBeOnTheScreen();
});

test.each([
  ['keeps a paused older frame', 2, '13:45'],
  ['follows the newest frame', 5, '14:05'],
  ['moves to the oldest frame when the paused one leaves the loop', 0, '13:40'],
])('a refresh %s', async (_behaviour, frameIndex, expectedTime) => {
  await launchApp();
  await seekFrame(frameIndex);

  await waitForRefresh();

  expect(getRadarSummary()).toMatch(expectedTime);
});

test('another radar opens on its newest frame', async () => {
  await launchApp({ settings: { radarOverrideId: 'IDR70' } });
  await seekFrame(0);

  await pressControl('Use nearest radar');

  expect(getRadarSummary()).toMatch('14:00');
});

test('a pause persists through a visit to Settings', async () => {
  await launchApp();
  await seekFrame(0);

  await navigateTo('/settings');
  await navigateTo('/');

  expect(getRadarSummary()).toMatch('13:35');
});

test('a return from the background shows the newest frame', async () => {
  await launchApp();
  await seekFrame(0);

  await enterBackground();
  await enterForeground();

  expect(getRadarSummary()).toMatch('14:00');
});
