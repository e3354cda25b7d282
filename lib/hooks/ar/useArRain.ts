import type { Nowcast } from '@/lib/feed/feedNowcast';
import type { DecodedFrame, RadarFeed } from '@/lib/feed/radarFeed';
import type { RainScene } from '@/lib/feed/rainScene';
import { useNowcast } from '@/lib/hooks/useNowcast';
import type { GroundLocation } from '@/lib/rain/rainSampler';

import { type ArTimeline, useArTimeline } from './useArTimeline';

/** The rain that the AR View shows. */
export interface ArRain extends ArTimeline {
  scene: RainScene;
  loopFrames: DecodedFrame[];
  /** Describes the present, whatever the time of `scene`. */
  nowcast: Nowcast | null;
  /** The rain that the nowcast names. Null away from the present, where that rain is somewhere else in `scene`. */
  target: GroundLocation | null;
  /** False when the scene's frame is stale or not the newest. */
  isCurrent: boolean;
  /** The feed's latest frame is stale. */
  isStale: boolean;
}

/** Returns null until there is a frame to show. */
export function useArRain(feed: RadarFeed | null): ArRain | null {
  const nowcast = useNowcast(feed);
  const { scene, ...timeline } = useArTimeline(feed, nowcast);
  if (!feed || !scene) return null;

  return {
    ...timeline,
    scene,
    loopFrames: feed.frames,
    nowcast,
    target: nowcast && timeline.isAtPresent ? nowcast.target : null,
    isCurrent: scene.frame === feed.currentFrame,
    isStale: feed.isStale,
  };
}
