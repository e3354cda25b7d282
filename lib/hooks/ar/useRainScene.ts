import { useMemo } from 'react';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import { createRainSceneCache, type ObservedScene } from '@/lib/feed/rainScene';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';

export function useRainScene(frame: DecodedFrame | null): ObservedScene | null {
  const vantage = useVantagePoint();
  const getScene = useMemo(() => vantage && createRainSceneCache(vantage), [vantage]);
  return frame && getScene && getScene(frame);
}
