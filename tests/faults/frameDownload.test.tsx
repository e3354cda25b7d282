import { screen } from '@testing-library/react-native';

import { exhaustRetries, IMAGE_FAULTS, createErrorResponse, REQUEST_FAULTS } from './networkFaults';
import { expectCurrentRain, expectNoDataState, readMapState } from './screenState';
import { radarServerMock, getNewestFileName } from '../mocks/radarServer';
import {
  advanceTime,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
  restartApp,
} from '../support/app';
import { buildGrid } from '../support/grids';
import { getOverlays } from '../support/map';

function refuseNewestFrame(productId) {
  const { handleFrame } = radarServerMock;
  const newestFileName = getNewestFileName(productId);
  radarServerMock.handleFrame = (fileName) =>
    fileName === newestFileName ? createErrorResponse(404) : handleFrame(fileName);
}

describe('when every frame fails over an empty cache', () => {
  test.each([...REQUEST_FAULTS, ...IMAGE_FAULTS])(
    '%s shows and caches nothing until Retry succeeds',
    async (_fault, handleRequest) => {
      radarServerMock.setListing({ frameCount: 2 });
      radarServerMock.handleFrame = handleRequest;
      await launchApp();
      expect(listCacheFiles('frames')).toEqual([]);
      // The older frame starts after the first timeout of the newest.
      await advanceTime(15_000, 15_000);
      await exhaustRetries();
      expectNoDataState();

      radarServerMock.restoreService();
      await pressControl('Retry');

      expectCurrentRain();
    },
  );
});

describe('when only the newest frame fails', () => {
  test('the previous frame shows with its time until a refresh succeeds', async () => {
    refuseNewestFrame('IDR023');
    await launchApp();
    await exhaustRetries();
    expect(screen.getByText('as of 13:55')).toBeOnTheScreen();

    radarServerMock.restoreService();
    await pressControl('Refresh');

    expectCurrentRain();
  });

  test('a dry previous frame is not reported as dry now', async () => {
    radarServerMock.setGrid(buildGrid());
    refuseNewestFrame('IDR023');

    await launchApp();
    await exhaustRetries();

    expect(screen.getByRole('summary')).toHaveTextContent(/No rain in view.*as of 13:55/);
    expect(screen.getByText('No rain on this radar · as of 13:55')).toBeOnTheScreen();
  });

  test('a map overlay shows the previous frame until a refresh succeeds', async () => {
    refuseNewestFrame('IDR493');
    await launchApp({ overlayRadarIds: ['IDR49'] });
    await navigateTo('/map');
    await exhaustRetries();
    expect(getOverlays().at(-1).uri).toMatch('IDR493.T.202701150255');

    radarServerMock.restoreService();
    await pressControl('Refresh');

    expect(getOverlays().at(-1).uri).toMatch('IDR493.T.202701150300');
  });
});

describe('when every listed frame fails over an older cache', () => {
  beforeEach(async () => {
    await launchApp();
    radarServerMock.handleFrame = () => createErrorResponse(403);
    await restartApp(90 * MINUTE_MS);
  });

  test('the AR View shows the cached rain as offline until a refresh succeeds', async () => {
    await exhaustRetries();
    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
    expect(screen.getByRole('summary')).toHaveTextContent(/Rain 14.0 km.*as of 14:00/);

    radarServerMock.restoreService();
    await pressControl('Refresh');

    expectCurrentRain();
  });

  test('the map shows the cached rain as offline', async () => {
    await navigateTo('/map');
    await exhaustRetries();

    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
    expect(readMapState()).toEqual({ imageTime: '0300', isMarkedCurrent: false });
  });
});
