import type { LocationSource } from '@/lib/geo/position';
import type { LocationConditions, VantageOrigin } from '@/lib/location/locationConditions';
import type { LocationMessage } from '@/lib/location/locationState';

import { formatAccuracy, formatAge, joinDetails } from './format';

export const LOCATION_SOURCE_LABELS: Record<LocationSource, string> = {
  gps: 'GPS',
  network: 'Network',
  manual: 'Manual',
};

export const VANTAGE_ORIGIN_LABELS: Record<VantageOrigin, string> = {
  gps: 'GPS location',
  network: 'Network location',
  lastKnownFix: 'Last known location',
  manualFix: 'Manual location',
  pin: 'Manual location',
  radarSite: 'View from radar site',
};

export const LOCATION_MESSAGES: Record<LocationMessage, string> = {
  switchedToPin: 'Location access is off, so your location is now Manual, at your pin.',
  switchedToManual: 'Location access is off, so your location is now Manual.',
  switchedToGps: 'Location is available, so Rainward is now using GPS.',
  switchedToNetwork: 'Location is available, so Rainward is now using Network location.',
  pinRejectedInSampleMode: 'Turn off sample data to move your pin.',
};

const MISSING_REQUIREMENT_LABELS = {
  services: 'GPS and Network need location turned on',
  permission: 'GPS and Network need location access',
};

function describePosition(conditions: LocationConditions, nowMs: number): string {
  const { locationSource, position, origin, siteRadar } = conditions;
  if (!position) return locationSource === 'manual' ? 'No vantage point yet' : 'No position yet';
  if (siteRadar) return `At the site of the ${siteRadar.name} radar`;

  const age = formatAge(position.updatedAt, nowMs);
  if (origin === 'pin') return `Placed ${age}`;
  return joinDetails(
    (origin === 'lastKnownFix' || origin === 'manualFix') && VANTAGE_ORIGIN_LABELS.lastKnownFix,
    position.accuracyM !== null && `Accurate to ${formatAccuracy(position.accuracyM)}`,
    `Updated ${age}`,
  );
}

/** Describes where the vantage point came from, how accurate and how old it is, and what prevents a fix. */
export function describeLocation(conditions: LocationConditions, nowMs: number): string {
  const { areServicesOff, missingRequirement } = conditions;
  return joinDetails(
    areServicesOff && 'Location is turned off',
    describePosition(conditions, nowMs),
    missingRequirement && MISSING_REQUIREMENT_LABELS[missingRequirement],
  );
}
