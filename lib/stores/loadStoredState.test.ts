import AsyncStorage from '@react-native-async-storage/async-storage';

import storedStateV1 from '@/tests/data/stored-state-v1.json';

import { loadStoredState } from './loadStoredState';
import { useOnboardingStore } from './onboardingStore';
import { useOverlayStore } from './overlayStore';
import { useSettingsStore } from './settingsStore';
import { useVantageStore } from './vantageStore';

const STORE_ENTRIES = [
  ['rainward.settings', useSettingsStore],
  ['rainward.vantage', useVantageStore],
  ['rainward.overlays', useOverlayStore],
  ['rainward.onboarding', useOnboardingStore],
];

beforeEach(async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedStateV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  jest.clearAllMocks();
  await loadStoredState();
});

test.each(STORE_ENTRIES)('%s loads every field from format version 1', (key, store) => {
  expect(store.getState()).toEqual(storedStateV1[key].state);
});

test.each(STORE_ENTRIES)('%s is written in format version 1', async (key, store) => {
  await AsyncStorage.clear();

  await store.setState({});

  expect(JSON.parse(await AsyncStorage.getItem(key))).toEqual(storedStateV1[key]);
});

test('loading writes nothing', () => {
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe.each([
  ['truncated JSON', '{"state":{"rangePreference":2'],
  ['JSON of another shape', '[256]'],
])('stored settings of %s', (_fault, storedText) => {
  beforeEach(async () => {
    await AsyncStorage.setItem('rainward.settings', storedText);
    await loadStoredState();
  });

  test('fall back to the defaults', () => {
    expect(useSettingsStore.getState()).toEqual(useSettingsStore.getInitialState());
  });

  test('do not affect the overlays', () => {
    expect(useOverlayStore.getState()).toEqual(storedStateV1['rainward.overlays'].state);
  });
});

test('stored settings with some invalid fields keep the valid ones', async () => {
  const state = { radarOverrideId: 'IDR00', virtualHeightM: 'high', rangePreference: 256 };
  await AsyncStorage.setItem('rainward.settings', JSON.stringify({ state, version: 1 }));

  await loadStoredState();

  expect(useSettingsStore.getState()).toEqual({
    ...useSettingsStore.getInitialState(),
    rangePreference: 256,
  });
});
