import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { Permissions } from '@/lib/dependencies';
import type { LocationSource } from '@/lib/geo/position';
import type { LatLon } from '@/lib/geo/sphere';
import type { LocationEffect, LocationEvent } from '@/lib/location/locationState';
import { isAccessLost, transitionLocation } from '@/lib/location/transitionLocation';
import { LOCATION_MESSAGES } from '@/lib/text/locationLabels';

import { useDeviceStore } from './deviceStore';
import { endSampleMode, useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';
import { useVantageStore } from './vantageStore';

/** A persisted store writes to disk on every `setState`, so `fields` that are unchanged are not set. */
function setChangedFields<State>(store: StoreApi<State>, fields: Partial<NoInfer<State>>): void {
  const state = store.getState();
  if (!shallow(state, { ...state, ...fields })) store.setState(fields);
}

/**
 * Applies `transitionLocation` to the stores, and is the only writer of their location fields.
 * It returns the effect, because one that opens system settings needs the caller's `Permissions`.
 */
export function dispatchLocationEvent(event: LocationEvent): LocationEffect | undefined {
  const { state, effect } = transitionLocation(
    { ...useSettingsStore.getState(), ...useVantageStore.getState(), ...useDeviceStore.getState() },
    event,
    Date.now(),
  );

  const { manualPosition, lastDevicePosition, lastDeviceLocationSource, isAwaitingPermission } = state;
  const { locationAccess, fixStatus, fixSource, locationSource } = state;
  setChangedFields(useVantageStore, {
    manualPosition,
    lastDevicePosition,
    lastDeviceLocationSource,
    isAwaitingPermission,
  });
  setChangedFields(useDeviceStore, { locationAccess, fixStatus, fixSource });
  setChangedFields(useSettingsStore, { locationSource });

  if (effect?.type === 'showMessage') showToast(LOCATION_MESSAGES[effect.message]);
  if (effect?.type === 'endSampleMode') endSampleMode();
  return effect;
}

export function placePin(point: LatLon): void {
  dispatchLocationEvent({ type: 'pinPlaced', point });
}

/** For a device source, requests missing access, or opens system settings if the system shows no dialog. */
export async function chooseLocationSource(permissions: Permissions, source: LocationSource): Promise<void> {
  if (source === 'manual') {
    dispatchLocationEvent({ type: 'manualChosen' });
    return;
  }

  dispatchLocationEvent({ type: 'deviceSourceRequested', source });
  const previousAccess = await permissions.getLocationAccess();
  const needsRequest = previousAccess.areServicesEnabled && !previousAccess.isGranted;
  const access = needsRequest ? await permissions.requestLocationAccess() : previousAccess;
  const isBlocked = !previousAccess.canAskAgain && !access.canAskAgain;

  const effect = dispatchLocationEvent({ type: 'requestAnswered', access, isBlocked });
  if (effect?.type === 'openLocationSettings') await permissions.openLocationSettings();
  if (effect?.type === 'openAppSettings') await permissions.openAppSettings();
}

/** Applies the changes that were made in system settings, and requests an expired one-time grant again. */
export async function syncLocationAccess(permissions: Permissions): Promise<void> {
  const currentAccess = await permissions.getLocationAccess();
  // Android reports an expired "Only this time" with canAskAgain false, like a permanent denial.
  const needsRequest = isAccessLost(useSettingsStore.getState().locationSource, currentAccess);
  const access = needsRequest ? await permissions.requestLocationAccess() : currentAccess;
  dispatchLocationEvent({ type: 'accessChecked', access });
}
