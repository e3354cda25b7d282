import { useMemo } from 'react';

import { createRainSceneCache, type RainScene } from '@/lib/radar/rainScene';
import type { DecodedFrame } from '@/lib/radar/radarFeed';

import { useVantagePoint } from './useVantagePoint';

export function useRainScene(frame: DecodedFrame | null): RainScene | null {
  const vantage = useVantagePoint();
  const getScene = useMemo(() => vantage && createRainSceneCache(vantage), [vantage]);
  return frame && getScene && getScene(frame);
}
