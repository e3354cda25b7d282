import { millisecondsInDay } from 'date-fns/constants';

import { getLocationConditions } from '@/lib/location/locationConditions';
import { getRadar } from '@/lib/radar/catalogue';
import {
  buildLocationState,
  buildPosition,
  DENIED,
  IOS_SERVICES_OFF,
  NOW_MS,
  SYDNEY_PIN,
} from '@/tests/support/locationState';

import { describeLocation } from './locationLabels';

const OLD_FIX = buildPosition('Melbourne', { ageMs: 3 * millisecondsInDay, accuracyM: null });
const PINNED = { locationSource: 'manual', manualPosition: SYDNEY_PIN };
const { lat, lon } = getRadar('IDR19');

test.each([
  ['Accurate to 10 m · Updated just now', {}],
  ['No position yet', { lastDevicePosition: null }],
  ['No vantage point yet', { locationSource: 'manual', lastDevicePosition: null }],
  ['Placed 10 min ago', PINNED],
  ['Last known location · Updated 3 days ago', { locationSource: 'manual', lastDevicePosition: OLD_FIX }],
  ['At the site of the Cairns radar', { ...PINNED, manualPosition: { ...SYDNEY_PIN, lat, lon } }],
  [
    'Location is turned off · Last known location · Updated 3 days ago',
    { lastDevicePosition: OLD_FIX, fixStatus: 'waiting', locationAccess: IOS_SERVICES_OFF },
  ],
  ['Placed 10 min ago · GPS and Network need location access', { ...PINNED, locationAccess: DENIED }],
  [
    'Placed 10 min ago · GPS and Network need location turned on',
    { ...PINNED, locationAccess: IOS_SERVICES_OFF },
  ],
])('describeLocation returns "%s"', (expectedText, fields) => {
  expect(describeLocation(getLocationConditions(buildLocationState(fields)), NOW_MS)).toBe(expectedText);
});
