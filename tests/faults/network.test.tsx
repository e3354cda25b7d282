import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse, stallRequest } from './networkFaults';
import { expectCurrentRain, expectNoDataState, readMapState } from './screenState';
import { DEFAULT_PNG, getNewestFileName, radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, navigateTo, pressControl } from '../support/app';
import { buildGrid } from '../support/grids';

/** Exceeds the delays of 2 s and 5 s between three attempts that fail at once. */
const exhaustRetries = () => advanceTime(8000, 8000);

describe('with a refused listing and an empty cache', () => {
  beforeEach(async () => {
    radarServerMock.handleListing = () => createErrorResponse(403);
    await launchApp();
  });

  test('the AR View shows no data and names the refusal', async () => {
    await exhaustRetries();

    expectNoDataState();
    expect(screen.getByText('The Bureau refused the request.')).toBeOnTheScreen();
  });

  test('the map recovers at the next refresh', async () => {
    await navigateTo('/map');
    await exhaustRetries();
    radarServerMock.restoreService();

    await advanceTime(6 * MINUTE_MS, 6 * MINUTE_MS);

    expect(readMapState()).toEqual({ imageTime: '0305', isMarkedCurrent: true });
  });
});

test('Retry loads the frames that have failed', async () => {
  radarServerMock.handleFrame = () => createErrorResponse(500);
  await launchApp();
  await exhaustRetries();
  radarServerMock.restoreService();

  await pressControl('Retry');

  expectCurrentRain();
});

test('the loading state says that the connection is slow after the first timeout', async () => {
  radarServerMock.handleListing = stallRequest;
  await launchApp();

  await advanceTime(15_000, 15_000);

  expect(screen.getByText('Your connection is slow. Still trying.')).toBeOnTheScreen();
});

test('the offline notice of a 20 s dropout clears within 40 s', async () => {
  await launchApp();
  radarServerMock.disconnect();
  await pressControl('Refresh');
  await advanceTime(20_000, 20_000);
  radarServerMock.restoreService();

  await advanceTime(20_000, 20_000);

  expectCurrentRain();
});

test('offline playback makes one announcement', async () => {
  await launchApp();
  radarServerMock.disconnect();
  await pressControl('Refresh');

  await pressControl('Play');
  await advanceTime(5000, 500);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/^Offline/)],
  ]);
});

describe('when the listing succeeds but the newest frame is truncated', () => {
  beforeEach(async () => {
    radarServerMock.setListing({ frameCount: 2 });
    radarServerMock.setGrid(buildGrid());
    const { handleFrame } = radarServerMock;
    radarServerMock.handleFrame = (fileName) =>
      fileName === getNewestFileName('IDR023')
        ? new Response(DEFAULT_PNG.slice(0, 500))
        : handleFrame(fileName);
    await launchApp();
  });

  test('the AR View shows the offline notice with the cause', () => {
    expect(screen.getByText('Offline – showing 13:55')).toBeOnTheScreen();
    expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  });

  test('the dry previous frame is not reported as dry now', () => {
    expect(screen.getByRole('summary')).toHaveTextContent(/No rain in view.*as of 13:55/);
  });

  test('the map shows the previous frame as offline', async () => {
    await navigateTo('/map');

    expect(screen.getByText('Offline – showing 13:55')).toBeOnTheScreen();
    expect(readMapState()).toEqual({ imageTime: '0255', isMarkedCurrent: false });
  });
});
