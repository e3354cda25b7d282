import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { SampleBadge } from '@/components/SampleBadge';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Lasting modes are chips, so that they neither hide a notice nor are hidden by one. */
export function ModeChips({ hasCompass }: { hasCompass: boolean }): ReactNode {
  const router = useRouter();
  const { sampleData, locationSource } = useSettingsStore();

  return (
    <ChipRow>
      {sampleData && <SampleBadge />}
      {!sampleData && locationSource === 'manual' && (
        <Chip
          icon={LOCATION_SOURCE_ICONS.manual}
          label="Manual location"
          accessibilityHint="Opens the map"
          onPress={() => router.navigate('/map')}
        />
      )}
      {!hasCompass && <Chip icon="swap-horizontal" label="Compass not available · drag to turn" />}
    </ChipRow>
  );
}
