import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { watchSensor } from './motionSensors';

/** `rotationDeg` is +90 with the device's top edge to the left, and null if it is unknown. */
type InterfaceRotationListener = (rotationDeg: number | null) => void;

/** Reports the current rotation of the interface and every later one. Returns the stop function. */
export function watchInterfaceRotation(onRotation: InterfaceRotationListener): () => void {
  // On iOS, `DeviceMotion.orientation` is the physical orientation, which ignores the rotation lock.
  if (Platform.OS === 'ios') return watchIosOrientation(onRotation);

  // Android emits the display rotation even where `DeviceMotion.isAvailableAsync` is false.
  return watchSensor(DeviceMotion, ({ orientation }) => onRotation(orientation));
}

function watchIosOrientation(onRotation: InterfaceRotationListener): () => void {
  let needsInitialValue = true;
  let isLandscapeSideUnknown = false;

  function reportRotation(rotationDeg: number | null): void {
    needsInitialValue = false;
    isLandscapeSideUnknown = rotationDeg === null;
    onRotation(rotationDeg);
  }

  const subscription = addOrientationChangeListener(({ orientationInfo }) => {
    reportRotation(getIosRotationDeg(orientationInfo.orientation));
  });
  void getOrientationAsync().then((orientation) => {
    if (needsInitialValue) reportRotation(getIosRotationDeg(orientation));
  });
  const stopDeviceMotion = watchSensor(DeviceMotion, ({ orientation }) => {
    // The physical orientation is −90 with the top edge to the left.
    if (isLandscapeSideUnknown && Math.abs(orientation) === 90) reportRotation(-orientation);
  });

  return () => {
    needsInitialValue = false;
    subscription.remove();
    stopDeviceMotion();
  };
}

function getIosRotationDeg(orientation: Orientation): number | null {
  switch (orientation) {
    case Orientation.PORTRAIT_UP:
      return 0;
    case Orientation.LANDSCAPE_RIGHT:
      return 90;
    case Orientation.PORTRAIT_DOWN:
      return 180;
    case Orientation.LANDSCAPE_LEFT:
      return -90;
    case Orientation.UNKNOWN: {
      // Reported after launch, and after a rotation that ends with the device flat. A landscape window
      // could be rotated either way.
      const { width, height } = Dimensions.get('window');
      return height >= width ? 0 : null;
    }
  }
}
