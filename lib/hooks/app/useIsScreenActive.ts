import { useIsFocused } from 'expo-router';

import { useIsForeground } from './useIsForeground';

/** Tabs stay mounted when hidden, so a screen runs its camera, sensors and timers only while this is true. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
