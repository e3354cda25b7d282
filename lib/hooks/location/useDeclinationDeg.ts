import { useMemo } from 'react';

import { getDeclinationDeg } from '@/lib/attitude/declination';
import { useVantageStore } from '@/lib/stores/vantageStore';

/** The compass reads the field where the phone is, which a manual or sample vantage point need not be. */
export function useDeclinationDeg(): number {
  const point = useVantageStore((state) => state.lastDevicePosition ?? state.manualPosition);
  return useMemo(() => (point ? getDeclinationDeg(point, new Date()) : 0), [point]);
}
