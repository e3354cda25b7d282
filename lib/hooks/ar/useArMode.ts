import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { getNextPlanViewMode, type PlanViewMode } from '@/lib/sky/planView';

import type { ThrottledAttitudeStore } from './useCameraAttitude';

export interface ArMode {
  planViewMode: PlanViewMode;
  /** False while the plan view is expanded. */
  isSkyVisible: boolean;
  isAligning: boolean;
  expandPlanView: () => void;
  /** It has no effect while the device is lowered. */
  collapsePlanView: () => void;
  toggleAlignment: () => void;
}

/** Follows the camera's pitch and the user's taps, and renders the caller only when the mode changes. */
export function useArMode(throttledAttitudeStore: ThrottledAttitudeStore, canAlign: boolean): ArMode {
  const [planViewStore] = useState(() => createStore<PlanViewMode>(() => 'compact'));
  const planViewMode = useStore(planViewStore);
  const [isAligning, setIsAligning] = useState(false);

  useEffect(
    () =>
      throttledAttitudeStore.subscribe(({ attitude }) => {
        if (attitude) planViewStore.setState((mode) => getNextPlanViewMode(mode, attitude.pitchDeg));
      }),
    [planViewStore, throttledAttitudeStore],
  );

  function collapsePlanView(): void {
    if (planViewMode === 'tapped') planViewStore.setState('compact');
  }

  return {
    planViewMode,
    isSkyVisible: planViewMode === 'compact',
    isAligning,
    expandPlanView: () => planViewStore.setState('tapped'),
    collapsePlanView,
    toggleAlignment() {
      setIsAligning(!isAligning && canAlign);
      collapsePlanView();
    },
  };
}
