import { screen } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';

import { location } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  enterBackground,
  launchApp,
  MINUTE_MS,
  moveDevice,
  navigateTo,
  performAction,
  pressControl,
  readStoredState,
  restartApp,
} from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getTown } from '../support/geography';
import { chooseOption } from '../support/settings';

const getWatchOptions = () => location.watches.map((watch) => watch.options);

describe('the position watch', () => {
  beforeEach(() => launchApp());

  test('is one high-accuracy watch in GPS mode', () => {
    expect(getWatchOptions()).toEqual([
      { accuracy: Accuracy.High, distanceInterval: 100, mayShowUserSettingsDialog: false },
    ]);
  });

  test('is replaced by one balanced watch in Network mode', async () => {
    await chooseOption('Network');

    expect(getWatchOptions()).toMatchObject([{ accuracy: Accuracy.Balanced }]);
  });

  test.each([
    ['in Manual mode', () => chooseOption('Manual')],
    ['in the background', enterBackground],
  ])('stops %s', async (_state, enterState) => {
    await enterState();

    expect(location.watches).toEqual([]);
  });

  test('restarts 10 s after an error', async () => {
    const [failedWatch] = location.watches;
    await performAction(() => failedWatch.onError('Location is unavailable'));

    await advanceTime(10_000);

    expect(location.watches).toHaveLength(1);
    expect(location.watches[0]).not.toBe(failedWatch);
  });

  test('ignores a fix older than the one it has', async () => {
    await moveDevice({ ...getTown('Sydney'), ageMs: MINUTE_MS });

    expect(getRadarSummary()).toMatch('Melbourne');
  });
});

describe('choosing Manual', () => {
  test('keeps the current point', async () => {
    await launchApp();

    await chooseOption('Manual');
    await navigateTo('/');

    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
  });

  test('ignores a fix that was already in flight', async () => {
    await launchApp();
    const stoppedWatches = location.watches;
    await chooseOption('Manual');

    await performAction(() => location.emitFix(getTown('Sydney'), stoppedWatches));

    expect(await readStoredState('vantage')).toMatchObject({
      manualPosition: DEFAULT_POSITION,
      lastDevicePosition: DEFAULT_POSITION,
    });
  });

  test('adds a chip to the AR View that opens the map', async () => {
    await launchApp();
    await chooseOption('Manual');
    await navigateTo('/');

    await pressControl('Manual location');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

test('Settings shows the accuracy and age of the position', async () => {
  location.firstFix = { ...DEFAULT_POSITION, accuracyM: 35, ageMs: 4.5 * MINUTE_MS };
  await launchApp();

  await navigateTo('/settings');

  expect(screen.getByText('Accurate to 35 m · Updated 4 min ago')).toBeOnTheScreen();
});

describe('before a fresh fix', () => {
  test('rain shows from the saved position, with its age', async () => {
    await launchApp();
    location.firstFix = null;

    await restartApp(31 * MINUTE_MS);

    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
    expect(screen.getByText('Last known location').parent).toHaveTextContent(/30 min ago/);
  });

  describe('with only the last known position of the system', () => {
    beforeEach(async () => {
      location.firstFix = null;
      location.lastKnownFix = { ...getTown('Sydney'), ageMs: 310 * MINUTE_MS };
      await launchApp();
    });

    test('the radar is selected from it, and its age is shown', () => {
      expect(getRadarSummary()).toMatch('Sydney');
      expect(screen.getByText('Last known location').parent).toHaveTextContent(/5 h ago/);
    });

    test('the map also says that the position is old', async () => {
      await navigateTo('/map');

      expect(screen.getByText('Last known location')).toBeOnTheScreen();
    });

    test('the offline banner does not hide that the position is old', async () => {
      radarServerMock.disconnect();

      await pressControl('Refresh');

      expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
      expect(screen.getByText('Last known location')).toBeOnTheScreen();
    });

    test('a fresh fix replaces it and removes the chip', async () => {
      await moveDevice(DEFAULT_POSITION);

      expect(getRadarSummary()).toMatch('Melbourne');
      expect(screen.queryByText('Last known location')).toBeNull();
    });
  });

  describe('with no position at all', () => {
    beforeEach(async () => {
      location.firstFix = null;
      await launchApp();
    });

    test('the view says that it is finding the location', () => {
      expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    });

    test('the map is offered after 10 s', async () => {
      await advanceTime(9000);
      expect(screen.queryByRole('button', { name: 'Place on map' })).toBeNull();

      await advanceTime(1000);

      expect(screen.getByRole('button', { name: 'Place on map' })).toBeOnTheScreen();
    });

    test('a fix that arrives after the offer is still used', async () => {
      await advanceTime(20_000);

      await moveDevice(DEFAULT_POSITION);

      expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
    });
  });
});

test.each([
  ['GPS', 5001, true],
  ['GPS', 5000, false],
  ['Network', 5001, false],
])(
  'in %s mode with %d m accuracy, "Location approximate" shows: %s',
  async (sourceName, accuracyM, isExpected) => {
    location.firstFix = { ...DEFAULT_POSITION, accuracyM };
    await launchApp();

    await chooseOption(sourceName);
    await navigateTo('/');

    expect(screen.queryByText('Location approximate') !== null).toBe(isExpected);
  },
);
