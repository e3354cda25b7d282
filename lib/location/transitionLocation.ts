import { millisecondsInMinute } from 'date-fns/constants';

import {
  type DeviceLocationSource,
  getPositionAgeMs,
  type LocationSource,
  type Position,
} from '@/lib/geo/position';
import type { LatLon } from '@/lib/geo/sphere';

import type { LocationAccess, LocationEvent, LocationState, LocationTransition } from './locationState';
import { selectWatchedSource } from './vantage';

const MAX_FRESH_FIX_AGE_MS = millisecondsInMinute;

function setSource(state: LocationState, locationSource: LocationSource): LocationState {
  return locationSource === state.locationSource ? state : { ...state, locationSource, fixStatus: 'waiting' };
}

function fulfilRequest(state: LocationState): LocationState {
  return { ...setSource(state, state.lastDeviceLocationSource), isAwaitingPermission: false };
}

function deferRequest(state: LocationState): LocationState {
  return { ...setSource(state, 'manual'), isAwaitingPermission: true };
}

function chooseManual(state: LocationState): LocationState {
  return { ...setSource(state, 'manual'), isAwaitingPermission: false };
}

function placePin(state: LocationState, { lat, lon }: LatLon, nowMs: number): LocationTransition {
  if (state.sampleData) return { state, effect: { type: 'showMessage', message: 'pinRejectedInSampleMode' } };
  const manualPosition = { lat, lon, accuracyM: null, updatedAt: new Date(nowMs).toISOString() };
  return { state: { ...chooseManual(state), manualPosition } };
}

function applyRequestResult(
  state: LocationState,
  access: LocationAccess,
  isBlocked: boolean,
): LocationTransition {
  const isManual = state.locationSource === 'manual';
  const isCancelled = isManual && !state.isAwaitingPermission;
  if (isCancelled) return { state };

  // The permission is unknown until the services are on, so in Manual mode the request stays pending.
  if (!access.areServicesEnabled) {
    return { state: isManual ? state : fulfilRequest(state), effect: { type: 'openLocationSettings' } };
  }
  if (access.isGranted) return { state: fulfilRequest(state) };
  return { state: deferRequest(state), effect: isBlocked ? { type: 'openAppSettings' } : undefined };
}

/** iOS reports a denial while location services are off, so a denial counts only while they are on. */
export function isAccessLost(locationSource: LocationSource, access: LocationAccess): boolean {
  return locationSource !== 'manual' && !access.isGranted && access.areServicesEnabled;
}

/** The only transition that changes the source without the user's action, so each change has a message. */
function applyAccessCheck(state: LocationState, access: LocationAccess): LocationTransition {
  if (isAccessLost(state.locationSource, access)) {
    const message = state.manualPosition ? 'switchedToPin' : 'switchedToManual';
    return { state: deferRequest(state), effect: { type: 'showMessage', message } };
  }
  if (state.isAwaitingPermission && access.isGranted && access.areServicesEnabled) {
    const message = state.lastDeviceLocationSource === 'gps' ? 'switchedToGps' : 'switchedToNetwork';
    return { state: fulfilRequest(state), effect: { type: 'showMessage', message } };
  }
  return { state };
}

/** Ignores a `position` older than the saved one, unless a clock change has put the saved one in the future. */
function savePosition(state: LocationState, position: Position, nowMs: number): LocationState {
  const savedAtMs = state.lastDevicePosition ? Date.parse(state.lastDevicePosition.updatedAt) : -Infinity;
  const isNewest = Date.parse(position.updatedAt) >= savedAtMs || savedAtMs > nowMs;
  return isNewest ? { ...state, lastDevicePosition: position } : state;
}

function recordFix(
  state: LocationState,
  source: DeviceLocationSource,
  position: Position,
  nowMs: number,
): LocationState {
  if (source !== selectWatchedSource(state)) return state;

  // A new watch can start with the system's cached fix, which the other source produced.
  const isOtherSourceFix =
    (state.fixSource ?? source) !== source && position.updatedAt === state.lastDevicePosition?.updatedAt;
  const isFresh = !isOtherSourceFix && getPositionAgeMs(position, nowMs) <= MAX_FRESH_FIX_AGE_MS;
  if (!isFresh || state.fixStatus === 'fresh') return savePosition(state, position, nowMs);
  // The first fresh fix replaces even a newer last known position, whose source is unknown.
  return { ...state, lastDevicePosition: position, fixStatus: 'fresh', fixSource: source };
}

/** The system's last known position can come from any source, so it is saved only until `fixStatus` is `fresh`. */
function recordLastKnownFix(
  state: LocationState,
  source: DeviceLocationSource,
  position: Position,
  nowMs: number,
): LocationState {
  const isAwaitingFix = source === selectWatchedSource(state) && state.fixStatus !== 'fresh';
  return isAwaitingFix ? savePosition(state, position, nowMs) : state;
}

/** Returns the state that follows `event`, and the effect that the caller must perform. */
export function transitionLocation(
  state: LocationState,
  event: LocationEvent,
  nowMs: number,
): LocationTransition {
  switch (event.type) {
    case 'gateCompleted':
      return { state: event.isGranted ? fulfilRequest(state) : deferRequest(state) };
    case 'pinPlaced':
      return placePin(state, event.point, nowMs);
    case 'manualChosen':
      return { state: chooseManual(state), effect: { type: 'endSampleMode' } };
    case 'deviceSourceRequested':
      return {
        state: { ...state, lastDeviceLocationSource: event.source, isAwaitingPermission: true },
        effect: { type: 'endSampleMode' },
      };
    case 'requestAnswered':
      return applyRequestResult({ ...state, locationAccess: event.access }, event.access, event.isBlocked);
    case 'accessChecked':
      return applyAccessCheck({ ...state, locationAccess: event.access }, event.access);
    case 'appBackgrounded':
      return { state: { ...state, locationAccess: null } };
    case 'fixReceived':
      return { state: recordFix(state, event.source, event.position, nowMs) };
    case 'lastKnownFixReceived':
      return { state: recordLastKnownFix(state, event.source, event.position, nowMs) };
    case 'fixTimedOut':
      return { state: state.fixStatus === 'waiting' ? { ...state, fixStatus: 'timedOut' } : state };
    case 'watchFailed':
      return { state: { ...state, fixStatus: 'timedOut' } };
    case 'watchStopped':
      return { state: { ...state, fixStatus: 'waiting' } };
  }
}
