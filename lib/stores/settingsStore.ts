import { createPersistedStore } from './createPersistedStore';
import { type Settings, settingsSchema } from './storedSchemas';

export const useSettingsStore = createPersistedStore('rainward.settings', settingsSchema);

export function patchSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

/** Sets the override, or with null the automatic choice. Choosing a radar ends sample mode. */
export function chooseRadar(radarOverrideId: string | null): void {
  patchSettings({ radarOverrideId, sampleData: false });
}
