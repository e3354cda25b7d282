import type { DeviceLocationSource, LocationSource, Position } from '@/lib/geo/position';
import { type Radar, RADARS } from '@/lib/radar/catalogue';

import type { LocationAccess, LocationState } from './locationState';
import { selectSavedVantage } from './vantage';

const MAX_PRECISE_ACCURACY_M = 5000;

/**
 * Where the vantage point came from. `lastKnownFix` is a device mode whose source has no fix yet,
 * `manualFix` is Manual mode without a pin, and `radarSite` is a pin on a radar's site.
 */
export type VantageOrigin = DeviceLocationSource | 'lastKnownFix' | 'manualFix' | 'pin' | 'radarSite';

/** What the screens report about the user's own vantage point. */
export interface LocationConditions {
  locationSource: LocationSource;
  position: Position | null;
  /** Null without a `position`. */
  origin: VantageOrigin | null;
  /** The radar of a `radarSite` origin. */
  siteRadar: Radar | null;
  /** In GPS or Network mode, `position` is missing or is only the last known one. */
  isAwaitingFix: boolean;
  hasFixTimedOut: boolean;
  areServicesOff: boolean;
  isPermissionApproximate: boolean;
  /** In Manual mode, what GPS and Network lack. */
  missingRequirement: 'services' | 'permission' | null;
}

function findSiteRadar(pin: Position | null): Radar | null {
  return RADARS.find((radar) => radar.lat === pin?.lat && radar.lon === pin.lon) ?? null;
}

function getOrigin(state: LocationState, siteRadar: Radar | null): VantageOrigin {
  const { locationSource, fixStatus, manualPosition } = state;
  if (locationSource !== 'manual') return fixStatus === 'fresh' ? locationSource : 'lastKnownFix';
  if (siteRadar) return 'radarSite';
  return manualPosition ? 'pin' : 'manualFix';
}

/** The services come first, because iOS reports every permission as denied while they are off. */
function getMissingRequirement(access: LocationAccess | null): LocationConditions['missingRequirement'] {
  if (!access) return null;
  if (!access.areServicesEnabled) return 'services';
  return access.isGranted ? null : 'permission';
}

export function getLocationConditions(state: LocationState): LocationConditions {
  const { locationSource, locationAccess, fixStatus } = state;
  const isManual = locationSource === 'manual';
  const position = selectSavedVantage(state, locationSource);
  const siteRadar = isManual ? findSiteRadar(state.manualPosition) : null;
  const isAwaitingFix = !isManual && fixStatus !== 'fresh';

  return {
    locationSource,
    position,
    origin: position && getOrigin(state, siteRadar),
    siteRadar,
    isAwaitingFix,
    hasFixTimedOut: fixStatus === 'timedOut',
    // Android's quick settings turn location on without a return to the foreground; a fresh fix shows it.
    areServicesOff: isAwaitingFix && locationAccess?.areServicesEnabled === false,
    isPermissionApproximate: !isManual && locationAccess?.isApproximate === true,
    missingRequirement: isManual ? getMissingRequirement(locationAccess) : null,
  };
}

export function isPositionApproximate({ position, isPermissionApproximate }: LocationConditions): boolean {
  return position !== null && (isPermissionApproximate || (position.accuracyM ?? 0) > MAX_PRECISE_ACCURACY_M);
}

/** True unless the device supplies the vantage point. */
export function needsManualPlacement({ locationSource, position }: LocationConditions): boolean {
  return locationSource === 'manual' || position === null;
}
