import type { AttitudeStatus } from '@/lib/attitude/attitudeTracker';
import type { DecodedFrame, RadarFeed } from '@/lib/radar/radarFeed';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useDismissedNoticeStore } from '@/lib/stores/dismissedNoticeStore';
import { useSettingsStore } from '@/lib/stores/settingsStore';
import {
  CALIBRATION_NOTICE,
  CAMERA_DENIED_NOTICE,
  CAMERA_FAILED_NOTICE,
  getApproximatePositionNotice,
  getFeedNotice,
  getRangeFallbackNotice,
  LOCATION_OFF_NOTICE,
  type Notice,
  STALLED_SENSORS_NOTICE,
} from '@/lib/text/notices';

import { useLocationConditions } from './useLocationConditions';

interface ArConditions {
  feed: RadarFeed | null;
  frame: DecodedFrame | null;
  attitudeStatus: AttitudeStatus;
  hasCameraFailed: boolean;
}

/** Returns the most serious notice that the user has not dismissed. */
export function useArNotice({ feed, frame, attitudeStatus, hasCameraFailed }: ArConditions): Notice | null {
  const location = useLocationConditions();
  const isLive = useSettingsStore((settings) => !settings.sampleData);
  const rangePreference = useSettingsStore((settings) => settings.rangePreference);
  const isCameraDenied = useDeviceStore((state) => state.isCameraGranted === false);
  const dismissedMessages = useDismissedNoticeStore((state) => state.messages);

  // Hidden rain comes first, then old rain, then misplaced rain, then whatever leaves the rain correct.
  const notices = [
    attitudeStatus === 'stalled' ? STALLED_SENSORS_NOTICE : null,
    feed ? getFeedNotice(feed, frame) : null,
    isLive && location.position && location.areServicesOff ? LOCATION_OFF_NOTICE : null,
    attitudeStatus === 'uncalibrated' ? CALIBRATION_NOTICE : null,
    isLive ? getApproximatePositionNotice(location) : null,
    isCameraDenied ? CAMERA_DENIED_NOTICE : null,
    hasCameraFailed ? CAMERA_FAILED_NOTICE : null,
    isLive && feed ? getRangeFallbackNotice(feed.product, rangePreference) : null,
  ];
  return notices.find((notice) => notice && !dismissedMessages.includes(notice.message)) ?? null;
}
