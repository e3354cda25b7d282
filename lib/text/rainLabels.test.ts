import { getCentreReading } from '@/lib/rain/centreReading';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { describeCallout, describeCentre, describePlanHint, describePlanLegend } from './rainLabels';

const FAR_SOUTH = getDestination(MELBOURNE_RADAR, 180, 120.2);

const FAINT_ECHO = { level: 1, east: [0, 1], north: [3, 4] };

const buildBand = (level, nearKm, farKm) => ({ level, east: [-5, 5], north: [nearKm, farKm] });

function describeView({
  rain = [HEAVY_RAIN_NORTH],
  vantage,
  headingDeg = 0,
  pitchDeg = 0,
  isCovered = true,
  isStale = false,
  isEstimate = false,
}) {
  const sampler = buildSampler(buildGrid(...rain), { vantage });
  return describeCentre(
    getCentreReading({
      sampler,
      isCovered,
      isStale,
      isEstimate,
      direction: { headingDeg, pitchDeg },
      virtualHeightM: 3000,
    }),
  );
}

test('the label gives the ground distance, whatever the pitch', () => {
  expect(describeView({ pitchDeg: 60 })).toEqual({ label: 'Rain 14.0 km', detail: null });
});

test('on painted rain, the detail gives the intensity and the line of sight', () => {
  expect(describeView({ pitchDeg: 10 }).detail).toBe('At crosshair: heavy, 17.3 km');
});

test('on a faint echo, the detail does not call it rain', () => {
  expect(describeView({ rain: [FAINT_ECHO], pitchDeg: 45 }).detail).toBe('At crosshair: faint echo, 4.2 km');
});

describe('with the crosshair off the rain', () => {
  test('the detail names where heavier rain starts', () => {
    const rain = [buildBand(2, 5, 8), buildBand(11, 8, 10), buildBand(13, 10, 12)];

    expect(describeView({ rain })).toEqual({ label: 'Rain 5.0 km', detail: 'Very heavy 8 km this way' });
  });

  test('moderate rain nearby is named before heavy rain far away', () => {
    const rain = [buildBand(2, 5, 8), buildBand(6, 8, 10), buildBand(7, 100, 110)];

    expect(describeView({ rain }).detail).toBe('Moderate 8 km this way');
  });

  test('a higher level of the same intensity is not named', () => {
    expect(describeView({ rain: [buildBand(7, 5, 8), buildBand(10, 8, 10)] }).detail).toBeNull();
  });

  test('a faint echo keeps its distance, and the detail names it', () => {
    expect(describeView({ rain: [FAINT_ECHO] })).toEqual({
      label: 'Rain 3.0 km',
      detail: 'Only a faint echo',
    });
  });

  test('light rain behind a faint echo is named', () => {
    expect(describeView({ rain: [FAINT_ECHO, buildBand(2, 20, 25)] }).detail).toBe(
      'Faint echo · Light 20 km this way',
    );
  });
});

test('a dry heading says that there is no rain in view', () => {
  expect(describeView({ headingDeg: 180 })).toEqual({ label: 'No rain in view', detail: null });
});

test('a dry heading of a stale radar is out of date', () => {
  expect(describeView({ headingDeg: 180, isStale: true })).toEqual({
    label: 'Radar out of date',
    detail: null,
  });
});

test('a stale radar keeps its distance', () => {
  expect(describeView({ isStale: true }).label).toBe('Rain 14.0 km');
});

test('a dry heading says where coverage ends within 50 km', () => {
  expect(describeView({ vantage: FAR_SOUTH, headingDeg: 180 }).detail).toBe(
    'Radar coverage ends 8 km this way',
  );
});

test('within 1 km of the copyright strip, coverage ends "here"', () => {
  const vantage = getDestination(MELBOURNE_RADAR, 0, 119.8);

  expect(describeView({ vantage }).detail).toBe('Radar coverage ends here');
});

test('rain beyond the search range is named in the detail', () => {
  expect(describeView({ vantage: FAR_SOUTH })).toEqual({
    label: 'No rain in view',
    detail: 'Distant rain 135 km this way',
  });
});

test('the label never says "No rain in view" with the crosshair on painted rain', () => {
  expect(describeView({ vantage: FAR_SOUTH, pitchDeg: 1.2 }).label).toBe('Rain 143.2 km');
});

test('outside coverage, a dry heading is out of range', () => {
  expect(describeView({ headingDeg: 180, isCovered: false })).toEqual({
    label: 'Out of radar range',
    detail: null,
  });
});

test.each([
  ['inside coverage', 0, null],
  ['near the edge of the shifted image', 120.2, 'Unknown beyond 8 km'],
  ['outside the shifted image', 135, 'Weather from beyond the radar'],
])('in an estimate, a dry heading %s is untracked', (_, southKm, detail) => {
  const vantage = getDestination(MELBOURNE_RADAR, 180, southKm);

  expect(describeView({ vantage, headingDeg: 180, isEstimate: true })).toEqual({
    label: 'Nothing tracked this way',
    detail,
  });
});

test('a callout gives the intensity and whole kilometres', () => {
  expect(describeCallout({ level: 9, distanceKm: 61.7 })).toBe('Heavy · 62 km');
});

test.each([
  [0, false, 'Rain moving N'],
  [130, true, 'Rain moving SE · Striped area unknown'],
  [null, false, ''],
])(
  'the plan legend for travel bearing %s and hasUncoveredArea %s is "%s"',
  (bearingDeg, hasUncoveredArea, expectedText) => {
    expect(describePlanLegend(bearingDeg, hasUncoveredArea)).toBe(expectedText);
  },
);

test.each([
  [true, false, 'Raise your phone to see the rain on the sky'],
  [false, false, 'Tap to see the rain on the sky'],
  [true, true, 'North is at the top'],
  [false, true, 'North is at the top · Tap to close'],
])('the plan hint for isLowered %s and isStalled %s is "%s"', (isLowered, isStalled, expectedText) => {
  expect(describePlanHint({ isLowered, isStalled })).toBe(expectedText);
});
