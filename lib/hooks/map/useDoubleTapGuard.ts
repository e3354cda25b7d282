import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns a function that calls `action`, except for the second tap of a double tap. */
export function useDoubleTapGuard<Argument>(
  action: (argument: Argument) => void,
): (argument: Argument) => void {
  const lastCallMsRef = useRef(0);

  return (argument) => {
    if (Math.abs(Date.now() - lastCallMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallMsRef.current = Date.now();
    action(argument);
  };
}
