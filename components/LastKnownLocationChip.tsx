import type { ReactNode } from 'react';

import { useLocationConditions } from '@/lib/hooks/useLocationConditions';
import { useMinuteClock } from '@/lib/hooks/useMinuteClock';
import { formatAge } from '@/lib/text/format';

import { Chip } from './Chip';

/** Says how old the vantage point is, until a fresh fix arrives. */
export function LastKnownLocationChip(): ReactNode {
  const { position, isAwaitingFix } = useLocationConditions();
  const nowMs = useMinuteClock(isAwaitingFix);
  if (!position || !isAwaitingFix) return null;

  return (
    <Chip icon="time-outline" label="Last known location" detail={formatAge(position.updatedAt, nowMs)} />
  );
}
