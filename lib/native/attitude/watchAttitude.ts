import { DeviceMotion, Magnetometer } from 'expo-sensors';

import { getTiltQuaternion } from '@/lib/attitude/sensorVectors';
import type { AttitudeListener, Quaternion, WatchAttitude } from '@/lib/attitude/types';

import { watchCompassRotation, watchFusedRotation, watchUpVector } from './motionSensors';
import { watchCompassCalibration } from './watchCompassCalibration';
import { watchInterfaceRotation } from './watchInterfaceRotation';

interface SensorAvailability {
  hasDeviceMotion: boolean;
  hasMagnetometer: boolean;
}

/** Watches the best sensors that the device has. It needs no permission and requests none. */
export const watchAttitude: WatchAttitude = (listener) => {
  let isStopped = false;
  let stopFunctions: (() => void)[] = [];

  void Promise.all([DeviceMotion.isAvailableAsync(), Magnetometer.isAvailableAsync()]).then(
    ([hasDeviceMotion, hasMagnetometer]) => {
      if (!isStopped) stopFunctions = startWatches({ hasDeviceMotion, hasMagnetometer }, listener);
    },
  );

  return () => {
    isStopped = true;
    stopFunctions.forEach((stopWatch) => stopWatch());
  };
};

/** Returns the stop function of each watch. */
function startWatches(
  { hasDeviceMotion, hasMagnetometer }: SensorAvailability,
  listener: AttitudeListener,
): (() => void)[] {
  let interfaceRotationDeg: number | null = null;
  const stopInterfaceRotation = watchInterfaceRotation((rotationDeg) => {
    interfaceRotationDeg = rotationDeg;
  });

  function emitSample(deviceToMagneticEnu: Quaternion, timestampMs: number): void {
    // An assumed interface rotation could draw the rain sideways or upside down.
    if (interfaceRotationDeg === null) return;
    listener.onSample({ deviceToMagneticEnu, interfaceRotationDeg, timestampMs });
  }

  if (!hasMagnetometer) {
    listener.onCompassStatus('unavailable');
    const stopUpVector = watchUpVector((up, timestampMs) => {
      const tilt = interfaceRotationDeg === null ? null : getTiltQuaternion(up, interfaceRotationDeg);
      if (tilt) emitSample(tilt, timestampMs);
    });
    return [stopInterfaceRotation, stopUpVector];
  }

  listener.onCompassStatus('available');
  return [
    stopInterfaceRotation,
    hasDeviceMotion ? watchFusedRotation(emitSample) : watchCompassRotation(emitSample),
    watchCompassCalibration(listener.onCompassStatus),
  ];
}
