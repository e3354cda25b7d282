import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createNowcast, getLatestFrameStatus, type Nowcast, selectMotion } from '@/lib/feed/feedNowcast';
import { getAgeMin } from '@/lib/feed/frameAge';
import type { RadarFeed } from '@/lib/feed/radarFeed';
import { getMotionQuery } from '@/lib/frames/motionQuery';
import { useVantagePoint } from '@/lib/hooks/location/useVantagePoint';

/** Null until there is a frame and a vantage point. Request `feed` with at least `TRACKED_FRAME_COUNT` frames. */
export function useNowcast(feed: RadarFeed | null): Nowcast | null {
  const vantage = useVantagePoint();
  const { data: trackedMotion } = useQuery(getMotionQuery(feed?.frames ?? []));

  // `feed` is a new object in each render, so the memo depends on these values instead.
  const frame = feed?.latestFrame;
  const motion = feed && selectMotion(feed, trackedMotion);
  const frameStatus = feed && getLatestFrameStatus(feed);
  const ageMin = frame ? getAgeMin(frame, feed.nowMs) : 0;

  return useMemo(
    () =>
      frame && vantage && motion && frameStatus
        ? createNowcast(frame, vantage, { ageMin, frameStatus, motion })
        : null,
    [ageMin, frame, frameStatus, motion, vantage],
  );
}
