import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useIsForeground } from './useIsForeground';

const POLL_INTERVAL_MS = 5000;

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the start of the current minute. While `isTicking`, each new minute renders the caller. */
export function useMinuteClock(isTicking: boolean): number {
  // A return to the foreground renders the caller at once: hours may have passed since the last poll.
  const isPolling = useIsForeground() && isTicking;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isPolling ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isPolling],
  );
  return useSyncExternalStore(subscribe, getMinuteStartMs);
}
