import { renderHook, screen } from '@testing-library/react-native';
import { Accuracy } from 'expo-location';

import { useDeclinationDeg } from '@/lib/hooks/location/useDeclinationDeg';
import { loadStoredState } from '@/lib/stores/loadStoredState';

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
  restartApp,
  writeStoredState,
} from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getTown } from '../support/geography';
import { dragVantageMarker } from '../support/map';
import { changeSystemSettings, chooseOption } from '../support/settings';

const getWatchOptions = () => location.watches.map((watch) => watch.options);

async function placePinInSydney() {
  await navigateTo('/map');
  await dragVantageMarker(getTown('Sydney'));
}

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

  test('needs a new fix after a return from the background', async () => {
    await changeSystemSettings(() => (location.firstFix = null));

    expect(screen.getByText('Last known location')).toBeOnTheScreen();
  });
});

test('choosing GPS and then Manual returns to the pin', async () => {
  await launchApp();
  await placePinInSydney();

  await chooseOption('GPS');
  await chooseOption('Manual');
  await navigateTo('/');

  expect(getRadarSummary()).toMatch('Sydney');
});

test('the "Manual location" chip of the AR View opens the map', async () => {
  await launchApp();
  await chooseOption('Manual');
  await navigateTo('/');

  await pressControl('Manual location');

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
});

describe('with GPS requested in Manual mode while location services are off', () => {
  const turnServicesOn = () => changeSystemSettings(() => (location.areServicesEnabled = true));

  beforeEach(async () => {
    await launchApp();
    await chooseOption('Manual');
    location.areServicesEnabled = false;
    await chooseOption('GPS');
  });

  test('Settings names the services as the cause', () => {
    expect(screen.getByText(/GPS and Network need location turned on/)).toBeOnTheScreen();
  });

  test('turning the services on switches to GPS with a message', async () => {
    await turnServicesOn();

    expect(screen.getByText('Location is available, so Rainward is now using GPS.')).toBeOnTheScreen();
  });

  test('placing a pin cancels the request', async () => {
    await placePinInSydney();

    await turnServicesOn();

    expect(screen.getByText('Manual location')).toBeOnTheScreen();
  });
});

test('the map names a Network fix as the last known location while GPS delivers nothing', async () => {
  await launchApp();
  await chooseOption('Network');
  location.firstFix = null;
  location.lastKnownFix = DEFAULT_POSITION;

  await chooseOption('GPS');
  await navigateTo('/map');

  expect(screen.getByText('Last known location')).toBeOnTheScreen();
  expect(screen.queryByText('GPS location')).toBeNull();
});

test('the declination follows the pin when the last fix is 60 days old', async () => {
  await writeStoredState('vantage', {
    manualPosition: { ...getTown('Perth'), updatedAt: '2027-01-14T00:00:00.000Z' },
    lastDevicePosition: { ...getTown('Sydney'), updatedAt: '2026-11-16T00:00:00.000Z' },
  });
  await loadStoredState();

  const { result } = await renderHook(useDeclinationDeg);

  expect(result.current).toBeCloseTo(-1.5, 0);
});

test('Settings shows the accuracy and age of the position', async () => {
  location.firstFix = { ...DEFAULT_POSITION, accuracyM: 35, ageMs: 4.5 * MINUTE_MS };
  await launchApp();

  await navigateTo('/settings');

  expect(screen.getByText('Last known location · Accurate to 35 m · Updated 4 min ago')).toBeOnTheScreen();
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

    test('the offline banner does not hide the age of the position', async () => {
      radarServerMock.disconnect();

      await pressControl('Refresh');

      expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
      expect(screen.getByText('Last known location').parent).toHaveTextContent(/5 h ago/);
    });

    test('a fresh fix replaces it and removes the chip', async () => {
      await moveDevice(DEFAULT_POSITION);

      expect(getRadarSummary()).toMatch('Melbourne');
      expect(screen.queryByText('Last known location')).toBeNull();
    });
  });

  test('the first fix inserts no rows into an open radar picker', async () => {
    location.firstFix = null;
    await launchApp();
    await navigateTo('/radar-picker');

    await moveDevice(DEFAULT_POSITION);

    expect(screen.queryByText('Nearby')).toBeNull();
  });

  test('"Finding your location" offers the map after 10 s', async () => {
    location.firstFix = null;
    await launchApp();
    await advanceTime(9000);
    expect(screen.queryByRole('button', { name: 'Place on map' })).toBeNull();

    await advanceTime(1000);

    expect(screen.getByText('Finding your location').parent).toHaveTextContent(/Place on map/);
  });
});

describe('with a Network fix accurate to 20 km', () => {
  beforeEach(async () => {
    location.firstFix = { ...DEFAULT_POSITION, accuracyM: 20_000 };
    await launchApp();
    await chooseOption('Network');
  });

  test('the AR View shows "Location approximate"', async () => {
    await navigateTo('/');

    expect(screen.getByRole('alert')).toHaveTextContent('Location approximate');
  });

  test('the map shows "Location approximate" until it is dismissed', async () => {
    await navigateTo('/map');
    expect(screen.getByRole('alert')).toHaveTextContent('Location approximate');

    await pressControl('Dismiss');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
