import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';

import type { Nowcast } from '@/lib/feed/feedNowcast';
import { createEstimatedScenes, type EstimatedScene } from '@/lib/feed/rainScene';
import { type Playback, usePlayback } from '@/lib/hooks/usePlayback';
import { ESTIMATE_LEADS_MIN } from '@/lib/nowcast/estimate';
import { createPlaybackStore, resetPlayback } from '@/lib/stores/playbackStore';

const STEP_TIMES_MS = ESTIMATE_LEADS_MIN.map((leadMin) => leadMin * millisecondsInMinute);

export interface Estimate {
  isAvailable: boolean;
  /** Null while the view shows observed frames. */
  scene: EstimatedScene | null;
  playback: Playback;
  toggleEstimate: () => void;
}

/** The mode and its cursor are local state, so leaving the view returns to the present. */
export function useEstimate(nowcast: Nowcast | null): Estimate {
  const [isActive, setIsActive] = useState(false);
  const [playbackStore] = useState(createPlaybackStore);
  const playback = usePlayback(isActive ? STEP_TIMES_MS : [], playbackStore);
  const scenes = useMemo(() => nowcast && createEstimatedScenes(nowcast), [nowcast]);
  if (isActive && !scenes) setIsActive(false);

  function toggleEstimate(): void {
    resetPlayback();
    playbackStore.setState({ cursorMs: STEP_TIMES_MS[0], isPlaying: false });
    setIsActive(!isActive);
  }

  return {
    isAvailable: scenes !== null,
    scene: isActive && scenes ? scenes[playback.stepIndex] : null,
    playback,
    toggleEstimate,
  };
}
