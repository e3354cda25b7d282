import type { LocationSource, Position } from '@/lib/geo/position';

const MAX_PRECISE_ACCURACY_M = 5000;

export interface LocationConditions {
  locationSource: LocationSource;
  position: Position | null;
  /** In GPS or Network mode, `position` is missing or is only the last known one. */
  isAwaitingFix: boolean;
  areServicesOff: boolean;
  isPermissionApproximate: boolean;
}

export function isPositionApproximate(conditions: LocationConditions): boolean {
  const { locationSource, position, isPermissionApproximate } = conditions;
  if (locationSource === 'manual' || !position) return false;
  return (
    isPermissionApproximate ||
    (locationSource === 'gps' && (position.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M)
  );
}
