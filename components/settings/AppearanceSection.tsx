import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { getProjectedDistanceKm, MIN_ELEVATION_DEG } from '@/lib/rain/skyProjection';
import { patchSettings, useSettingsStore } from '@/lib/stores/settingsStore';
import { OPACITY_LIMITS_PCT, VIRTUAL_HEIGHT_LIMITS_M } from '@/lib/stores/storedSchemas';
import { formatMetres, formatWholeKm } from '@/lib/text/format';

import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';

export function AppearanceSection(): ReactNode {
  const settings = useSettingsStore();
  const rangeKm = useActiveProduct()?.rangeKm ?? settings.rangePreference;
  const maxDistanceKm = Math.min(getProjectedDistanceKm(settings.virtualHeightM, MIN_ELEVATION_DEG), rangeKm);

  return (
    <Section title="Rain overlay">
      <SliderRow
        icon="swap-vertical-outline"
        label="Virtual height"
        description={`Shows rain up to ${formatWholeKm(maxDistanceKm)} away`}
        limits={VIRTUAL_HEIGHT_LIMITS_M}
        value={settings.virtualHeightM}
        valueText={formatMetres(settings.virtualHeightM)}
        onChange={(virtualHeightM) => patchSettings({ virtualHeightM })}
      />
      <SliderRow
        icon="contrast-outline"
        label="Overlay opacity"
        description="How solid the rain looks"
        limits={OPACITY_LIMITS_PCT}
        value={settings.opacityPct}
        valueText={`${settings.opacityPct}%`}
        onChange={(opacityPct) => patchSettings({ opacityPct })}
      />
      <SwitchRow
        icon="water-outline"
        label="Normalise rain"
        description="Makes light rain easier to see"
        value={settings.normalise}
        onChange={(normalise) => patchSettings({ normalise })}
      />
    </Section>
  );
}
