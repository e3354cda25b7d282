import { getTown } from '@/tests/support/geography';
import {
  ANDROID_SERVICES_OFF,
  applyEvents,
  buildLocationState,
  buildPosition,
  DENIED,
  GRANTED,
  IOS_SERVICES_OFF,
  MELBOURNE_FIX,
  SYDNEY_PIN,
} from '@/tests/support/locationState';

import { getLocationConditions } from './locationConditions';

const GPS_STATE = buildLocationState();
const WAITING_STATE = buildLocationState({ fixStatus: 'waiting' });
const MANUAL_STATE = buildLocationState({ locationSource: 'manual', manualPosition: SYDNEY_PIN });

const MANUAL_CHOSEN = { type: 'manualChosen' };
const PIN_PLACED = { type: 'pinPlaced', point: getTown('Perth') };
const PERTH_FIX = buildPosition('Perth');

const requestSource = (source) => ({ type: 'deviceSourceRequested', source });
const answerRequest = (access, isBlocked = false) => ({ type: 'requestAnswered', access, isBlocked });
const checkAccess = (access) => ({ type: 'accessChecked', access });
const receiveFix = (position, source = 'gps') => ({ type: 'fixReceived', source, position });
const receiveLastKnownFix = (position) => ({ type: 'lastKnownFixReceived', source: 'gps', position });

describe.each([
  ['choosing Manual', MANUAL_CHOSEN],
  ['revoked access', checkAccess(DENIED)],
])('%s', (_cause, event) => {
  test('returns to the pin, with its own time', () => {
    const { state } = applyEvents(buildLocationState({ manualPosition: SYDNEY_PIN }), event);

    expect(getLocationConditions(state)).toMatchObject({ origin: 'pin', position: SYDNEY_PIN });
  });

  test('without a pin uses the last fix, with its own time', () => {
    const { state } = applyEvents(GPS_STATE, event);

    expect(getLocationConditions(state)).toMatchObject({ origin: 'manualFix', position: MELBOURNE_FIX });
  });
});

describe('placing a pin', () => {
  test('selects Manual at that point and the current time', () => {
    expect(applyEvents(GPS_STATE, PIN_PLACED).state).toMatchObject({
      locationSource: 'manual',
      manualPosition: buildPosition('Perth', { accuracyM: null }),
    });
  });

  test('in sample mode only shows a message', () => {
    const state = buildLocationState({ manualPosition: SYDNEY_PIN, sampleData: true });

    expect(applyEvents(state, PIN_PLACED)).toEqual({
      state,
      effect: { type: 'showMessage', message: 'pinRejectedInSampleMode' },
    });
  });
});

describe('the permissions gate', () => {
  test.each([
    [true, 'gps'],
    [false, 'manual'],
  ])('with isGranted %s selects %s', (isGranted, expectedSource) => {
    expect(applyEvents(GPS_STATE, { type: 'gateCompleted', isGranted }).state.locationSource).toBe(
      expectedSource,
    );
  });

  test('leaves GPS pending after a denial', () => {
    const { state } = applyEvents(
      GPS_STATE,
      { type: 'gateCompleted', isGranted: false },
      checkAccess(GRANTED),
    );

    expect(state.locationSource).toBe('gps');
  });
});

describe('a request for Network', () => {
  test.each([
    ['granted', answerRequest(GRANTED), 'network', undefined],
    ['refused', answerRequest(DENIED), 'manual', undefined],
    ['blocked', answerRequest(DENIED, true), 'manual', 'openAppSettings'],
    [
      'made with services off on Android',
      answerRequest(ANDROID_SERVICES_OFF),
      'manual',
      'openLocationSettings',
    ],
    [
      'made with services off on iOS',
      answerRequest(IOS_SERVICES_OFF, true),
      'manual',
      'openLocationSettings',
    ],
  ])('in Manual mode that is %s gives its source and effect', (_result, answer, ...expectedResult) => {
    const { state, effect } = applyEvents(MANUAL_STATE, requestSource('network'), answer);

    expect([state.locationSource, effect?.type]).toEqual(expectedResult);
  });

  test('in GPS mode with services off selects Network', () => {
    const { state } = applyEvents(GPS_STATE, requestSource('network'), answerRequest(IOS_SERVICES_OFF));

    expect(state).toMatchObject({ locationSource: 'network', isAwaitingPermission: false });
  });

  test('is ignored if a pin is placed before its answer', () => {
    const { state } = applyEvents(GPS_STATE, requestSource('network'), PIN_PLACED, answerRequest(GRANTED));

    expect(state.locationSource).toBe('manual');
  });
});

describe('a pending request', () => {
  const pendingState = applyEvents(MANUAL_STATE, requestSource('gps'), answerRequest(IOS_SERVICES_OFF)).state;

  test('starts its source with a message once access allows it', () => {
    expect(applyEvents(pendingState, checkAccess(GRANTED))).toMatchObject({
      state: { locationSource: 'gps', isAwaitingPermission: false },
      effect: { message: 'switchedToGps' },
    });
  });

  test.each([
    ['services are off', ANDROID_SERVICES_OFF],
    ['access is denied', DENIED],
  ])('stays pending while %s', (_condition, access) => {
    expect(applyEvents(pendingState, checkAccess(access))).toEqual({
      state: { ...pendingState, locationAccess: access },
    });
  });

  test.each([PIN_PLACED, MANUAL_CHOSEN])('is cancelled by $type', (event) => {
    expect(applyEvents(pendingState, event, checkAccess(GRANTED)).state.locationSource).toBe('manual');
  });
});

describe('an access check in a device mode', () => {
  test.each([
    ['switchedToManual', null],
    ['switchedToPin', SYDNEY_PIN],
  ])('reports a revocation with the message %s', (message, manualPosition) => {
    const { effect } = applyEvents(buildLocationState({ manualPosition }), checkAccess(DENIED));

    expect(effect).toEqual({ type: 'showMessage', message });
  });

  test('restores the previous source after a revocation and a grant', () => {
    const state = buildLocationState({ locationSource: 'network', lastDeviceLocationSource: 'network' });

    expect(applyEvents(state, checkAccess(DENIED), checkAccess(GRANTED))).toMatchObject({
      state: { locationSource: 'network' },
      effect: { message: 'switchedToNetwork' },
    });
  });

  test('keeps the mode while services are off', () => {
    expect(applyEvents(GPS_STATE, checkAccess(IOS_SERVICES_OFF)).state.locationSource).toBe('gps');
  });
});

test.each([MANUAL_CHOSEN, requestSource('network')])('$type ends sample mode', (event) => {
  expect(applyEvents(GPS_STATE, event).effect).toEqual({ type: 'endSampleMode' });
});

test('entering the background clears locationAccess', () => {
  expect(applyEvents(GPS_STATE, { type: 'appBackgrounded' }).state.locationAccess).toBeNull();
});

describe.each([
  ['a fix', receiveFix],
  ['a last known fix', receiveLastKnownFix],
])('%s from a stopped GPS watch', (_kind, buildEvent) => {
  test.each([{ locationSource: 'manual' }, { locationSource: 'network' }, { sampleData: true }])(
    'is ignored with %j',
    (fields) => {
      const state = { ...WAITING_STATE, ...fields };

      expect(applyEvents(state, buildEvent(PERTH_FIX)).state).toEqual(state);
    },
  );
});

describe('a fix', () => {
  test('replaces an older one', () => {
    expect(applyEvents(GPS_STATE, receiveFix(PERTH_FIX)).state.lastDevicePosition).toBe(PERTH_FIX);
  });

  test('older than the saved one is ignored', () => {
    expect(applyEvents(GPS_STATE, receiveFix(buildPosition('Perth', { ageMs: 6000 }))).state).toEqual(
      GPS_STATE,
    );
  });

  test('replaces a saved one that is dated in the future', () => {
    const state = buildLocationState({ lastDevicePosition: buildPosition('Sydney', { ageMs: -3_600_000 }) });

    expect(applyEvents(state, receiveFix(PERTH_FIX)).state.lastDevicePosition).toBe(PERTH_FIX);
  });

  test.each([
    [60_000, 'fresh'],
    [60_001, 'waiting'],
    [-60_001, 'waiting'],
  ])('aged %d ms gives fixStatus %s', (ageMs, expectedStatus) => {
    const { state } = applyEvents(WAITING_STATE, receiveFix(buildPosition('Perth', { ageMs })));

    expect(state.fixStatus).toBe(expectedStatus);
  });

  test('after the timeout is still used', () => {
    const { state } = applyEvents(WAITING_STATE, { type: 'fixTimedOut' }, receiveFix(PERTH_FIX));

    expect(state).toMatchObject({ fixStatus: 'fresh', lastDevicePosition: PERTH_FIX });
  });

  test.each(['gps', null])('that repeats the saved one is fresh with fixSource %s', (fixSource) => {
    expect(applyEvents({ ...WAITING_STATE, fixSource }, receiveFix(MELBOURNE_FIX)).state.fixStatus).toBe(
      'fresh',
    );
  });
});

describe('a last known fix', () => {
  test('is saved while the watch has no fix', () => {
    expect(applyEvents(WAITING_STATE, receiveLastKnownFix(PERTH_FIX)).state.lastDevicePosition).toBe(
      PERTH_FIX,
    );
  });

  test('is replaced by an older fresh fix', () => {
    const { state } = applyEvents(WAITING_STATE, receiveLastKnownFix(PERTH_FIX), receiveFix(MELBOURNE_FIX));

    expect(state.lastDevicePosition).toBe(MELBOURNE_FIX);
  });

  test('does not replace a fresh fix', () => {
    expect(applyEvents(GPS_STATE, receiveLastKnownFix(PERTH_FIX)).state).toEqual(GPS_STATE);
  });
});

describe('choosing GPS after a Network fix', () => {
  const { state: gpsState } = applyEvents(
    buildLocationState({ locationSource: 'network', fixStatus: 'waiting', fixSource: null }),
    receiveFix(MELBOURNE_FIX, 'network'),
    requestSource('gps'),
    answerRequest(GRANTED),
  );

  test.each([
    ['lastKnownFix', 'nothing', []],
    ['lastKnownFix', 'a recent last known fix', [receiveLastKnownFix(PERTH_FIX)]],
    ['lastKnownFix', 'the Network fix again', [receiveFix(MELBOURNE_FIX)]],
    ['gps', 'a new fix', [receiveFix(PERTH_FIX)]],
  ])('gives origin %s when the watch delivers %s', (expectedOrigin, _delivery, events) => {
    expect(getLocationConditions(applyEvents(gpsState, ...events).state).origin).toBe(expectedOrigin);
  });
});

test.each([
  ['fixTimedOut', 'waiting', 'timedOut'],
  ['fixTimedOut', 'fresh', 'fresh'],
  ['watchFailed', 'fresh', 'timedOut'],
  ['watchStopped', 'fresh', 'waiting'],
])('%s maps fixStatus %s to %s', (type, fixStatus, expectedStatus) => {
  expect(applyEvents(buildLocationState({ fixStatus }), { type }).state.fixStatus).toBe(expectedStatus);
});
