import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';
import type { Position } from '@/lib/geo/position';
import { useIsForeground } from '@/lib/hooks/app/useIsForeground';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import { recordDevicePosition, useVantageStore } from '@/lib/stores/vantageStore';

const FIX_TIMEOUT_MS = 10_000;
const RESTART_DELAY_MS = 10_000;
const MAX_FRESH_FIX_AGE_MS = millisecondsInMinute;

function isFreshFix(position: Position | null): boolean {
  return position !== null && Math.abs(Date.now() - Date.parse(position.updatedAt)) <= MAX_FRESH_FIX_AGE_MS;
}

function handlePosition(position: Position): void {
  recordDevicePosition(position);
  if (isFreshFix(position)) useDeviceStore.setState({ fixStatus: 'fresh' });
}

function markFixTimedOut(): void {
  useDeviceStore.setState({ fixStatus: 'timedOut' });
}

/** Runs the app's one position watch, unless the mode is Manual, sample data is on, or the app is hidden. */
export function usePositionWatch(): void {
  const { watchPosition } = useDependencies();
  const isForeground = useIsForeground();
  const source = useSettingsStore(({ locationSource, sampleData }) =>
    isForeground && !sampleData && locationSource !== 'manual' ? locationSource : null,
  );
  const locationAccess = useDeviceStore((state) => state.locationAccess);
  const [hasWatchFailed, setHasWatchFailed] = useState(false);

  useEffect(() => {
    if (!source) return;
    const { lastDevicePosition } = useVantageStore.getState();
    useDeviceStore.setState({ fixStatus: isFreshFix(lastDevicePosition) ? 'fresh' : 'waiting' });
    const timer = setTimeout(() => {
      if (useDeviceStore.getState().fixStatus === 'waiting') markFixTimedOut();
    }, FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [source]);

  useEffect(() => {
    if (!source || !locationAccess?.isGranted || hasWatchFailed) return;
    return watchPosition(source, {
      onPosition: handlePosition,
      onError() {
        markFixTimedOut();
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
