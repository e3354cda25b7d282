import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import MapView from 'react-native-maps';

import { getDeclinationDeg } from '@/lib/attitude/declination';
import { DependenciesContext } from '@/lib/dependencies';
import { createNativeDependencies } from '@/lib/native/createNativeDependencies';
import { useActiveRadarStore } from '@/lib/stores/activeRadarStore';
import { useDeviceStore } from '@/lib/stores/deviceStore';
import { useDismissedNoticeStore } from '@/lib/stores/dismissedNoticeStore';
import { useHeadingOffsetStore } from '@/lib/stores/headingOffsetStore';
import { useMapCameraStore } from '@/lib/stores/mapCameraStore';
import { usePlaybackStore } from '@/lib/stores/playbackStore';
import { useToastStore } from '@/lib/stores/toastStore';

import { DEFAULT_POSITION } from './geography';
import './queryLog';
import { appState } from '../mocks/appState';
import { cameraPermission } from '../mocks/camera';
import { location } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import { sensors } from '../mocks/sensors';

/** 14:02 in Sydney. The newest frame is 14:00. */
export const START_TIME = new Date('2027-01-15T03:02:00Z');
export const MINUTE_MS = 60_000;
export const VIEWPORT = { width: 390, height: 844 };

const IDLE_SAMPLE_INTERVAL_MS = 500;
const SETTLE_STEP_COUNT = 15;

const routeContext = requireContext(path.resolve('app'));
const initialisedViews = new WeakSet();

/** The simulated phone repeats `pose`, with a magnetic heading. Null stops the stream. */
export const simulatedDevice = { pose: null };

function toMagneticPose({ headingDeg, pitchDeg = 0 }) {
  return { headingDeg: headingDeg - getDeclinationDeg(DEFAULT_POSITION, START_TIME), pitchDeg };
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  await AsyncStorage.clear();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  [appState, radarServerMock, cameraPermission, sensors].forEach((mock) => mock.reset());
  location.reset(DEFAULT_POSITION);
  simulatedDevice.pose = toMagneticPose({ headingDeg: 0 });
  setInterval(() => simulatedDevice.pose && sensors.emitPose(simulatedDevice.pose), IDLE_SAMPLE_INTERVAL_MS);
});

afterEach(() => jest.clearAllTimers());

/** Sends the events that a native view sends once it has mounted. */
async function initialiseNativeViews() {
  const eventsByTestId = { 'ar-screen': ['onLayout', { layout: VIEWPORT }], map: ['onMapReady', {}] };
  for (const [testId, [handlerName, nativeEvent]] of Object.entries(eventsByTestId)) {
    const view = screen.queryByTestId(testId, { includeHiddenElements: true });
    if (!view || initialisedViews.has(view)) continue;
    initialisedViews.add(view);
    await act(() => view.props[handlerName]({ nativeEvent }));
  }
}

/** Lets chains of renders, effects and immediate responses finish. It takes 15 ms of simulated time. */
async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
    await initialiseNativeViews();
  }
}

/** React renders only when an `act` ends, so time passes in steps. */
export async function advanceTime(durationMs, stepMs = 1000) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)));
  }
  await settleApp();
}

/** Runs `action`, then waits under a second: long enough for a sensor sample to reach the labels. */
export async function performAction(action) {
  await act(async () => void action());
  await settleApp();
  await advanceTime(IDLE_SAMPLE_INTERVAL_MS + 200);
}

/** Starts the real routes with the shipped native adapters, as a new process would. */
export async function renderApp() {
  for (const store of [
    useActiveRadarStore,
    useDeviceStore,
    useDismissedNoticeStore,
    useHeadingOffsetStore,
    useMapCameraStore,
    usePlaybackStore,
    useToastStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
  await render(
    <DependenciesContext value={createNativeDependencies()}>
      <ExpoRoot context={routeContext} location="/" />
    </DependenciesContext>,
  );
  await performAction(() => undefined);
}

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await performAction(() => undefined);
}

/** Returns the native slider inside the labelled wrapper. */
export function getSlider(name) {
  return screen.getByRole('adjustable', { name }).queryAll((node) => node.type === 'RNCSlider')[0];
}

export function writeStoredState(name, state) {
  return AsyncStorage.setItem(`rainward.${name}`, JSON.stringify({ state, version: 1 }));
}

export async function readStoredState(name) {
  return JSON.parse(await AsyncStorage.getItem(`rainward.${name}`))?.state;
}

/** Launches a fresh install and passes the permissions gate. */
export async function launchApp({ settings, overlayRadarIds } = {}) {
  if (settings) await writeStoredState('settings', settings);
  if (overlayRadarIds)
    await writeStoredState('overlays', { overlays: overlayRadarIds.map((radarId) => ({ radarId })) });
  await renderApp();
  await pressControl('Continue');
}

/** Ends the process, lets `downtimeMs` pass, and launches again with the same storage. */
export async function restartApp(downtimeMs = 0) {
  await screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  await renderApp();
}

export function navigateTo(path) {
  return performAction(() => router.navigate(path));
}

export function enterBackground() {
  return performAction(() => appState.setState('background'));
}

export function enterForeground() {
  return performAction(() => appState.setState('active'));
}

export function moveDevice(fix) {
  return performAction(() => location.emitFix(fix));
}

/** Turns the phone to a true heading and holds it there for 800 ms. */
export async function pointCamera(truePose) {
  simulatedDevice.pose = toMagneticPose(truePose);
  const timer = setInterval(() => sensors.emitPose(simulatedDevice.pose), 20);
  await advanceTime(800);
  clearInterval(timer);
}

/** `directoryName` is `frames` or `map-images`. */
export function listCacheFiles(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  return directory.exists ? directory.list() : [];
}
