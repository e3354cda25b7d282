import { useLayoutEffect } from 'react';

import { useActiveProduct } from '@/lib/hooks/useActiveProduct';
import { resetPlayback } from '@/lib/stores/playbackStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';

import { useIsForeground } from './useIsForeground';

/** A return from the background, another active radar and a switch of sample data each open on the newest frame. */
export function usePlaybackReset(): void {
  const isForeground = useIsForeground();
  const radarId = useActiveProduct()?.radar.id;
  const isSample = useSettingsStore((settings) => settings.sampleData);
  useLayoutEffect(() => resetPlayback(), [isForeground, radarId, isSample]);
}
