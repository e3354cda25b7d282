import { create } from 'zustand';

import { getAngleDifferenceDeg } from '@/lib/geo/angles';

/** The user's correction of the compass, in [-180, 180). Without a compass it is the whole heading. */
export const useHeadingOffsetStore = create<{ offsetDeg: number }>(() => ({ offsetDeg: 0 }));

export function rotateHeading(deltaDeg: number): void {
  useHeadingOffsetStore.setState(({ offsetDeg }) => ({
    offsetDeg: getAngleDifferenceDeg(0, offsetDeg + deltaDeg),
  }));
}

export function resetHeadingOffset(): void {
  useHeadingOffsetStore.setState({ offsetDeg: 0 });
}
