import { useMemo } from 'react';

import { getDeclinationDeg } from '@/lib/attitude/declination';
import { useMinuteClock } from '@/lib/hooks/app/useMinuteClock';
import { selectDeclinationPoint } from '@/lib/location/vantage';
import { useVantageStore } from '@/lib/stores/vantageStore';

/** The compass reads the field where the phone is, which a manual or sample vantage point need not be. */
export function useDeclinationDeg(): number {
  const nowMs = useMinuteClock(false);
  const point = useVantageStore((state) => selectDeclinationPoint(state, nowMs));
  return useMemo(() => (point ? getDeclinationDeg(point, new Date()) : 0), [point]);
}
