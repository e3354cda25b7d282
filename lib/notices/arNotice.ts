import type { AttitudeStatus } from '@/lib/attitude/attitudeTracker';
import type { ActiveFeed } from '@/lib/feed/failover';
import type { DecodedFrame } from '@/lib/feed/radarFeed';
import type { LocationConditions } from '@/lib/location/locationConditions';

import { FAST_CLOCK_NOTICE, getFeedNotice, getRangeFallbackNotice } from './feedNotices';
import { getApproximatePositionNotice, LOCATION_OFF_NOTICE } from './locationNotices';
import { type Notice, OPEN_APP_SETTINGS, selectNotice } from './notice';

const STALLED_SENSORS_NOTICE: Notice = {
  topic: 'sensors',
  message: 'Motion sensors aren’t responding, so the rain isn’t shown on the sky',
};

const CALIBRATION_NOTICE: Notice = {
  topic: 'calibration',
  message: 'Move your device in a figure eight to calibrate the compass',
  isDismissible: true,
};

const CAMERA_DENIED_NOTICE: Notice = {
  topic: 'camera',
  message: 'Camera access is off',
  action: OPEN_APP_SETTINGS,
  isDismissible: true,
};

const CAMERA_FAILED_NOTICE: Notice = { ...CAMERA_DENIED_NOTICE, message: 'The camera didn’t start' };

export interface ArConditions {
  feed: ActiveFeed | null;
  frame: DecodedFrame | null;
  failoverNotice: Notice | null;
  attitudeStatus: AttitudeStatus;
  hasCameraFailed: boolean;
  isCameraDenied: boolean;
  location: LocationConditions;
  isSample: boolean;
  rangePreference: number;
  dismissedMessages: string[];
}

/** Returns the most serious notice that the user has not dismissed. */
export function getArNotice(conditions: ArConditions): Notice | null {
  const { feed, frame, attitudeStatus, location, rangePreference, dismissedMessages } = conditions;
  const isLive = !conditions.isSample;

  // Hidden rain comes first, then old rain, then misplaced rain, then whatever leaves the rain correct.
  const notices = [
    attitudeStatus === 'stalled' ? STALLED_SENSORS_NOTICE : null,
    feed ? getFeedNotice(feed, frame, rangePreference) : null,
    isLive && location.position && location.areServicesOff ? LOCATION_OFF_NOTICE : null,
    attitudeStatus === 'uncalibrated' ? CALIBRATION_NOTICE : null,
    isLive ? getApproximatePositionNotice(location) : null,
    isLive && feed?.isDeviceClockFast ? FAST_CLOCK_NOTICE : null,
    isLive ? conditions.failoverNotice : null,
    conditions.isCameraDenied ? CAMERA_DENIED_NOTICE : null,
    conditions.hasCameraFailed ? CAMERA_FAILED_NOTICE : null,
    isLive && feed ? getRangeFallbackNotice(feed.product, rangePreference) : null,
  ];
  return selectNotice(notices, dismissedMessages);
}
