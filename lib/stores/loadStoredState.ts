import { useOnboardingStore } from './onboardingStore';
import { useOverlayStore } from './overlayStore';
import { useSettingsStore } from './settingsStore';
import { useVantageStore } from './vantageStore';

const PERSISTED_STORES = [useSettingsStore, useVantageStore, useOverlayStore, useOnboardingStore];

/** Rejects if storage cannot be read: to run on the defaults would overwrite the user's state. */
export async function loadStoredState(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  const failedStore = PERSISTED_STORES.find((store) => !store.persist.hasHydrated());
  if (failedStore)
    throw new Error(`AsyncStorage could not read the key "${failedStore.persist.getOptions().name}"`);
}
