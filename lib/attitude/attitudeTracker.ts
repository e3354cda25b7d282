import { getCameraAttitude } from './cameraAttitude';
import { createOneEuroFilter } from './oneEuroFilter';
import type { AttitudeSample, CameraAttitude, CompassStatus, WatchAttitude } from './types';

export type AttitudeStatus = CompassStatus | 'stalled';

export const INITIAL_STATUS = 'available';
export const FIRST_SAMPLE_TIMEOUT_MS = 3000;
/** Five sample intervals at Android's slowest rate, 5 Hz. A stationary device keeps emitting. */
export const STALL_TIMEOUT_MS = 1000;

interface TrackerListener {
  /** Receives null when the sample stream stalls. */
  onAttitude: (attitude: CameraAttitude | null) => void;
  onStatusChange: (status: AttitudeStatus) => void;
}

interface AttitudeTracker {
  /** Starts the sensors and returns the function that stops them. */
  startSensors: (watchAttitude: WatchAttitude) => () => void;
  getAttitude: () => CameraAttitude | null;
  setDeclination: (declinationDeg: number) => void;
  /** The user's correction. It applies with or without a compass. */
  setHeadingOffset: (offsetDeg: number) => void;
}

/** Turns sensor samples into a filtered camera attitude, and sets it to null when the samples stop. */
export function createAttitudeTracker(listener: TrackerListener): AttitudeTracker {
  let filterRotation = createOneEuroFilter();
  let filteredSample: AttitudeSample | null = null;
  let attitude: CameraAttitude | null = null;
  let compassStatus: CompassStatus = INITIAL_STATUS;
  let declinationDeg = 0;
  let userOffsetDeg = 0;
  let isStalled = false;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function publishAttitude(): void {
    const headingOffsetDeg = userOffsetDeg + (compassStatus === 'unavailable' ? 0 : declinationDeg);
    attitude = filteredSample && getCameraAttitude(filteredSample, headingOffsetDeg);
    listener.onAttitude(attitude);
  }

  function handleSample(sample: AttitudeSample): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);

    const deviceToMagneticEnu = filterRotation(sample.deviceToMagneticEnu, sample.timestampMs);
    filteredSample = { ...sample, deviceToMagneticEnu };
    publishAttitude();

    if (isStalled) {
      isStalled = false;
      listener.onStatusChange(compassStatus);
    }
  }

  function handleStall(): void {
    isStalled = true;
    filteredSample = null;
    filterRotation = createOneEuroFilter();
    publishAttitude();
    listener.onStatusChange('stalled');
  }

  function handleCompassStatus(status: CompassStatus): void {
    if (status === compassStatus) return;
    compassStatus = status;
    if (!isStalled) listener.onStatusChange(status);
  }

  return {
    getAttitude: () => attitude,
    startSensors(watchAttitude) {
      stallTimer = setTimeout(handleStall, FIRST_SAMPLE_TIMEOUT_MS);
      const stopSensors = watchAttitude({ onSample: handleSample, onCompassStatus: handleCompassStatus });
      return () => {
        stopSensors();
        clearTimeout(stallTimer);
      };
    },
    setDeclination(nextDeclinationDeg) {
      declinationDeg = nextDeclinationDeg;
      publishAttitude();
    },
    setHeadingOffset(offsetDeg) {
      userOffsetDeg = offsetDeg;
      publishAttitude();
    },
  };
}
