import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { getOutlookLines } from '@/tests/support/outlooks';
import { buildBand, STATIONARY_FIELD } from '@/tests/support/storms';

const APPROACHING_BAND = buildBand(5, -60, -17);
const DEPARTING_BAND = buildBand(5, -12, 10);
const GLANCING_SHOWER = { level: 3, east: [-22, -12], north: [3, 12] };
const NEAR_WEST_EDGE = getDestination(MELBOURNE_RADAR, 270, 110);

const getHeadline = (rectangles, options) => getOutlookLines(rectangles, options)[0];

describe('at a dry point', () => {
  test.each([
    [0, 'Rain likely in 15–25 min'],
    [1, 'Rain likely in 10–25 min'],
    [5, 'Rain likely in 10–20 min'],
    [11, 'Rain likely within 15 min'],
    [19, 'Rain likely within 10 min'],
  ])('a window counts down and rounds outwards: at age %i it reads "%s"', (ageMin, expected) => {
    expect(getHeadline([APPROACHING_BAND], { ageMin })).toBe(expected);
  });

  test('rain is likely about now once its window has ended', () => {
    expect(getHeadline([buildBand(5, -60, -7)], { ageMin: 15 })).toBe('Rain likely about now');
  });

  test('a shower that reaches just over half of the members is likely', () => {
    expect(getHeadline([{ ...GLANCING_SHOWER, north: [0, 12] }])).toMatch(/^Rain likely/);
  });

  test('a shower that reaches under half of the members is possible', () => {
    expect(getHeadline([GLANCING_SHOWER])).toBe('Rain possible within 30 min');
  });

  test('the 30 minutes of possible rain count down', () => {
    expect(getHeadline([GLANCING_SHOWER], { ageMin: 12 })).toBe('Rain possible within 20 min');
  });

  test('rain 50 minutes away is possible within the hour', () => {
    expect(getHeadline([buildBand(5, -90, -50)])).toBe('Rain possible within the hour');
  });

  test.each([
    [0, 'Nothing approaching on radar'],
    [15, 'Rain possible within the hour'],
  ])('the hour counts from now: at age %i, rain 85 minutes away reads "%s"', (ageMin, expected) => {
    expect(getHeadline([buildBand(5, -128, -85)], { ageMin })).toBe(expected);
  });
});

describe('"Nothing approaching"', () => {
  test('is given for receding rain more than 20 km away', () => {
    expect(getHeadline([buildBand(5, 21, 40)])).toBe('Nothing approaching on radar');
  });

  test.each([
    ['rain within 20 km', [buildBand(5, 20, 40)], {}],
    ['a small chance of rain', [{ level: 5, east: [-30, -22], north: [10, 20] }], {}],
    ['a faint echo overhead', [{ level: 1, east: [0, 1], north: [0, 1] }], {}],
    ['air that comes from outside the image', [], { vantage: NEAR_WEST_EDGE }],
    ['a newer frame that has not loaded', [], { frameStatus: 'superseded' }],
  ])('is withheld with %s', (_, rectangles, options) => {
    expect(getHeadline(rectangles, options)).toMatch(/^(Nearest rain|Faint echo|No rain on this radar)/);
  });

  test.each([
    [127, 'Nothing approaching on radar'],
    [129, 'No rain on this radar'],
  ])('at %i km from the radar, the 256 km product reads "%s"', (distanceKm, expected) => {
    const vantage = getDestination(MELBOURNE_RADAR, 90, distanceKm);

    expect(getHeadline([], { vantage, rangeKm: 256, motion: STATIONARY_FIELD })).toBe(expected);
  });
});

describe('at a wet point', () => {
  test('approaching heavy rain may arrive', () => {
    expect(getHeadline([buildBand(3, -12, 10), buildBand(7, -20, -12)])).toBe(
      'Heavy rain may arrive in 10–20 min',
    );
  });

  test('heavy rain does not arrive where it is already heavy', () => {
    expect(getHeadline([buildBand(7, -100, 10)])).toBe('Rain likely to continue');
  });

  test.each([
    [0, 'Likely to ease in 10–20 min'],
    [12, 'Likely to ease within 10 min'],
  ])('at age %i, a departing band reads "%s"', (ageMin, expected) => {
    expect(getHeadline([DEPARTING_BAND], { ageMin })).toBe(expected);
  });

  test('rain may be easing once its window has ended', () => {
    expect(getHeadline([buildBand(5, -2, 10)], { ageMin: 10 })).toBe('May be easing');
  });

  test('a gap before a second band is not an easing', () => {
    expect(getHeadline([buildBand(5, -1, 10), buildBand(5, -60, -20)])).toBe('Moderate rain here');
  });

  test('rain that ends in about half of the members has no prediction', () => {
    expect(getHeadline([buildBand(5, -28, 10)])).toBe('Moderate rain here');
  });

  test('rain is not said to continue when its air comes from outside the image', () => {
    expect(getHeadline([buildBand(5, -128, 0)], { vantage: NEAR_WEST_EDGE })).toBe('Moderate rain here');
  });
});
