import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { cameraPermission } from '../mocks/camera';
import { location, locationPermission } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import {
  enterBackground,
  enterForeground,
  launchApp,
  MINUTE_MS,
  navigateTo,
  pressControl,
  readStoredState,
  restartApp,
} from '../support/app';
import { findRainRows, getRadarSummary } from '../support/arView';
import { getTown } from '../support/geography';
import { chooseOption } from '../support/settings';

const readLocationSource = async () => (await readStoredState('settings')).locationSource;

async function changeSystemSettings(applyChange) {
  await enterBackground();
  applyChange();
  await enterForeground();
}

const setLocationStatus = (status) => changeSystemSettings(() => (locationPermission.status = status));

describe('with the camera denied', () => {
  beforeEach(async () => {
    cameraPermission.dialogAnswer = 'denied';
    await launchApp();
  });

  test('the overlay draws without a camera', () => {
    expect(screen.queryByTestId('camera')).toBeNull();
    expect(findRainRows()).not.toEqual([]);
  });

  test('a screen reader announces the banner', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Camera access is off');
  });

  test('the banner opens system settings', async () => {
    await pressControl('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in system settings starts the camera', async () => {
    await changeSystemSettings(() => (cameraPermission.status = 'granted'));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('a more serious notice replaces the banner', async () => {
    radarServerMock.disconnect();

    await pressControl('Refresh');

    expect(screen.getByRole('alert')).toHaveTextContent('Offline – showing 14:00');
  });
});

test('a camera that fails to start is replaced by a banner', async () => {
  await launchApp();

  await fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera is in use' });

  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent('The camera didn’t start');
});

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

describe('revoking location in system settings', () => {
  beforeEach(async () => {
    await launchApp();
    await chooseOption('Network');
    await navigateTo('/');
    await setLocationStatus('blocked');
  });

  test('switches to Manual at the last position', () => {
    expect(screen.getByRole('button', { name: 'Manual location' })).toBeOnTheScreen();
    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
  });

  test('tells the user about the change', () => {
    expect(screen.getByText(/your location is now Manual/)).toBeOnTheScreen();
  });

  test('then granting it restores the previous source', async () => {
    await setLocationStatus('granted');

    expect(await readLocationSource()).toBe('network');
  });

  test('then choosing Manual keeps Manual after a later grant', async () => {
    await chooseOption('Manual');

    await setLocationStatus('granted');

    expect(await readLocationSource()).toBe('manual');
  });
});

describe('choosing GPS without permission', () => {
  beforeEach(async () => {
    await launchApp();
    await chooseOption('Manual');
  });

  test('asks for it when the system can', async () => {
    await changeSystemSettings(locationPermission.expireGrant);

    await chooseOption('GPS');

    expect([locationPermission.dialogCount, await readLocationSource()]).toEqual([2, 'gps']);
  });

  test('stays in Manual, without opening system settings, when the user refuses', async () => {
    await changeSystemSettings(locationPermission.expireGrant);
    locationPermission.dialogAnswer = 'denied';

    await chooseOption('GPS');

    expect(await readLocationSource()).toBe('manual');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  test('opens system settings after "don\'t ask again"', async () => {
    await setLocationStatus('blocked');

    await chooseOption('GPS');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('stays in Manual until it is granted there', async () => {
    await setLocationStatus('blocked');
    await chooseOption('GPS');
    expect(await readLocationSource()).toBe('manual');

    await setLocationStatus('granted');

    expect(await readLocationSource()).toBe('gps');
  });
});

test('with location denied and no point placed, the AR View leads to the map', async () => {
  locationPermission.dialogAnswer = 'denied';
  await launchApp();
  await navigateTo('/');

  await pressControl('Place on map');

  expect(screen.getByTestId('map')).toBeOnTheScreen();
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

  test('the notice says so over the last known position', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Location is turned off');
  });

  test('"Turn on" opens the system settings for location', async () => {
    await pressControl('Turn on');

    expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('"Use my location" keeps GPS mode and the notice on the map', async () => {
    await navigateTo('/map');

    await pressControl('Use my location');

    expect(await readLocationSource()).toBe('gps');
    expect(screen.getByRole('alert')).toHaveTextContent('Location is turned off');
  });

  test('turning them on follows the device again', async () => {
    location.firstFix = getTown('Sydney');

    await changeSystemSettings(() => (location.areServicesEnabled = true));

    expect(getRadarSummary()).toMatch('Sydney');
  });
});
