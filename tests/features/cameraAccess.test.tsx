import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { cameraPermission } from '../mocks/camera';
import { radarServerMock } from '../mocks/radarServer';
import { launchApp, pressControl } from '../support/app';
import { findRainRows } from '../support/arView';
import { changeSystemSettings } from '../support/settings';

describe('with the camera denied', () => {
  beforeEach(async () => {
    cameraPermission.dialogAnswer = 'denied';
    await launchApp();
  });

  test('the rain layer draws without a camera', () => {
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
