import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { cameraPermission } from '../mocks/camera';
import { location, locationPermission } from '../mocks/location';
import { launchApp, MINUTE_MS, navigateTo, pressControl, readStoredState, restartApp } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { getTown } from '../support/geography';
import { changeSystemSettings, chooseOption } from '../support/settings';

const readLocationSource = async () => (await readStoredState('settings')).locationSource;

test('an expired one-time camera grant is asked for again', async () => {
  await launchApp();

  await changeSystemSettings(cameraPermission.expireGrant);

  expect(cameraPermission.dialogCount).toBe(2);
});

test('an expired "Allow once" asks again and follows the device to its new position', async () => {
  await launchApp();
  location.firstFix = getTown('Sydney');

  await changeSystemSettings(locationPermission.expireGrant);

  expect(locationPermission.dialogCount).toBe(2);
  expect(getRadarSummary()).toMatch('Sydney');
});

test('refusing after an expired "Allow once" does not ask a third time', async () => {
  await launchApp();
  locationPermission.dialogAnswer = 'denied';

  await changeSystemSettings(locationPermission.expireGrant);
  await restartApp();

  expect(locationPermission.dialogCount).toBe(2);
});

test('revoking location switches to Manual with a message', async () => {
  await launchApp();

  await changeSystemSettings(() => (locationPermission.status = 'blocked'));

  expect(screen.getByRole('button', { name: 'Manual location' })).toBeOnTheScreen();
  expect(screen.getByText(/your location is now Manual/)).toBeOnTheScreen();
});

describe('choosing GPS without permission', () => {
  beforeEach(async () => {
    await launchApp();
    await chooseOption('Manual');
    locationPermission.expireGrant();
  });

  test('asks for it when the system can', async () => {
    await chooseOption('GPS');

    expect([locationPermission.dialogCount, await readLocationSource()]).toEqual([2, 'gps']);
  });

  test('stays in Manual, without opening system settings, when the user refuses', async () => {
    locationPermission.dialogAnswer = 'denied';

    await chooseOption('GPS');

    expect(await readLocationSource()).toBe('manual');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('opens system settings after "don\'t ask again"', async () => {
    locationPermission.status = 'blocked';

    await chooseOption('GPS');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('an approximate-only permission shows "Location approximate" with a link to system settings', async () => {
  location.isApproximate = true;

  await launchApp();

  expect(screen.getByRole('alert')).toHaveTextContent('Location approximate');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

describe('with location services turned off', () => {
  beforeEach(async () => {
    await launchApp();
    location.areServicesEnabled = false;
    await restartApp(10 * MINUTE_MS);
  });

  test('"Turn on" opens the system settings for location', async () => {
    await pressControl('Turn on');

    expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('"Use my location" keeps the notice on the map', async () => {
    await navigateTo('/map');

    await pressControl('Use my location');

    expect(screen.getByRole('alert')).toHaveTextContent('Location is turned off');
  });

  test('turning them on follows the device again', async () => {
    location.firstFix = getTown('Sydney');

    await changeSystemSettings(() => (location.areServicesEnabled = true));

    expect(getRadarSummary()).toMatch('Sydney');
  });
});

// Only an Android build can lack a map.
if (Platform.OS === 'android') {
  describe('with location denied in a build without a Google Maps key', () => {
    beforeEach(async () => {
      const extra = jest.replaceProperty(Constants.expoConfig, 'extra', { hasGoogleMapsKey: false });
      locationPermission.dialogAnswer = 'denied';
      await launchApp();
      extra.restore();
    });

    async function chooseSite(buttonName, radarName) {
      await pressControl(buttonName);
      await fireEvent.changeText(screen.getByRole('searchbox'), radarName);
      await pressControl(new RegExp(`^${radarName}`), 'radio');
    }

    test.each(['/', '/map'])('%s leads to the view from the site of a chosen radar', async (path) => {
      await navigateTo(path);

      await chooseSite('Choose a radar', 'Cairns');

      expect(getRadarSummary()).toMatch('Cairns');
      expect(screen.getByText('View from radar site')).toBeOnTheScreen();
    });

    test('the site chip leads to another site', async () => {
      await chooseSite('Choose a radar', 'Cairns');

      await chooseSite('View from radar site', 'Mackay');
      await pressControl('Settings', 'tab');

      expect(screen.getByText(/At the site of the Mackay radar/)).toBeOnTheScreen();
    });
  });
}
