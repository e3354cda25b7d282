import type { ReactNode } from 'react';

import { LOCATION_SOURCE_ICONS } from '@/components/locationSourceIcons';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import type { VantageOrigin } from '@/lib/location/locationConditions';
import { formatAge } from '@/lib/text/format';
import { VANTAGE_ORIGIN_LABELS } from '@/lib/text/locationLabels';

const ICON_BY_ORIGIN: Record<VantageOrigin, IconName> = {
  gps: LOCATION_SOURCE_ICONS.gps,
  network: LOCATION_SOURCE_ICONS.network,
  lastKnownFix: 'time-outline',
  manualFix: LOCATION_SOURCE_ICONS.manual,
  pin: LOCATION_SOURCE_ICONS.manual,
  radarSite: 'radio-outline',
};

interface LocationChipProps {
  onPress?: () => void;
  accessibilityHint?: string;
}

/** Names where the vantage point came from, with the age of a fix that is not being updated. */
export function LocationChip(pressProps: LocationChipProps): ReactNode {
  const { position, origin } = useLocationConditions();
  const hasAge = origin === 'lastKnownFix' || origin === 'manualFix';
  const nowMs = useMinuteClock(hasAge);
  if (!position || !origin) return null;

  return (
    <Chip
      icon={ICON_BY_ORIGIN[origin]}
      label={VANTAGE_ORIGIN_LABELS[origin]}
      detail={hasAge ? formatAge(position.updatedAt, nowMs) : undefined}
      {...pressProps}
    />
  );
}
