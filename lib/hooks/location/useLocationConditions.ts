import { useShallow } from 'zustand/react/shallow';

import { getLocationConditions, type LocationConditions } from '@/lib/location/locationConditions';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { useVantageStore } from '@/lib/stores/vantageStore';

export function useLocationConditions(): LocationConditions {
  const settings = useSettingsStore(
    useShallow(({ locationSource, sampleData }) => ({ locationSource, sampleData })),
  );
  const vantageState = useVantageStore();
  const deviceState = useDeviceStore();
  return getLocationConditions({ ...settings, ...vantageState, ...deviceState });
}
