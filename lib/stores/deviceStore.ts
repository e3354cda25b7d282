import { create } from 'zustand';

import type { LocationState } from '@/lib/location/locationState';

interface DeviceState extends Pick<LocationState, 'locationAccess' | 'fixStatus' | 'fixSource'> {
  /** Null until it has been checked. */
  isCameraGranted: boolean | null;
}

/** What the device reports now. None of it is persisted. */
export const useDeviceStore = create<DeviceState>(() => ({
  isCameraGranted: null,
  locationAccess: null,
  fixStatus: 'waiting',
  fixSource: null,
}));
