import { useEffect, useEffectEvent, useState } from 'react';

import type { DecodedFrame } from '@/lib/feed/radarFeed';
import type { RadarFrame } from '@/lib/source/radarSource';

const FRAME_DURATION_MS = 500;

export interface Playback {
  frame: DecodedFrame | null;
  frameIndex: number;
  frameCount: number;
  canPlay: boolean;
  isPlaying: boolean;
  togglePlayback: () => void;
  /** Pauses on the frame at `frameIndex`. */
  seekFrame: (frameIndex: number) => void;
}

/** `frames` is ordered oldest first. */
export function usePlayback(frames: DecodedFrame[]): Playback {
  // Null follows the newest frame. An index would name another frame after a refresh.
  const [selectedFrame, setSelectedFrame] = useState<RadarFrame | null>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(false);

  const newestIndex = frames.length - 1;
  const selectedIndex = frames.findIndex(
    (frame) => frame.timestamp === selectedFrame?.timestamp && frame.productId === selectedFrame.productId,
  );
  const frameIndex = selectedIndex >= 0 ? selectedIndex : Math.max(0, newestIndex);
  const canPlay = frames.length > 1;
  const isPlaying = isPlayRequested && canPlay;

  function selectFrame(index: number): void {
    setSelectedFrame(index < newestIndex ? frames[index] : null);
  }

  const advanceFrame = useEffectEvent(() => selectFrame((frameIndex + 1) % frames.length));

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => advanceFrame(), FRAME_DURATION_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  return {
    frame: frames.at(frameIndex) ?? null,
    frameIndex,
    frameCount: frames.length,
    canPlay,
    isPlaying,
    togglePlayback: () => setIsPlayRequested(!isPlaying),
    seekFrame(index) {
      setIsPlayRequested(false);
      selectFrame(Math.round(index));
    },
  };
}
