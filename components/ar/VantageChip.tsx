import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LastKnownLocationChip } from '@/components/LastKnownLocationChip';
import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { SampleBadge } from '@/components/SampleBadge';
import { Chip } from '@/components/ui/Chip';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Shows when the vantage point may not be where the user is. It is a chip so that no notice hides it. */
export function VantageChip(): ReactNode {
  const router = useRouter();
  const { sampleData, locationSource } = useSettingsStore();

  if (sampleData) return <SampleBadge />;
  if (locationSource !== 'manual') return <LastKnownLocationChip />;
  return (
    <Chip
      icon={LOCATION_SOURCE_ICONS.manual}
      label="Manual location"
      accessibilityHint="Opens the map"
      onPress={() => router.navigate('/map')}
    />
  );
}
