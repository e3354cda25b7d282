import { millisecondsInDay } from 'date-fns/constants';

import { type DeviceLocationSource, getPositionAgeMs, type Position } from '@/lib/geo/position';

import type { LocationState } from './locationState';

type SavedPositions = Pick<LocationState, 'manualPosition' | 'lastDevicePosition'>;

/** Manual mode without a pin uses the last fix, which no watch replaces in that mode. */
export function selectSavedVantage(
  { manualPosition, lastDevicePosition }: SavedPositions,
  locationSource: LocationState['locationSource'],
): Position | null {
  return locationSource === 'manual' ? (manualPosition ?? lastDevicePosition) : lastDevicePosition;
}

/** Returns the source to run a position watch on, or null for no watch. */
export function selectWatchedSource({
  locationSource,
  sampleData,
}: Pick<LocationState, 'locationSource' | 'sampleData'>): DeviceLocationSource | null {
  return sampleData || locationSource === 'manual' ? null : locationSource;
}

/** Returns the best estimate of where the phone is: a fix under a day old, else the pin, else an older fix. */
export function selectDeclinationPoint(
  { manualPosition, lastDevicePosition }: SavedPositions,
  nowMs: number,
): Position | null {
  const isFixRecent = lastDevicePosition && getPositionAgeMs(lastDevicePosition, nowMs) < millisecondsInDay;
  return isFixRecent ? lastDevicePosition : (manualPosition ?? lastDevicePosition);
}
