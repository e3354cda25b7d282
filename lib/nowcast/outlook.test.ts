import { NO_DATA } from '@/lib/rain/rainGrid';
import { readCell } from '@/lib/rain/rainSampler';
import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildOutlook, getOutlookLines } from '@/tests/support/outlooks';
import { buildBand, STATIONARY_FIELD } from '@/tests/support/storms';

const APPROACHING_BAND = buildBand(5, -38, -17);
const FAINT_ECHO = { level: 1, east: [10, 12], north: [0, 2] };
const UNCOVERED_POSITION = getDestination(MELBOURNE_RADAR, 90, 140);

describe('without a forecast', () => {
  test.each([
    ['pending motion', { motion: 'pending' }, ['Nearest rain 17 km W · moderate']],
    [
      'too few frames',
      { motion: 'tooFewFrames' },
      ['Nearest rain 17 km W · moderate', 'Too few images for a forecast'],
    ],
    [
      'a stale frame',
      { frameStatus: 'stale' },
      ['Image too old for a forecast', 'Nearest rain 17 km W · moderate'],
    ],
    [
      'an uncovered vantage point',
      { vantage: UNCOVERED_POSITION },
      ['No forecast for this location', 'Rain on this radar 157 km W · moderate'],
    ],
  ])('the statements with %s include the nearest rain', (_, options, expected) => {
    expect(getOutlookLines([APPROACHING_BAND], options)).toEqual(expected);
  });

  test.each([
    ['a single stale frame', [], { frameStatus: 'stale', motion: 'tooFewFrames' }, 'staleFrame'],
    ['a stale frame', [], { frameStatus: 'stale' }, 'staleFrame'],
    ['an uncovered vantage point', [], { vantage: UNCOVERED_POSITION }, 'uncoveredPoint'],
    ['a corner of the image', [], { vantage: getDestination(MELBOURNE_RADAR, 135, 140) }, 'uncoveredPoint'],
    ['a vantage point under the caption', [buildBand(NO_DATA, 0, 1)], {}, 'uncoveredPoint'],
    ['the opposite hemisphere', [APPROACHING_BAND], { vantage: { lat: 51.5, lon: 0 } }, 'uncoveredPoint'],
  ])('%s is never described as dry', (_, rectangles, options, kind) => {
    expect(buildOutlook(rectangles, options)).toMatchObject({
      statements: [{ kind }],
      forecast: null,
      chances: null,
      isRadarDry: false,
    });
  });
});

test.each([
  ['no echoes', [], true],
  ['only faint echoes', [FAINT_ECHO], true],
  ['distant rain', [buildBand(2, 100, 102)], false],
  ['rain overhead', [buildBand(2, 0, 2)], false],
])('isRadarDry with %s', (_, rectangles, expected) => {
  expect(buildOutlook(rectangles).isRadarDry).toBe(expected);
});

describe('target', () => {
  test('is upwind when rain approaches, though other rain is nearer', () => {
    expect(buildOutlook([APPROACHING_BAND, buildBand(5, 3, 6)]).target.bearingDeg).toBeCloseTo(270, -1);
  });

  test('is a wet cell when the rain approaches on both sides of the trajectory', () => {
    const gap = { level: 0, east: [-60, 0], north: [-1, 2] };

    const { target, forecast } = buildOutlook([APPROACHING_BAND, gap]);

    expect(readCell(forecast.sampler.grid, target.cell)).toBe(5);
  });
});

describe('travelBearingDeg', () => {
  test.each([
    ['approaching rain', APPROACHING_BAND],
    ['rain overhead', buildBand(5, -5, 5)],
  ])('is the direction of %s', (_, band) => {
    expect(buildOutlook([band]).travelBearingDeg).toBeCloseTo(90, 0);
  });

  test('is null when no rain is named', () => {
    expect(buildOutlook([FAINT_ECHO]).travelBearingDeg).toBeNull();
  });

  test('is null for stationary rain', () => {
    expect(buildOutlook([APPROACHING_BAND], { motion: STATIONARY_FIELD }).travelBearingDeg).toBeNull();
  });
});

describe('chances', () => {
  const formatChances = ({ chances }) =>
    chances.map(({ probability, isUnknown }) => (isUnknown ? '?' : Math.round(probability))).join('');

  test('are high in the steps when a band passes', () => {
    expect(formatChances(buildOutlook([APPROACHING_BAND]))).toBe('000111100000');
  });

  test('count from now, and still span an hour', () => {
    expect(formatChances(buildOutlook([APPROACHING_BAND], { ageMin: 19 }))).toBe('111100000000');
  });

  test('are unknown once the air comes from outside the image', () => {
    const vantage = getDestination(MELBOURNE_RADAR, 270, 100);

    expect(formatChances(buildOutlook([APPROACHING_BAND], { vantage }))).toBe('0000????????');
  });

  test('are null when the radar is dry, even where a step is unknown', () => {
    const vantage = getDestination(MELBOURNE_RADAR, 270, 100);

    expect(buildOutlook([FAINT_ECHO], { vantage }).chances).toBeNull();
  });

  test('are null when rain is improbable and no step is unknown', () => {
    expect(buildOutlook([buildBand(5, 10, 20)]).chances).toBeNull();
  });
});
