import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { cameraPermission } from '../mocks/camera';
import { locationPermission } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import { launchApp, navigateTo, pressControl, renderApp, restartApp } from '../support/app';

const getDialogCounts = () => [cameraPermission.dialogCount, locationPermission.dialogCount];

test('the gate explains both permissions before it asks for anything', async () => {
  await renderApp();

  expect(screen.getByText(/Shows the sky behind the rain/)).toBeOnTheScreen();
  expect(screen.getByText(/Finds your nearest radar/)).toBeOnTheScreen();
  expect([...getDialogCounts(), radarServerMock.requests.length]).toEqual([0, 0, 0]);
});

test.each(['granted', 'denied'])(
  'each permission is asked for once when the answer is %s',
  async (dialogAnswer) => {
    cameraPermission.dialogAnswer = locationPermission.dialogAnswer = dialogAnswer;

    await launchApp();
    await restartApp();

    expect(getDialogCounts()).toEqual([1, 1]);
  },
);

test('a later launch opens on the AR View', async () => {
  await launchApp();

  await restartApp();

  expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
});

test('nothing is shown or written before the stored state has loaded', async () => {
  AsyncStorage.getItem.mockReturnValueOnce(new Promise(() => undefined));

  await renderApp();

  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

test.each(['/missing', '/radar/IDR999'])('the unknown path %s links to the AR View', async (path) => {
  await launchApp();
  await navigateTo(path);

  await pressControl('Open AR View');

  expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
});
