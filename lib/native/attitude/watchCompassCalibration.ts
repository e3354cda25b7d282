import { watchHeadingAsync } from 'expo-location';

import type { CompassStatus } from '@/lib/attitude/types';

/** expo-location grades accuracy from 0 to 3. On iOS, 1 or less is an uncertainty over 35°. */
const MAX_POOR_ACCURACY = 1;
/** Accuracy starts at 0 on Android, and drops briefly near metal. */
export const POOR_ACCURACY_DELAY_MS = 3000;

/**
 * Reports `uncalibrated` once compass accuracy has stayed poor, and `available` whenever it is good. Without
 * location permission it reports nothing. Returns the stop function.
 */
export function watchCompassCalibration(onStatus: (status: CompassStatus) => void): () => void {
  let isStopped = false;
  let poorAccuracyTimer: ReturnType<typeof setTimeout> | undefined;

  function handleAccuracy(accuracy: number): void {
    if (isStopped) return;
    if (accuracy <= MAX_POOR_ACCURACY) {
      poorAccuracyTimer ??= setTimeout(() => onStatus('uncalibrated'), POOR_ACCURACY_DELAY_MS);
    } else {
      clearTimeout(poorAccuracyTimer);
      poorAccuracyTimer = undefined;
      onStatus('available');
    }
  }

  const pendingSubscription = watchHeadingAsync(
    ({ accuracy }) => handleAccuracy(accuracy),
    // iOS ends the watch with an error when it cannot determine a heading.
    () => handleAccuracy(0),
  ).catch(() => null); // iOS rejects without location permission.

  return () => {
    isStopped = true;
    clearTimeout(poorAccuracyTimer);
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
