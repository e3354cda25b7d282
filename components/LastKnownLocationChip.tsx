import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useLocationConditions } from '@/lib/hooks/location/useLocationConditions';
import { formatAge } from '@/lib/text/format';

/** Says how old the vantage point is, until a fresh fix arrives. */
export function LastKnownLocationChip(): ReactNode {
  const { position, isAwaitingFix } = useLocationConditions();
  const nowMs = useMinuteClock(isAwaitingFix);
  if (!position || !isAwaitingFix) return null;

  return (
    <Chip icon="time-outline" label="Last known location" detail={formatAge(position.updatedAt, nowMs)} />
  );
}
