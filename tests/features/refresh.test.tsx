import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';
import { getFrameFileName } from '@/lib/source/frameFileName';

import { buildFrames, radarServerMock, DEFAULT_PNG, getNewestFileName } from '../mocks/radarServer';
import { sensors } from '../mocks/sensors';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
  restartApp,
} from '../support/app';

const countListings = () => radarServerMock.requests.filter((request) => request === 'IDR023').length;

test('a cold start requests the newest six frames, newest first', async () => {
  await launchApp();

  expect(radarServerMock.requests).toEqual([
    'IDR023',
    ...buildFrames('IDR023').slice(-6).reverse().map(getFrameFileName),
  ]);
});

test('the newest frame is drawn before the others arrive', async () => {
  radarServerMock.handleFrame = (fileName) =>
    fileName === getNewestFileName('IDR023') ? new Response(DEFAULT_PNG) : new Promise(() => undefined);

  await launchApp();

  expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
});

test('no older frame is requested while the newest is downloading', async () => {
  radarServerMock.handleFrame = () => new Promise(() => undefined);

  await launchApp();

  expect(radarServerMock.requests).toEqual(['IDR023', getNewestFileName('IDR023')]);
});

test('while loading, no label says that there is no rain', async () => {
  radarServerMock.handleFrame = () => new Promise(() => undefined);

  await launchApp();

  expect(screen.getByText('Loading radar')).toBeOnTheScreen();
  expect(screen.queryByText(/No rain/)).toBeNull();
});

test.each([
  ['the refresh button', () => pressControl('Refresh')],
  ['returning to the view', () => navigateTo('/settings').then(() => navigateTo('/'))],
  ['returning to the foreground', () => enterBackground().then(enterForeground)],
])('%s refreshes the listing', async (_trigger, performTrigger) => {
  await launchApp();

  await performTrigger();

  expect(countListings()).toBe(2);
});

test('the next frame shows 90 s after its scan', async () => {
  await launchApp();

  await advanceTime(4.5 * MINUTE_MS, 4.5 * MINUTE_MS);

  expect(screen.getByText('14:05 · 1 min ago')).toBeOnTheScreen();
});

test('the age keeps counting between refreshes', async () => {
  await launchApp();

  await advanceTime(3.1 * MINUTE_MS, MINUTE_MS);

  expect(screen.getByText('14:00 · 5 min ago')).toBeOnTheScreen();
});

test.each([
  [19, colors.text],
  [21, colors.warning],
])('the freshness pill of a frame %d minutes old has the color %s', async (ageMinutes, expectedColor) => {
  await launchApp();
  radarServerMock.disconnect();

  await restartApp((ageMinutes - 2) * MINUTE_MS);

  expect(screen.getByText(`14:00 · ${ageMinutes} min ago`)).toHaveStyle({ color: expectedColor });
});

test('a refresh deletes the files that are over 3 hours old', async () => {
  await launchApp();
  radarServerMock.disconnect();

  await restartApp(175 * MINUTE_MS);

  expect(listCacheFiles('frames').map((file) => file.name)).toEqual(['IDR023.T.202701150300.png']);
});

describe.each([
  ['on another tab', () => navigateTo('/settings')],
  ['in the background', enterBackground],
])('%s', (_state, leaveView) => {
  beforeEach(async () => {
    await launchApp();
    await leaveView();
  });

  test('the camera and sensors stop', () => {
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
    expect(sensors.getSubscriptionCount()).toBe(0);
  });

  test('nothing refreshes', async () => {
    await advanceTime(13 * MINUTE_MS, MINUTE_MS);

    expect(countListings()).toBe(1);
  });
});
