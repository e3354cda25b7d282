import * as fc from 'fast-check';

import storedStateV1 from '@/tests/data/stored-state-v1.json';

import { onboardingSchema, overlaysSchema, settingsSchema, vantageSchema } from './storedSchemas';

const settings = storedStateV1['rainward.settings'].state;
const { overlays } = storedStateV1['rainward.overlays'].state;

test('the settings have the documented defaults', () => {
  expect(settingsSchema.parse({})).toEqual({
    radarOverrideId: null,
    rangePreference: 128,
    virtualHeightM: 3000,
    locationSource: 'gps',
    normalise: false,
    opacityPct: 70,
    sampleData: false,
  });
});

test.each([
  ['radarOverrideId', 'IDR999', null],
  ['virtualHeightM', 0, 3000],
  ['opacityPct', 0, 70],
  ['rangePreference', 512, 128],
])('an invalid %s of %s falls back alone', (field, storedValue, expectedValue) => {
  expect(settingsSchema.parse({ ...settings, [field]: storedValue })).toEqual({
    ...settings,
    [field]: expectedValue,
  });
});

test('an overlay of an unknown radar is dropped alone', () => {
  expect(overlaysSchema.parse({ overlays: [{ radarId: 'IDR999' }, ...overlays] })).toEqual({ overlays });
});

test('a duplicated overlay is kept once', () => {
  expect(overlaysSchema.parse({ overlays: [...overlays, ...overlays] })).toEqual({ overlays });
});

test.each([
  ['rainward.settings', settingsSchema],
  ['rainward.vantage', vantageSchema],
  ['rainward.overlays', overlaysSchema],
  ['rainward.onboarding', onboardingSchema],
])('any JSON in one field of %s gives a valid state with the other fields intact', (key, schema) => {
  const { state } = storedStateV1[key];

  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(state)), fc.jsonValue(), (field, value) => {
      const parsedState = schema.parse({ ...state, [field]: value });

      expect({ ...parsedState, [field]: state[field] }).toEqual(state);
      expect(schema.parse(parsedState)).toEqual(parsedState);
    }),
    { seed: 1, numRuns: 300 },
  );
});
