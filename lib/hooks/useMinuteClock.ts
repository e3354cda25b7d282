import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 5000;

function getMinuteStartMs(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns the start of the current minute. While `isTicking`, each new minute renders the caller. */
export function useMinuteClock(isTicking: boolean): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = isTicking ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isTicking],
  );
  return useSyncExternalStore(subscribe, getMinuteStartMs);
}
