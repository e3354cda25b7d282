import { isPositionApproximate, type LocationConditions } from '@/lib/location/locationConditions';

import { type Notice, OPEN_APP_SETTINGS } from './notice';

export const LOCATION_OFF_NOTICE: Notice = {
  topic: 'location',
  message: 'Location is turned off',
  action: { label: 'Turn on', destination: 'locationSettings' },
};

export function getApproximatePositionNotice(conditions: LocationConditions): Notice | null {
  if (!isPositionApproximate(conditions)) return null;
  const notice: Notice = { topic: 'location', message: 'Location approximate', isDismissible: true };
  return conditions.isPermissionApproximate ? { ...notice, action: OPEN_APP_SETTINGS } : notice;
}

/** Returns the most serious notice about an existing position. */
export function getPositionNotice(conditions: LocationConditions): Notice | null {
  return conditions.areServicesOff ? LOCATION_OFF_NOTICE : getApproximatePositionNotice(conditions);
}
