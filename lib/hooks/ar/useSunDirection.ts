import { useMemo } from 'react';

import { findSunDirection, type SunDirection } from '@/lib/attitude/sunDirection';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { useVantageStore } from '@/lib/stores/vantageStore';

/** The sun is seen from the phone's own position, which a manual or sample vantage point need not be. */
export function useSunDirection(): SunDirection | null {
  const nowMs = useMinuteClock(true);
  const deviceFix = useVantageStore((state) => state.lastDevicePosition);
  return useMemo(() => findSunDirection(deviceFix, nowMs), [deviceFix, nowMs]);
}
