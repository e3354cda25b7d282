import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { TimeCursor } from '@/lib/feed/timeline';

interface PlaybackState {
  cursorMs: TimeCursor;
  isPlaying: boolean;
}

export type PlaybackStore = UseBoundStore<StoreApi<PlaybackState>>;

export function createPlaybackStore(): PlaybackStore {
  return create<PlaybackState>(() => ({ cursorMs: null, isPlaying: false }));
}

/** The cursor on the observed frames, shared by every screen that has a playback bar. It is not persisted. */
export const usePlaybackStore = createPlaybackStore();

/** Pauses on the newest frame. */
export function resetPlayback(): void {
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
}
