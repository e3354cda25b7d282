import type { LocationSource, Position } from '@/lib/geo/position';
import type { RadarFeed } from '@/lib/radar/radarFeed';
import type { RadarFrame } from '@/lib/radar/radarSource';
import type { RadarProduct } from '@/lib/radar/selectRadar';

import { formatClockTime } from './format';

const MAX_PRECISE_ACCURACY_M = 5000;

export type NoticeDestination = 'map' | 'overlays' | 'appSettings' | 'locationSettings';

export interface Notice {
  topic: 'sensors' | 'calibration' | 'offline' | 'radar' | 'location' | 'camera';
  message: string;
  action?: { label: string; destination: NoticeDestination };
  isDismissible?: boolean;
}

export interface LocationConditions {
  locationSource: LocationSource;
  position: Position | null;
  /** In GPS or Network mode, `position` is missing or is only the last known one. */
  isAwaitingFix: boolean;
  areServicesOff: boolean;
  isPermissionApproximate: boolean;
}

const OPEN_APP_SETTINGS = { label: 'Open settings', destination: 'appSettings' } as const;

export const STALLED_SENSORS_NOTICE: Notice = {
  topic: 'sensors',
  message: 'Motion sensors aren’t responding, so the rain is hidden',
};

export const CALIBRATION_NOTICE: Notice = {
  topic: 'calibration',
  message: 'Move your device in a figure eight to calibrate the compass',
  isDismissible: true,
};

export const LOCATION_OFF_NOTICE: Notice = {
  topic: 'location',
  message: 'Location is turned off',
  action: { label: 'Turn on', destination: 'locationSettings' },
};

export const CAMERA_DENIED_NOTICE: Notice = {
  topic: 'camera',
  message: 'Camera access is off',
  action: OPEN_APP_SETTINGS,
  isDismissible: true,
};

export const CAMERA_FAILED_NOTICE: Notice = { ...CAMERA_DENIED_NOTICE, message: 'The camera didn’t start' };

export function getOfflineNotice(frame: RadarFrame): Notice {
  return { topic: 'offline', message: `Offline – showing ${formatClockTime(frame.timestamp)}` };
}

export function describeOutage({ product }: RadarFeed): string {
  return `${product.radar.name} radar is not reporting`;
}

export function getFeedNotice(feed: RadarFeed, shownFrame: RadarFrame | null): Notice | null {
  if (feed.isNotReporting) {
    return {
      topic: 'radar',
      message: describeOutage(feed),
      action: { label: 'Choose another', destination: 'map' },
    };
  }
  return feed.status === 'offline' && shownFrame ? getOfflineNotice(shownFrame) : null;
}

export function getRangeFallbackNotice(
  { radar, rangeKm }: RadarProduct,
  rangePreference: number,
): Notice | null {
  if (rangeKm === rangePreference) return null;
  return {
    topic: 'radar',
    message: `${radar.name} has no ${rangePreference} km range. Showing ${rangeKm} km.`,
  };
}

export function getApproximatePositionNotice(conditions: LocationConditions): Notice | null {
  const { locationSource, position, isPermissionApproximate } = conditions;
  if (locationSource === 'manual' || !position) return null;
  const notice: Notice = { topic: 'location', message: 'Location approximate', isDismissible: true };
  if (isPermissionApproximate) return { ...notice, action: OPEN_APP_SETTINGS };
  return locationSource === 'gps' && (position.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M ? notice : null;
}
