import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { expectCurrentRain } from './screenState';
import { radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  launchApp,
  moveDevice,
  navigateTo,
  pressControl,
  readStoredState,
  renderApp,
  writeStoredState,
} from '../support/app';
import { DEFAULT_POSITION } from '../support/geography';
import { moveSlider, toggleSwitch } from '../support/settings';

const SETTINGS_KEY = 'rainward.settings';

const getItem = AsyncStorage.getItem.getMockImplementation();
const setItem = AsyncStorage.setItem.getMockImplementation();

function restoreStorage() {
  AsyncStorage.getItem.mockImplementation(getItem);
  AsyncStorage.setItem.mockImplementation(setItem);
}

beforeEach(() => radarServerMock.setListing({ frameCount: 1 }));
afterEach(restoreStorage);

describe('a setting that cannot be saved', () => {
  beforeEach(async () => {
    await launchApp();
    AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
    await toggleSwitch('Normalise rain');
  });

  test('shows the failure', () => {
    expect(screen.getByText('Rainward can’t save changes. Your storage may be full.')).toBeOnTheScreen();
  });

  test('is stored by the next save that succeeds', async () => {
    restoreStorage();

    await moveSlider('Overlay opacity', 40);

    expect(await readStoredState('settings')).toMatchObject({ normalise: true, opacityPct: 40 });
  });
});

describe('unreadable stored settings', () => {
  let consoleErrorSpy;

  beforeEach(async () => {
    // React logs the error that the boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    await writeStoredState('settings', { opacityPct: 35 });
    await writeStoredState('onboarding', { hasCompletedGate: true });
    AsyncStorage.setItem.mockClear();
    AsyncStorage.getItem.mockImplementation((key) =>
      key === SETTINGS_KEY ? Promise.reject(new Error('database is locked')) : getItem(key),
    );
    await renderApp();
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('show the error screen, also after a failed "Try again"', async () => {
    await pressControl('Try again');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('cause no write', () => {
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  test('load on "Try again" once they are readable', async () => {
    restoreStorage();

    await pressControl('Try again');

    expectCurrentRain();
    await navigateTo('/settings');
    expect(screen.getByText('35%')).toBeOnTheScreen();
  });
});

test('position fixes that cannot be saved are reported once, not at every fix', async () => {
  await launchApp();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  await moveDevice(DEFAULT_POSITION);
  expect(screen.getByText(/can’t save/)).toBeOnTheScreen();
  await advanceTime(5000);

  await moveDevice(DEFAULT_POSITION);

  expect(screen.queryByText(/can’t save/)).toBeNull();
});
