import { useShallow } from 'zustand/react/shallow';

import type { RainAppearance } from '@/lib/map/mosaicRanks';
import { useSettingsStore } from '@/lib/stores/settingsStore';

export function useRainAppearance(): RainAppearance {
  return useSettingsStore(useShallow(({ normalise, opacityPct }) => ({ normalise, opacityPct })));
}
