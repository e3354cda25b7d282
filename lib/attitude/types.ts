import type { Matrix3 } from '@/lib/geo/matrix';

/** A unit quaternion in gl-matrix order: x, y, z, w. */
export type Quaternion = [number, number, number, number];

/** One platform-independent sensor reading. */
export interface AttitudeSample {
  /** Rotates device axes (x right, y to the top edge, z out of the screen) to magnetic East-North-Up. */
  deviceToMagneticEnu: Quaternion;
  /** Rotation of the interface from the device's natural orientation; +90 has the top edge to the left. */
  interfaceRotationDeg: number;
  /** Monotonic, with an arbitrary origin. */
  timestampMs: number;
}

/** With `unavailable`, samples have a valid pitch and roll and an arbitrary heading. */
export type CompassStatus = 'available' | 'uncalibrated' | 'unavailable';

export interface AttitudeListener {
  onSample: (sample: AttitudeSample) => void;
  onCompassStatus: (status: CompassStatus) => void;
}

/** Starts the motion sensors and returns the function that stops them. */
export type WatchAttitude = (listener: AttitudeListener) => () => void;

/** Where the rear camera points, relative to true north. */
export interface CameraAttitude {
  /** Rotates screen axes (x right, y up, z towards the user) to true East-North-Up. */
  screenToEnu: Matrix3;
  /** Camera azimuth, clockwise from true north, in [0, 360). */
  headingDeg: number;
  /** Camera elevation; up is positive. */
  pitchDeg: number;
}
