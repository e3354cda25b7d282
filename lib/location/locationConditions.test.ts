import { getRadar } from '@/lib/radar/catalogue';
import {
  ANDROID_SERVICES_OFF,
  applyEvents,
  buildLocationState,
  buildPosition,
  GRANTED,
  SYDNEY_PIN,
} from '@/tests/support/locationState';

import { getLocationConditions, isPositionApproximate, needsManualPlacement } from './locationConditions';

const buildConditions = (fields) => getLocationConditions(buildLocationState(fields));

test('origin is null without a position', () => {
  expect(buildConditions({ lastDevicePosition: null }).origin).toBeNull();
});

describe('a pin on the site of a radar', () => {
  const radar = getRadar('IDR19');
  const { state } = applyEvents(buildLocationState(), { type: 'pinPlaced', point: radar });

  test('has origin radarSite', () => {
    expect(getLocationConditions(state)).toMatchObject({ origin: 'radarSite', siteRadar: radar });
  });

  test('gives no siteRadar in a device mode', () => {
    expect(getLocationConditions({ ...state, locationSource: 'gps' }).siteRadar).toBeNull();
  });
});

test.each([
  ['waiting', true],
  ['fresh', false],
])('with services last seen off and fixStatus %s, areServicesOff is %s', (fixStatus, expected) => {
  expect(buildConditions({ locationAccess: ANDROID_SERVICES_OFF, fixStatus }).areServicesOff).toBe(expected);
});

describe('isPositionApproximate', () => {
  test.each([
    ['gps', 5000, false],
    ['gps', 5001, true],
    ['network', 20_000, true],
    ['manual', 20_000, true],
  ])('in %s mode with a fix accurate to %d m is %s', (locationSource, accuracyM, expected) => {
    const lastDevicePosition = buildPosition('Melbourne', { accuracyM });

    expect(isPositionApproximate(buildConditions({ locationSource, lastDevicePosition }))).toBe(expected);
  });

  test.each([
    ['a fix', true, {}],
    ['a pin', false, { locationSource: 'manual', manualPosition: SYDNEY_PIN }],
    ['no position', false, { lastDevicePosition: null }],
  ])('with an approximate-only permission and %s is %s', (_position, expected, fields) => {
    const locationAccess = { ...GRANTED, isApproximate: true };

    expect(isPositionApproximate(buildConditions({ ...fields, locationAccess }))).toBe(expected);
  });
});

test.each([
  [{}, false],
  [{ lastDevicePosition: null }, true],
  [{ locationSource: 'manual' }, true],
])('needsManualPlacement with %j is %s', (fields, expected) => {
  expect(needsManualPlacement(buildConditions(fields))).toBe(expected);
});
