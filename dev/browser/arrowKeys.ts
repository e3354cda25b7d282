import { clamp } from '@/lib/geo/clamp';

import type { FakePoseStore } from '../fakes/fakePoseStore';

const STEP_DEG = 3;
const MAX_PITCH_DEG = 90;

const DIRECTIONS_BY_KEY: Record<string, { heading: number; pitch: number } | undefined> = {
  ArrowLeft: { heading: -1, pitch: 0 },
  ArrowRight: { heading: 1, pitch: 0 },
  ArrowUp: { heading: 0, pitch: 1 },
  ArrowDown: { heading: 0, pitch: -1 },
};

/** Turns and tilts the fake phone with the arrow keys. */
export function bindArrowKeys(poseStore: FakePoseStore): void {
  window.addEventListener('keydown', ({ key }) => {
    const direction = DIRECTIONS_BY_KEY[key];
    if (!direction) return;
    poseStore.setState(({ headingDeg, pitchDeg }) => ({
      headingDeg: headingDeg + direction.heading * STEP_DEG,
      pitchDeg: clamp(pitchDeg + direction.pitch * STEP_DEG, -MAX_PITCH_DEG, MAX_PITCH_DEG),
    }));
  });
}
