import { screen } from '@testing-library/react-native';

import { exhaustRetries, createErrorResponse, REQUEST_FAULTS, stallRequest } from './networkFaults';
import { expectCurrentRain, expectNoDataState, readMapState } from './screenState';
import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, navigateTo, pressControl, restartApp } from '../support/app';

describe('with an empty cache', () => {
  test.each(REQUEST_FAULTS)(
    '%s shows a connection failure until Retry succeeds',
    async (_fault, handleRequest) => {
      radarServerMock.handleListing = handleRequest;
      await launchApp();
      await exhaustRetries();
      expectNoDataState();
      expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();

      radarServerMock.restoreService();
      await pressControl('Retry');

      expectCurrentRain();
    },
  );

  test('an empty listing shows an outage until the radar reports again', async () => {
    radarServerMock.setListing({ frameCount: 0 });
    await launchApp();
    expectNoDataState();
    expect(screen.getByText(/radar is not reporting/)).toBeOnTheScreen();

    radarServerMock.restoreService();
    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expectCurrentRain();
  });

  test('the map shows a failure until the next refresh succeeds', async () => {
    radarServerMock.handleListing = () => createErrorResponse(500);
    await launchApp();
    await navigateTo('/map');
    await exhaustRetries();
    expect(screen.getByText(/has no current image/)).toBeOnTheScreen();
    expect(readMapState()).toEqual({ imageTime: null, isMarkedCurrent: false });

    radarServerMock.restoreService();
    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expect(readMapState()).toEqual({ imageTime: '0305', isMarkedCurrent: true });
  });
});

describe('with cached frames', () => {
  beforeEach(() => launchApp());

  test('a stall shows the offline notice after 15 s', async () => {
    radarServerMock.handleListing = stallRequest;
    await restartApp();
    await advanceTime(14_000);
    expect(screen.queryByText(/Offline/)).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
  });

  test('the offline notice stays while a later refresh is in flight', async () => {
    radarServerMock.disconnect();
    await pressControl('Refresh');
    await exhaustRetries();

    radarServerMock.handleListing = stallRequest;
    await pressControl('Refresh');

    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
  });

  test('a successful retry removes the offline notice', async () => {
    radarServerMock.disconnect();
    await pressControl('Refresh');
    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();

    radarServerMock.restoreService();
    await advanceTime(2000);

    expectCurrentRain();
  });

  test('an empty listing keeps the old rain, with its time and the outage notice', async () => {
    radarServerMock.setListing({ frameCount: 0 });

    await restartApp(30 * MINUTE_MS);

    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
    expect(screen.getByText('as of 14:00')).toBeOnTheScreen();
    expect(screen.getByText(/radar is not reporting/)).toBeOnTheScreen();
  });
});
