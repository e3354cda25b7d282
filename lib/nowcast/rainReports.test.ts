import { getOutlookLines } from '@/tests/support/outlooks';
import { buildBand, STATIONARY_FIELD } from '@/tests/support/storms';

import { createUniformField } from './motionField';

const buildSquare = (level, eastKm, northKm) => ({
  level,
  east: [eastKm, eastKm + 2],
  north: [northKm, northKm + 2],
});
const FAINT_ECHO_OVERHEAD = { level: 3, east: [0, 1], north: [0, 1] };

const getDetails = (rectangles, options) => getOutlookLines(rectangles, options).slice(1);
const getLinesWithoutMotion = (rectangles) => getOutlookLines(rectangles, { motion: 'pending' });

describe('approaching rain', () => {
  test('is named instead of nearer rain that is downwind', () => {
    expect(getDetails([buildBand(5, -60, -17), buildSquare(3, 4, 0)])).toEqual(['Moderate, from the W']);
  });

  test('has the intensity of its peak, not of its leading edge', () => {
    expect(getDetails([buildBand(2, -14, -8), buildBand(12, -40, -14)])).toEqual(['Very heavy, from the W']);
  });

  test('may be heavy when a core reaches a fifth to a half of the members', () => {
    const core = { level: 9, east: [-25, -10], north: [2, 20] };

    expect(getDetails([buildBand(5, -60, -8), core])[0]).toBe('Moderate, from the W · may be heavy');
  });

  test('at a wet point is the heavy rain, followed by the rain overhead', () => {
    expect(getDetails([buildBand(3, -12, 10), buildBand(7, -20, -12)])).toEqual([
      'Heavy, from the W',
      'Light rain here',
    ]);
  });

  test('is followed by level 1 overhead as very light rain', () => {
    expect(getDetails([buildBand(5, -60, -8), buildBand(1, -8, 3)])).toEqual([
      'Moderate, from the W',
      'Very light rain here',
    ]);
  });

  test.each([
    ['nearly stationary', createUniformField({ u: 0.05, v: 0 })],
    ['moving past', createUniformField({ u: 0, v: 0.15 })],
  ])('is not the name for adjacent rain that is %s', (_, motion) => {
    expect(getOutlookLines([{ level: 5, east: [-30, -2], north: [-30, 2] }], { motion })).toEqual([
      expect.stringMatching(/^Rain possible/),
      'Nearest rain 2 km W · moderate',
    ]);
  });
});

describe('the nearest rain', () => {
  test('skips a nearer faint echo', () => {
    expect(getLinesWithoutMotion([buildSquare(1, 2, 0), buildSquare(2, -10, -11)])).toEqual([
      'Nearest rain 12 km SW · light',
    ]);
  });

  test('under 1 km away does not read as 0 km', () => {
    expect(getLinesWithoutMotion([buildSquare(2, -2, 0)])).toEqual(['Nearest rain 0.5 km W · light']);
  });

  test('has the intensity of a core just behind its edge', () => {
    expect(getLinesWithoutMotion([buildBand(1, 50, 58), buildBand(12, 58, 60)])).toEqual([
      'Nearest rain 50 km E · very heavy',
    ]);
  });

  test('does not have the intensity of a distant core in the same patch', () => {
    expect(getLinesWithoutMotion([buildBand(2, 5, 58), buildBand(12, 58, 60)])).toEqual([
      'Nearest rain 5 km E · light',
    ]);
  });
});

describe('heavy rain', () => {
  const LIGHT_RAIN_OVERHEAD = buildSquare(2, 0, 0);

  test.each([
    [30, ['Light rain here', 'Heavy rain 30 km E']],
    [31, ['Light rain here']],
  ])('at %i km from a wet point gives %j', (eastKm, expected) => {
    expect(getLinesWithoutMotion([LIGHT_RAIN_OVERHEAD, buildSquare(7, eastKm, 0)])).toEqual(expected);
  });

  test('is named after nearer light rain in the same direction', () => {
    expect(getLinesWithoutMotion([buildSquare(2, 5, 0), buildSquare(7, 20, 0)])).toEqual([
      'Nearest rain 5 km E · light',
      'Heavy rain 20 km E',
    ]);
  });

  test('is named after approaching heavy rain from another direction', () => {
    expect(getDetails([buildBand(8, -60, -17), buildSquare(7, 10, 0)])).toEqual([
      'Heavy, from the W',
      'Heavy rain 10 km E',
    ]);
  });

  test('is named once when it is also the nearest rain', () => {
    expect(getLinesWithoutMotion([buildSquare(7, 20, 0)])).toEqual(['Nearest rain 20 km E · heavy']);
  });

  test('overhead is followed only by heavier rain', () => {
    expect(
      getLinesWithoutMotion([buildSquare(7, 0, 0), buildSquare(9, 0, 5), buildSquare(11, 25, 0)]),
    ).toEqual(['Heavy rain here', 'Very heavy rain 25 km E']);
  });

  test.each([
    [15, 'Very heavy rain 15 km E'],
    [16, 'Heavy rain 5 km N'],
  ])('at 5 km, with very heavy rain at %i km, gives "%s"', (eastKm, expected) => {
    expect(
      getLinesWithoutMotion([LIGHT_RAIN_OVERHEAD, buildSquare(7, 0, 5), buildSquare(11, eastKm, 0)])[1],
    ).toBe(expected);
  });
});

describe('faint echoes', () => {
  test('are never worded as no rain', () => {
    expect(getDetails([buildSquare(1, 10, 0)])).toEqual(['Only faint echoes on this radar']);
  });

  test('overhead are neither rain nor a chance of rain', () => {
    expect(getOutlookLines([FAINT_ECHO_OVERHEAD], { motion: STATIONARY_FIELD })).toEqual([
      'Faint echo overhead',
      'Only faint echoes on this radar',
    ]);
  });
});
