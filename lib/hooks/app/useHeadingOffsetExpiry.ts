import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import { resetHeadingOffset } from '@/lib/stores/headingOffsetStore';

import { useIsForeground } from './useIsForeground';

const MAX_BACKGROUND_DURATION_MS = 10 * millisecondsInMinute;

/** A compass error is local to the phone's surroundings, so its correction expires in the background. */
export function useHeadingOffsetExpiry(): void {
  const isForeground = useIsForeground();

  // Timers do not run in the background, so the duration is measured on the return.
  useEffect(() => {
    if (isForeground) return;
    const backgroundStartMs = Date.now();
    return () => {
      if (Date.now() - backgroundStartMs >= MAX_BACKGROUND_DURATION_MS) resetHeadingOffset();
    };
  }, [isForeground]);
}
