import type { ReactNode } from 'react';

import { LocationChip } from '@/components/LocationChip';
import { SampleBadge } from '@/components/SampleBadge';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { usePinPlacement } from '@/lib/hooks/location/usePinPlacement';
import { useSettingsStore } from '@/lib/stores/settingsStore';

/** Shows when the vantage point may not be where the user is. It is a chip so that no notice hides it. */
export function VantageChip(): ReactNode {
  const isSample = useSettingsStore((settings) => settings.sampleData);
  const { locationSource, isAwaitingFix } = useLocationConditions();
  const { hasMap, openPlacementScreen } = usePinPlacement();

  if (isSample) return <SampleBadge />;
  if (locationSource !== 'manual') return isAwaitingFix && <LocationChip />;
  return (
    <LocationChip
      accessibilityHint={hasMap ? 'Opens the map' : 'Opens the list of radars'}
      onPress={openPlacementScreen}
    />
  );
}
