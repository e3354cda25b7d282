import { millisecondsInDay } from 'date-fns/constants';

import { buildPosition, NOW_MS } from '@/tests/support/locationState';

import { selectDeclinationPoint } from './vantage';

const PIN = buildPosition('Perth', { accuracyM: null });
const RECENT_FIX = buildPosition('Sydney', { ageMs: millisecondsInDay - 1 });
const OLD_FIX = buildPosition('Sydney', { ageMs: millisecondsInDay });

test.each([
  ['prefers a fix under a day old to the pin', RECENT_FIX, PIN, RECENT_FIX],
  ['prefers the pin to a fix that is a day old', OLD_FIX, PIN, PIN],
  ['falls back to the pin without a fix', null, PIN, PIN],
  ['falls back to an old fix without a pin', OLD_FIX, null, OLD_FIX],
])('selectDeclinationPoint %s', (_rule, lastDevicePosition, manualPosition, expectedPoint) => {
  expect(selectDeclinationPoint({ lastDevicePosition, manualPosition }, NOW_MS)).toBe(expectedPoint);
});
