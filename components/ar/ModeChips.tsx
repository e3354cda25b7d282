import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { SampleBadge } from '@/components/SampleBadge';
import { useLocationConditions } from '@/lib/hooks/useLocationConditions';
import { useMinuteClock } from '@/lib/hooks/useMinuteClock';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { formatAge } from '@/lib/text/format';

/** Lasting modes are chips, so that they neither hide a notice nor are hidden by one. */
export function ModeChips(): ReactNode {
  const router = useRouter();
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { locationSource, position, isAwaitingFix } = useLocationConditions();
  const nowMs = useMinuteClock(true);

  return (
    <ChipRow>
      {isSample && <SampleBadge />}
      {!isSample && locationSource === 'manual' && (
        <Chip
          icon={LOCATION_SOURCE_ICONS.manual}
          label="Manual location"
          accessibilityHint="Opens the map"
          onPress={() => router.navigate('/map')}
        />
      )}
      {!isSample && position && isAwaitingFix && (
        <Chip icon="time-outline" label="Last known location" detail={formatAge(position.updatedAt, nowMs)} />
      )}
    </ChipRow>
  );
}
