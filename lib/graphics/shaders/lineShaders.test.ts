import { buildSkyUniforms, CENTRE_PIXEL, drawSkyPixel, FOCAL_LENGTH } from '@/tests/support/skyPixels';

import { ARC_SHADER, HORIZON_SHADER } from './lineShaders';

const OFFSETS = Array.from({ length: 440 }, (_, index) => index - 20);

const getPixelAbove = (offset) => ({ ...CENTRE_PIXEL, y: CENTRE_PIXEL.y - offset });
const getPixelToLeft = (offset) => ({ ...CENTRE_PIXEL, x: CENTRE_PIXEL.x - offset });

/** Returns the offsets from the centre at which a line is brightest. */
function findLineOffsets(source, view, getPixel = getPixelAbove) {
  const layer = { source, uniforms: buildSkyUniforms(view) };
  const reds = OFFSETS.map((offset) => drawSkyPixel(layer, getPixel(offset), 'black')[0]);
  return OFFSETS.filter(
    (_, index) => reds[index] > 60 && reds[index] > reds[index - 1] && reds[index] >= reds[index + 1],
  );
}

/** A level pinhole camera draws a point at height H and distance d at f H / d above the centre. */
const getLevelOffsets = (heightKm, distancesKm) =>
  distancesKm.map((distanceKm) => Math.round((FOCAL_LENGTH * heightKm) / distanceKm));

test.each([1000, 3000])(
  'the arcs are at 50, 20, 10 and 5 km for a virtual height of %d m',
  (virtualHeightM) => {
    expect(findLineOffsets(ARC_SHADER, { pose: { pitchDeg: 0 }, virtualHeightM })).toEqual(
      getLevelOffsets(virtualHeightM / 1000, [50, 20, 10, 5]),
    );
  },
);

test('an arc under 1° of elevation is not drawn', () => {
  expect(findLineOffsets(ARC_SHADER, { pose: { pitchDeg: 0 }, virtualHeightM: 500 })).toEqual(
    getLevelOffsets(0.5, [20, 10, 5]),
  );
});

test('at a pitch of 45° and a virtual height of 5 km, the 5 km arc crosses the centre', () => {
  expect(findLineOffsets(ARC_SHADER, { pose: { pitchDeg: 45 }, virtualHeightM: 5000 })).toEqual([0]);
});

test('with a clockwise roll of 90°, the arcs are left of the centre', () => {
  expect(findLineOffsets(ARC_SHADER, { pose: { pitchDeg: 0, rollDeg: 90 } }, getPixelToLeft)).toEqual(
    getLevelOffsets(3, [50, 20, 10, 5]),
  );
});

test('nothing is drawn at the zenith', () => {
  expect(
    drawSkyPixel({ source: ARC_SHADER, uniforms: buildSkyUniforms({ pose: { pitchDeg: 90 } }) })[3],
  ).toBe(0);
});

test('the horizon is at 0° of elevation', () => {
  expect(findLineOffsets(HORIZON_SHADER, { pose: { pitchDeg: -30 } })).toEqual([
    Math.round(FOCAL_LENGTH / Math.sqrt(3)),
  ]);
});
