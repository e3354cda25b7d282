import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { advanceCursor, findStepIndex, getCursorAtStep } from '@/lib/feed/timeline';
import { type PlaybackStore, usePlaybackStore } from '@/lib/stores/playbackStore';

const STEP_DURATION_MS = 500;

export interface Playback {
  /** The time of the step at the cursor, or null if there are no steps. */
  timeMs: number | null;
  stepIndex: number;
  stepCount: number;
  canPlay: boolean;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Pauses on the step at `stepIndex`. */
  seekStep: (stepIndex: number) => void;
}

/** Moves the cursor along the ascending `stepTimesMs`. Each caller runs a timer, so mount one for each `store`. */
export function usePlayback(stepTimesMs: number[], store: PlaybackStore = usePlaybackStore): Playback {
  const { cursorMs, isPlaying: isPlayRequested } = useStore(store);
  const stepIndex = findStepIndex(stepTimesMs, cursorMs);
  const canPlay = stepTimesMs.length > 1;
  const isPlaying = isPlayRequested && canPlay;

  const advanceStep = useEffectEvent(() =>
    store.setState({ cursorMs: advanceCursor(stepTimesMs, cursorMs) }),
  );

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => advanceStep(), STEP_DURATION_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    timeMs: stepTimesMs.at(stepIndex) ?? null,
    stepIndex,
    stepCount: stepTimesMs.length,
    canPlay,
    isPlaying,
    togglePlayback: () => store.setState({ isPlaying: !isPlaying }),
    seekStep: (index) =>
      store.setState({
        isPlaying: false,
        cursorMs: getCursorAtStep(stepTimesMs, Math.round(index)),
      }),
  };
}
