import { createPersistedStore } from './createPersistedStore';
import { type Settings, settingsSchema } from './storedSchemas';
import { showToast } from './toastStore';

export const useSettingsStore = createPersistedStore('rainward.settings', settingsSchema);

export function patchSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

/** For a choice that has no effect on sample data. The message reports that it also ended sample mode. */
export function endSampleMode(): void {
  if (!useSettingsStore.getState().sampleData) return;
  patchSettings({ sampleData: false });
  showToast('Sample data is now off.');
}

export function chooseRange(rangePreference: Settings['rangePreference']): void {
  patchSettings({ rangePreference });
  endSampleMode();
}

/** Sets the override, or with null the automatic choice. */
export function chooseRadar(radarOverrideId: string | null): void {
  patchSettings({ radarOverrideId });
  endSampleMode();
}
