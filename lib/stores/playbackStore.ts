import { create } from 'zustand';

import type { TimeCursor } from '@/lib/feed/timeline';

interface PlaybackState {
  cursorMs: TimeCursor;
  isPlaying: boolean;
}

/** Shared by every screen that has a playback bar. It is not persisted. */
export const usePlaybackStore = create<PlaybackState>(() => ({ cursorMs: null, isPlaying: false }));

/** Pauses on the newest frame. */
export function resetPlayback(): void {
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
}
