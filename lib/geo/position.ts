import type { LatLon } from './sphere';

export type DeviceLocationSource = 'gps' | 'network';
export type LocationSource = DeviceLocationSource | 'manual';

export interface Position extends LatLon {
  /** Null for a point placed by hand. */
  accuracyM: number | null;
  /** ISO time of the fix or the placement. */
  updatedAt: string;
}

/** A clock change can put `position` in the future, so the age is absolute. */
export function getPositionAgeMs(position: Position, nowMs: number): number {
  return Math.abs(nowMs - Date.parse(position.updatedAt));
}
