import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { inferInterfaceRotationDeg } from '@/lib/attitude/interfaceRotation';

import { watchSensor, watchUpVector } from './motionSensors';

/** `rotationDeg` is +90 with the device's top edge to the left, and null if it is unknown. */
type InterfaceRotationListener = (rotationDeg: number | null) => void;

const ROTATION_DEG_BY_ORIENTATION = {
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/** Reports the current rotation of the interface and every later one. Returns the stop function. */
export function watchInterfaceRotation(onRotation: InterfaceRotationListener): () => void {
  // On iOS, `DeviceMotion.orientation` is the physical orientation, which ignores the rotation lock.
  if (Platform.OS === 'ios') return watchIosOrientation(onRotation);

  // Android emits the display rotation even where `DeviceMotion.isAvailableAsync` is false.
  return watchSensor(DeviceMotion, ({ orientation }) => onRotation(orientation));
}

function watchIosOrientation(onRotation: InterfaceRotationListener): () => void {
  let needsInitialValue = true;
  let cancelInference: (() => void) | undefined;

  function handleOrientation(orientation: Orientation): void {
    needsInitialValue = false;
    cancelInference?.();
    const rotationDeg = getIosRotationDeg(orientation);
    cancelInference = rotationDeg === null ? inferRotationOnce(onRotation) : undefined;
    onRotation(rotationDeg);
  }

  const subscription = addOrientationChangeListener(({ orientationInfo }) => {
    handleOrientation(orientationInfo.orientation);
  });
  void getOrientationAsync().then((orientation) => {
    if (needsInitialValue) handleOrientation(orientation);
  });

  return () => {
    needsInitialValue = false;
    subscription.remove();
    cancelInference?.();
  };
}

/** iOS reports `UNKNOWN` after launch, and after a rotation that ends with the device flat. */
function getIosRotationDeg(orientation: Orientation): number | null {
  if (orientation !== Orientation.UNKNOWN) return ROTATION_DEG_BY_ORIENTATION[orientation];
  const canLaunchUpsideDown = Platform.OS === 'ios' && Platform.isPad;
  return getScreenShape() === 'portrait' && !canLaunchUpsideDown ? 0 : null;
}

/** Measures the screen and not the window, because an iPad can show a tall window on a landscape screen. */
function getScreenShape(): 'portrait' | 'landscape' {
  const { width, height } = Dimensions.get('screen');
  return height >= width ? 'portrait' : 'landscape';
}

/** Reports the first rotation that gravity determines; a later one comes as an event. Returns the cancel function. */
function inferRotationOnce(onRotation: InterfaceRotationListener): () => void {
  const stopUpVector = watchUpVector((up) => {
    const rotationDeg = inferInterfaceRotationDeg(getScreenShape(), up);
    if (rotationDeg === null) return;
    stopUpVector();
    onRotation(rotationDeg);
  });
  return stopUpVector;
}
