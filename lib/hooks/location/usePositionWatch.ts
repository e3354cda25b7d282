import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';
import { useIsForeground } from '@/lib/hooks/app/useIsForeground';
import { selectWatchedSource } from '@/lib/location/vantage';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { dispatchLocationEvent } from '@/lib/stores/locationActions';
import { useSettingsStore } from '@/lib/stores/settingsStore';

const FIX_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 10_000;

/** Runs the app's one position watch, unless the mode is Manual, sample data is on, or the app is hidden. */
export function usePositionWatch(): void {
  const { watchPosition } = useDependencies();
  const isForeground = useIsForeground();
  const source = useSettingsStore((settings) => (isForeground ? selectWatchedSource(settings) : null));
  const locationAccess = useDeviceStore((state) => state.locationAccess);
  const [hasWatchFailed, setHasWatchFailed] = useState(false);

  useEffect(() => {
    if (!source) return;
    const timer = setTimeout(() => dispatchLocationEvent({ type: 'fixTimedOut' }), FIX_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      dispatchLocationEvent({ type: 'watchStopped' });
    };
  }, [source]);

  useEffect(() => {
    if (!source || !locationAccess?.isGranted || hasWatchFailed) return;
    return watchPosition(source, {
      onPosition: (position) => dispatchLocationEvent({ type: 'fixReceived', source, position }),
      onLastKnownPosition: (position) =>
        dispatchLocationEvent({ type: 'lastKnownFixReceived', source, position }),
      onError() {
        dispatchLocationEvent({ type: 'watchFailed' });
        setHasWatchFailed(true);
      },
    });
  }, [hasWatchFailed, locationAccess, source, watchPosition]);

  useEffect(() => {
    if (!hasWatchFailed || !source) return;
    const timer = setTimeout(() => setHasWatchFailed(false), RESTART_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasWatchFailed, source]);
}
