import type { Nowcast } from '@/lib/feed/feedNowcast';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import type { RainScene } from '@/lib/feed/rainScene';
import { findFrameAt, getStepTimesMs } from '@/lib/feed/timeline';
import { type Playback, usePlayback } from '@/lib/hooks/usePlayback';

import { type Estimate, useEstimate } from './useEstimate';
import { useRainScene } from './useRainScene';

export interface ArTimeline {
  scene: RainScene | null;
  /** Of the observed frames. */
  playback: Playback;
  estimate: Estimate;
  isPlaying: boolean;
  /** The view is paused on the latest observation. */
  isAtPresent: boolean;
}

/** Chooses what the AR View draws: the observed frame at the cursor, or a step of the estimate. */
export function useArTimeline(feed: RadarFeed | null, nowcast: Nowcast | null): ArTimeline {
  const frames = feed?.frames ?? [];
  const playback = usePlayback(getStepTimesMs(frames));
  const frame = findFrameAt(frames, playback.timeMs);
  const observedScene = useRainScene(frame);
  const estimate = useEstimate(nowcast);
  const isPlaying = playback.isPlaying || estimate.playback.isPlaying;

  return {
    scene: estimate.scene ?? observedScene,
    playback,
    estimate,
    isPlaying,
    isAtPresent: !estimate.scene && !isPlaying && frame === feed?.latestFrame,
  };
}
