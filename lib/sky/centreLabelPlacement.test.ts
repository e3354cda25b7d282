import { EMPTY_RECT, overlapsAnyRect } from '@/lib/geo/rect';

import { getCrosshairRect, placeCentreLabel } from './centreLabelPlacement';

const PITCHES_DEG = Array.from({ length: 81 }, (_, index) => index / 4);

const PHONE = { name: 'a phone', width: 390, height: 844, focalLength: 633, controlsBottom: 160 };
const LANDSCAPE = {
  name: 'a landscape phone',
  width: 844,
  height: 320,
  focalLength: 633,
  controlsBottom: 70,
};
const SCREENS = [
  PHONE,
  LANDSCAPE,
  { name: 'a small phone with a chip', width: 320, height: 520, focalLength: 390, controlsBottom: 175 },
  { name: 'a tablet', width: 1032, height: 1376, focalLength: 1032, controlsBottom: 140 },
];

function placeLabel({ width, height, controlsBottom }, pitchDeg, previousRect = EMPTY_RECT) {
  const clearArea = { x: 0, y: controlsBottom, width, height: height - controlsBottom };
  return placeCentreLabel(
    { viewport: { width, height }, clearArea, size: { width: 280, height: 54 }, pitchDeg },
    previousRect,
  );
}

/** Returns the elevation of a screen point, for a pinhole camera without roll. */
function getElevationDeg({ width, height, focalLength }, pitchDeg, x, y) {
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const [right, up] = [x - width / 2, height / 2 - y];
  const sine =
    (focalLength * Math.sin(pitchRad) + up * Math.cos(pitchRad)) / Math.hypot(right, up, focalLength);
  return (Math.asin(sine) * 180) / Math.PI;
}

function coversDistantBand(screen, pitchDeg) {
  const { x, y, width, height } = placeLabel(screen, pitchDeg);
  const elevationsDeg = [x, x + width / 2].flatMap((pointX) =>
    [y, y + height].map((pointY) => getElevationDeg(screen, pitchDeg, pointX, pointY)),
  );
  return Math.min(...elevationsDeg) < 6 && Math.max(...elevationsDeg) > 1;
}

describe.each(SCREENS)('on $name, at pitches from 0° to 20°', (screen) => {
  const rects = PITCHES_DEG.map((pitchDeg) => placeLabel(screen, pitchDeg));

  test('the label never covers elevations from 1° to 6°', () => {
    expect(PITCHES_DEG.filter((pitchDeg) => coversDistantBand(screen, pitchDeg))).toEqual([]);
  });

  test('the label never covers the crosshair', () => {
    expect(overlapsAnyRect(getCrosshairRect(screen), rects)).toBe(false);
  });

  test('the label stays under the top controls', () => {
    expect(Math.min(...rects.map((rect) => rect.y))).toBeGreaterThanOrEqual(screen.controlsBottom);
  });
});

test('with enough room, the label does not move with the pitch', () => {
  expect(new Set([-15, 0, 3, 20, 90].map((pitchDeg) => placeLabel(PHONE, pitchDeg).y)).size).toBe(1);
});

test('near the pitch at which the label changes sides, it keeps its previous side', () => {
  const isBelowAfter = (previousPitchDeg) =>
    placeLabel(LANDSCAPE, 3.8, placeLabel(LANDSCAPE, previousPitchDeg)).y > LANDSCAPE.height / 2;

  expect([0, 10].map(isBelowAfter)).toEqual([true, false]);
});
