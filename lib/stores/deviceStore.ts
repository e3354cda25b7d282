import { create } from 'zustand';

import type { LocationAccess } from '@/lib/dependencies';

interface DeviceState {
  /** Null until it has been checked. */
  isCameraGranted: boolean | null;
  /** Null from entering the background until it has been checked again. */
  locationAccess: LocationAccess | null;
  /** `timedOut` after 10 s without a fresh position, or when the watch fails. */
  fixStatus: 'waiting' | 'timedOut' | 'fresh';
}

/** What the device reports now. None of it is persisted. */
export const useDeviceStore = create<DeviceState>(() => ({
  isCameraGranted: null,
  locationAccess: null,
  fixStatus: 'waiting',
}));
