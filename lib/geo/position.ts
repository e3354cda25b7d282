import type { LatLon } from './sphere';

export type DeviceLocationSource = 'gps' | 'network';
export type LocationSource = DeviceLocationSource | 'manual';

export interface Position extends LatLon {
  /** Null for a point placed by hand. */
  accuracyM: number | null;
  /** ISO time of the fix or the placement. */
  updatedAt: string;
}
