import type { DeviceLocationSource, LocationSource, Position } from '@/lib/geo/position';
import type { LatLon } from '@/lib/geo/sphere';

export interface LocationAccess {
  isGranted: boolean;
  canAskAgain: boolean;
  isApproximate: boolean;
  areServicesEnabled: boolean;
}

export interface LocationState {
  locationSource: LocationSource;
  /** The pin. Only `pinPlaced` writes it. */
  manualPosition: Position | null;
  lastDevicePosition: Position | null;
  lastDeviceLocationSource: DeviceLocationSource;
  /** A request for `lastDeviceLocationSource` is pending: that source starts once access allows it. */
  isAwaitingPermission: boolean;
  /** Null from entering the background until it has been checked again. */
  locationAccess: LocationAccess | null;
  /** `fresh` once the current watch has delivered a recent fix. */
  fixStatus: 'waiting' | 'timedOut' | 'fresh';
  /** The source that last delivered a fresh fix in this process. */
  fixSource: DeviceLocationSource | null;
  /** An input only: a transition ends sample mode through the `endSampleMode` effect. */
  sampleData: boolean;
}

export type LocationEvent =
  // The user's actions.
  | { type: 'gateCompleted'; isGranted: boolean }
  | { type: 'pinPlaced'; point: LatLon }
  | { type: 'manualChosen' }
  | { type: 'deviceSourceRequested'; source: DeviceLocationSource }
  // The system's permission results. `isBlocked` means that it showed no dialog.
  | { type: 'requestAnswered'; access: LocationAccess; isBlocked: boolean }
  | { type: 'accessChecked'; access: LocationAccess }
  | { type: 'appBackgrounded' }
  // The position watch.
  | { type: 'fixReceived'; source: DeviceLocationSource; position: Position }
  | { type: 'lastKnownFixReceived'; source: DeviceLocationSource; position: Position }
  | { type: 'fixTimedOut' }
  | { type: 'watchFailed' }
  | { type: 'watchStopped' };

export type LocationMessage =
  'switchedToPin' | 'switchedToManual' | 'switchedToGps' | 'switchedToNetwork' | 'pinRejectedInSampleMode';

export type LocationEffect =
  | { type: 'showMessage'; message: LocationMessage }
  | { type: 'endSampleMode' | 'openAppSettings' | 'openLocationSettings' };

export interface LocationTransition {
  state: LocationState;
  effect?: LocationEffect;
}
