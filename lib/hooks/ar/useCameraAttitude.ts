import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAttitudeTracker, INITIAL_STATUS, type AttitudeStatus } from '@/lib/attitude/attitudeTracker';
import type { CameraAttitude, WatchAttitude } from '@/lib/attitude/types';
import { useHeadingOffsetStore } from '@/lib/stores/headingOffsetStore';

const THROTTLE_INTERVAL_MS = 200;

interface ThrottledAttitudeState {
  attitude: CameraAttitude | null;
}

export type ThrottledAttitudeStore = StoreApi<ThrottledAttitudeState>;

interface CameraAttitudeState {
  /** Every filtered sample; null before the first sample and while stalled. */
  sharedAttitude: SharedValue<CameraAttitude | null>;
  /** The latest attitude, for text labels; updated at most five times a second. */
  throttledAttitudeStore: ThrottledAttitudeStore;
  status: AttitudeStatus;
}

/** Runs the motion sensors while mounted. Only a change of `status` renders the caller. */
export function useCameraAttitude(watchAttitude: WatchAttitude, declinationDeg: number): CameraAttitudeState {
  const sharedAttitude = useSharedValue<CameraAttitude | null>(null);
  const [throttledAttitudeStore] = useState(() =>
    createStore<ThrottledAttitudeState>(() => ({ attitude: null })),
  );
  const [status, setStatus] = useState<AttitudeStatus>(INITIAL_STATUS);
  const [tracker] = useState(() =>
    createAttitudeTracker({
      onAttitude: (attitude) => sharedAttitude.set(attitude),
      onStatusChange: setStatus,
    }),
  );

  useEffect(() => tracker.setDeclination(declinationDeg), [tracker, declinationDeg]);

  // A subscription, so that a drag does not render the caller.
  useEffect(() => {
    tracker.setHeadingOffset(useHeadingOffsetStore.getState().offsetDeg);
    return useHeadingOffsetStore.subscribe(({ offsetDeg }) => tracker.setHeadingOffset(offsetDeg));
  }, [tracker]);

  useEffect(() => tracker.startSensors(watchAttitude), [tracker, watchAttitude]);

  useEffect(() => {
    // Reads the tracker, because reading a shared value blocks the JavaScript thread on the UI thread.
    const timer = setInterval(() => {
      const attitude = tracker.getAttitude();
      if (attitude !== throttledAttitudeStore.getState().attitude)
        throttledAttitudeStore.setState({ attitude });
    }, THROTTLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tracker, throttledAttitudeStore]);

  return { sharedAttitude, throttledAttitudeStore, status };
}
