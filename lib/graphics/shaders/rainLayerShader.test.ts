import { MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler } from '@/tests/support/grids';
import { buildRainLayer, CENTRE_PIXEL, drawSkyPixel } from '@/tests/support/skyPixels';

const LEVEL_1_RGB = [70, 150, 255];

const getElevationDeg = (distanceKm) => (Math.atan(3 / distanceKm) * 180) / Math.PI;

/** Converts sRGB to CIELAB with the D65 white point. */
function convertToLab(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  const [x, y, z] = [
    (0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.95047,
    0.2126 * red + 0.7152 * green + 0.0722 * blue,
    (0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.08883,
  ].map((value) => (value > 0.008856 ? Math.cbrt(value) : 7.787 * value + 16 / 116));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** Returns the CIE76 difference that `layer` makes to a sky of `skyRgb`. */
function measureDeltaE(layer, skyRgb, pixel = CENTRE_PIXEL) {
  const drawnLab = convertToLab(drawSkyPixel(layer, pixel, `rgb(${skyRgb})`).slice(0, 3));
  return Math.hypot(...convertToLab(skyRgb).map((value, index) => value - drawnLab[index]));
}

describe('over a grid that is wet everywhere', () => {
  function drawCentreAlpha({ pitchDeg, vantage, virtualHeightM = 1000, opacityPct }) {
    const sampler = buildSampler(buildGrid().fill(8), { vantage });
    return drawSkyPixel(
      buildRainLayer({ sampler, pose: { headingDeg: 90, pitchDeg }, virtualHeightM, opacityPct }),
    )[3];
  }

  test('rain is drawn only above 1° of elevation', () => {
    expect([-30, 0.99, 1.01].map((pitchDeg) => drawCentreAlpha({ pitchDeg }))).toEqual([0, 0, 255]);
  });

  test('rain is drawn at the zenith', () => {
    expect(drawCentreAlpha({ pitchDeg: 90 })).toBe(255);
  });

  test('a point outside the image is transparent', () => {
    expect(drawCentreAlpha({ pitchDeg: 4, virtualHeightM: 10_000 })).toBe(0);
  });

  test('the opacity setting scales the alpha', () => {
    expect(drawCentreAlpha({ pitchDeg: 30, opacityPct: 20 })).toBe(51);
  });

  test('nothing is drawn from the antipode of the radar', () => {
    const vantage = { lat: -MELBOURNE_RADAR.lat, lon: MELBOURNE_RADAR.lon - 180 };

    expect(drawCentreAlpha({ pitchDeg: 30, vantage })).toBe(0);
  });
});

describe.each([1, 2, 3])('level %d at the default opacity', (level) => {
  test.each([
    ['white', [255, 255, 255]],
    ['overcast', [200, 204, 214]],
    ['dark cloud', [110, 116, 128]],
    ['night', [11, 22, 38]],
  ])('differs from a %s sky by a ΔE of 10 or more', (_, skyRgb) => {
    const sampler = buildSampler(buildGrid().fill(level));

    const layer = buildRainLayer({ sampler, pose: { pitchDeg: 30 }, opacityPct: 70 });

    expect(measureDeltaE(layer, skyRgb)).toBeGreaterThanOrEqual(10);
  });
});

describe('the near edge of level 1 rain', () => {
  const EDGE_PIXELS = [-3, -2, -1, 0, 1, 2, 3].map((offset) => ({
    ...CENTRE_PIXEL,
    y: CENTRE_PIXEL.y + offset,
  }));

  /** The drawn edge is 0.1 km outside the first wet cell. */
  function buildEdgeLayer(firstCellKm, opacityPct) {
    const grid = buildGrid({ level: 1, east: [-20, 20], north: [firstCellKm, 100] });
    const sampler = buildSampler(grid, { vantage: MELBOURNE_RADAR });
    return buildRainLayer({ sampler, pose: { pitchDeg: getElevationDeg(firstCellKm - 0.1) }, opacityPct });
  }

  test('has an outline at 10 km that differs from a blue sky by a ΔE over 25', () => {
    const layer = buildEdgeLayer(10, 70);

    const deltaEs = EDGE_PIXELS.map((pixel) => measureDeltaE(layer, [110, 160, 220], pixel));

    expect(Math.max(...deltaEs)).toBeGreaterThan(25);
  });

  test('has no outline past 30 km', () => {
    const layer = buildEdgeLayer(31, 100);

    const wetPixels = EDGE_PIXELS.map((pixel) => drawSkyPixel(layer, pixel)).filter((pixel) => pixel[3] > 40);

    expect(wetPixels.map((pixel) => pixel.slice(0, 3))).toEqual(
      Array(4).fill(LEVEL_1_RGB.map((value) => expect.closeTo(value, -1))),
    );
  });
});

test('a single cell keeps its full alpha away from its centre', () => {
  const sampler = buildSampler(buildGrid({ level: 8, east: [0, 1], north: [10, 11] }));

  const layer = buildRainLayer({ sampler, pose: { pitchDeg: getElevationDeg(10) } });

  expect(drawSkyPixel(layer)).toEqual([255, 255, 0, 255]);
});
