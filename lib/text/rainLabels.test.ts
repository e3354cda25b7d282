import { getCentreReading } from '@/lib/rain/centreReading';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { describeCentre } from './rainLabels';

const FAR_SOUTH = getDestination(MELBOURNE_RADAR, 180, 120.2);

function describeView({ vantage, headingDeg = 0, pitchDeg = 0, isCovered = true, isStale = false }) {
  const sampler = buildSampler(buildGrid(HEAVY_RAIN_NORTH), { vantage });
  return describeCentre(
    getCentreReading({
      sampler,
      isCovered,
      isStale,
      direction: { headingDeg, pitchDeg },
      virtualHeightM: 3000,
    }),
  );
}

test('the label gives the ground distance, whatever the pitch', () => {
  expect(describeView({ pitchDeg: 60 })).toEqual({ label: 'Rain 14.0 km', detail: null });
});

test('on painted rain, the detail gives the intensity and the line of sight', () => {
  expect(describeView({ pitchDeg: 10 }).detail).toBe('Heavy rain · 17.3 km line of sight');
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
