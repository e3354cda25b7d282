import * as fc from 'fast-check';

import { VANTAGE_ORIGIN_LABELS } from '@/lib/text/locationLabels';
import {
  ANDROID_SERVICES_OFF,
  buildLocationState,
  DENIED,
  GRANTED,
  IOS_SERVICES_OFF,
  NOW_MS,
} from '@/tests/support/locationState';

import { getLocationConditions } from './locationConditions';
import { transitionLocation } from './transitionLocation';

const STEP_DURATION_MS = 7000;
const UNPERSISTED_DEFAULTS = { locationAccess: null, fixStatus: 'waiting', fixSource: null };
const USER_EVENT_TYPES = ['pinPlaced', 'manualChosen', 'requestAnswered'];

const source = fc.constantFrom('gps', 'network');
const access = fc.constantFrom(GRANTED, GRANTED, GRANTED, DENIED, ANDROID_SERVICES_OFF, IOS_SERVICES_OFF);
const point = fc.record({ lat: fc.integer({ min: -44, max: -10 }), lon: fc.integer({ min: 113, max: 154 }) });
const ageMs = fc.constantFrom(0, 0, 30_000, 3 * 86_400_000);
const generateEvent = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

/** `sampleToggled` and `restarted` change the state from outside the transition function. */
const eventSequence = fc.array(
  fc.oneof(
    generateEvent('pinPlaced', { point }),
    generateEvent('manualChosen'),
    { weight: 3, arbitrary: generateEvent('deviceSourceRequested', { source }) },
    { weight: 2, arbitrary: generateEvent('requestAnswered', { access, isBlocked: fc.boolean() }) },
    { weight: 2, arbitrary: generateEvent('accessChecked', { access }) },
    { weight: 5, arbitrary: generateEvent('fixReceived', { source, point, ageMs }) },
    generateEvent('lastKnownFixReceived', { source, point, ageMs }),
    ...['appBackgrounded', 'fixTimedOut', 'watchFailed', 'watchStopped', 'sampleToggled', 'restarted'].map(
      (type) => generateEvent(type),
    ),
  ),
  { minLength: 20, maxLength: 60 },
);

function applyEvent(state, event, nowMs) {
  if (event.type === 'restarted') return { state: { ...state, ...UNPERSISTED_DEFAULTS } };
  if (event.type === 'sampleToggled') return { state: { ...state, sampleData: !state.sampleData } };

  // `producer` records where a fix came from. The transition function does not read it.
  const producer = event.type === 'fixReceived' ? event.source : 'systemCache';
  const updatedAt = new Date(nowMs - (event.ageMs ?? 0)).toISOString();
  const position = { ...event.point, accuracyM: 10, updatedAt, producer };
  const transition = transitionLocation(state, { ...event, position }, nowMs);
  if (transition.effect?.type !== 'endSampleMode') return transition;
  return { state: { ...transition.state, sampleData: false } };
}

/** Asserts `checkStep` on each step of 100 seeded sequences for which `isRelevant` holds. */
function assertSteps(isRelevant, checkStep) {
  let checkedStepCount = 0;
  fc.assert(
    fc.property(eventSequence, (events) => {
      let previousState = buildLocationState({ lastDevicePosition: null, ...UNPERSISTED_DEFAULTS });
      events.forEach((event, index) => {
        const { state, effect } = applyEvent(previousState, event, NOW_MS + index * STEP_DURATION_MS);
        const { origin, position } = getLocationConditions(state);
        const step = { previousState, event, state, effect, position, label: VANTAGE_ORIGIN_LABELS[origin] };
        previousState = state;
        if (!isRelevant(step)) return;
        checkedStepCount++;
        checkStep(step);
      });
    }),
    { seed: 1, numRuns: 100 },
  );
  expect(checkedStepCount).toBeGreaterThan(30);
}

test('the pin changes only when the user places one outside sample mode', () => {
  assertSteps(
    ({ previousState, event }) => event.type !== 'pinPlaced' || previousState.sampleData,
    ({ previousState, state }) => expect(state.manualPosition).toBe(previousState.manualPosition),
  );
});

test.each([
  ['GPS location', 'gps'],
  ['Network location', 'network'],
])('"%s" labels only a fix from the selected source %s', (expectedLabel, expectedSource) => {
  assertSteps(
    ({ label }) => label === expectedLabel,
    ({ state, position }) =>
      expect([state.locationSource, position.producer]).toEqual([expectedSource, expectedSource]),
  );
});

test('Manual mode with a pin uses the pin, labelled "Manual location"', () => {
  assertSteps(
    ({ state }) => state.locationSource === 'manual' && state.manualPosition,
    ({ state, label, position }) =>
      expect([label, position]).toEqual(['Manual location', state.manualPosition]),
  );
});

test('within Manual mode, only placing a pin moves the vantage point', () => {
  assertSteps(
    ({ previousState, event, state }) =>
      previousState.locationSource === 'manual' &&
      state.locationSource === 'manual' &&
      event.type !== 'pinPlaced',
    ({ previousState, position }) => expect(position).toBe(getLocationConditions(previousState).position),
  );
});

test('every automatic change of source shows a message', () => {
  assertSteps(
    ({ previousState, event, state }) =>
      state.locationSource !== previousState.locationSource && !USER_EVENT_TYPES.includes(event.type),
    ({ effect }) => expect(effect?.type).toBe('showMessage'),
  );
});
