import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { getNextPlanViewMode, type PlanViewMode } from '@/lib/sky/planView';

import type { ThrottledAttitudeStore } from './useCameraAttitude';

/** Follows the camera's pitch, and renders the caller only when the mode changes. */
export function usePlanViewMode(
  throttledAttitudeStore: ThrottledAttitudeStore,
): [mode: PlanViewMode, setMode: (mode: PlanViewMode) => void] {
  const [modeStore] = useState(() => createStore<PlanViewMode>(() => 'compact'));

  useEffect(
    () =>
      throttledAttitudeStore.subscribe(({ attitude }) => {
        if (attitude) modeStore.setState((mode) => getNextPlanViewMode(mode, attitude.pitchDeg));
      }),
    [modeStore, throttledAttitudeStore],
  );

  return [useStore(modeStore), modeStore.setState];
}
