import { UNKNOWN_COLOR } from '@/lib/map/mosaicRanks';
import { NO_DATA } from '@/lib/rain/rainGrid';
import { NEWCASTLE, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';
import { getDestination } from '@/tests/support/geography';
import { buildGrid } from '@/tests/support/grids';
import { renderGroundOverlays } from '@/tests/support/mapMosaic';
import { readDrawnPixels } from '@/tests/support/mapPixels';

const YELLOW_PIXEL = [255, 255, 0, 255];
const RED_PIXEL = [255, 0, 0, 255];
const UNKNOWN_PIXEL = [...UNKNOWN_COLOR.rgb, 255 * UNKNOWN_COLOR.alpha].map((channel) =>
  expect.closeTo(channel, -1),
);

/** Wollongong is 70 km south-south-west of Sydney, so each radar covers the other's site. */
const OVERLAP_POINT = SYDNEY.radar;
const WOLLONGONG_ONLY_POINT = getDestination(WOLLONGONG.radar, 200, 100);

const buildSource = (product, grid, isStale = false) => ({ product, frame: grid && { grid }, isStale });
const fillGrid = (cellValue) => buildGrid().fill(cellValue);
const renderPixels = (sources, point, appearance) =>
  readDrawnPixels(renderGroundOverlays(sources, appearance), point);

describe('one radar', () => {
  test('a 4 km shower near the corner of the 256 km product is drawn at its true position', () => {
    const grid = buildGrid({ level: 12, east: [119, 121], north: [-121, -119] });

    expect(renderPixels([buildSource(NEWCASTLE, grid)], getDestination(NEWCASTLE.radar, 135, 339.1))).toEqual(
      [RED_PIXEL],
    );
  });

  test('the alpha is the level alpha times the opacity', () => {
    const [pixel] = renderPixels([buildSource(SYDNEY, fillGrid(2))], SYDNEY.radar, { opacityPct: 50 });

    expect(pixel[3]).toBe(51);
  });

  test('normalise draws light rain as level 6', () => {
    expect(renderPixels([buildSource(SYDNEY, fillGrid(2))], SYDNEY.radar, { normalise: true })).toEqual([
      [0, 150, 144, 255],
    ]);
  });

  test('dry cells are transparent', () => {
    expect(renderPixels([buildSource(SYDNEY, buildGrid())], SYDNEY.radar)).toEqual([]);
  });

  test('covered cells without data are unknown', () => {
    expect(renderPixels([buildSource(SYDNEY, fillGrid(NO_DATA))], SYDNEY.radar)).toEqual([UNKNOWN_PIXEL]);
  });

  test('without a frame, exactly the coverage is unknown', () => {
    const overlays = renderGroundOverlays([buildSource(SYDNEY, null)]);
    const readPixelsAt = (bearingDeg, distanceKm) =>
      readDrawnPixels(overlays, getDestination(SYDNEY.radar, bearingDeg, distanceKm));

    expect([readPixelsAt(0, 119), readPixelsAt(45, 126), readPixelsAt(225, 126)]).toEqual(
      Array(3).fill([UNKNOWN_PIXEL]),
    );
    expect([readPixelsAt(0, 121), readPixelsAt(45, 130), readPixelsAt(225, 130)]).toEqual(Array(3).fill([]));
  });
});

describe('overlapping radars', () => {
  test.each([
    [8, 12],
    [12, 8],
    [12, 0],
    [2, 12],
  ])('levels %i and %i are drawn once, as the higher', (sydneyLevel, wollongongLevel) => {
    const sources = [
      buildSource(SYDNEY, fillGrid(sydneyLevel)),
      buildSource(WOLLONGONG, fillGrid(wollongongLevel)),
    ];

    expect(renderPixels(sources, OVERLAP_POINT)).toEqual([RED_PIXEL]);
  });

  test('tiles of different ranges meet without a gap or an overlap', () => {
    const overlays = renderGroundOverlays(
      [SYDNEY, WOLLONGONG, NEWCASTLE].map((product) => buildSource(product, fillGrid(8))),
    );
    const transect = [0, 90].flatMap((bearingDeg) =>
      Array.from({ length: 3000 }, (_, index) => getDestination(SYDNEY.radar, bearingDeg, index * 0.05)),
    );

    expect(transect.filter((point) => readDrawnPixels(overlays, point).length !== 1)).toEqual([]);
  });

  test('a radar without a frame does not obscure a current one', () => {
    const sources = [buildSource(SYDNEY, fillGrid(8)), buildSource(WOLLONGONG, null)];

    expect(renderPixels(sources, OVERLAP_POINT)).toEqual([YELLOW_PIXEL]);
  });
});

describe('a stale storm beside a current dry radar', () => {
  let overlays;

  beforeAll(() => {
    overlays = renderGroundOverlays([
      buildSource(SYDNEY, buildGrid()),
      buildSource(WOLLONGONG, fillGrid(12), true),
    ]);
  });

  test('is not drawn in the current coverage', () => {
    expect(readDrawnPixels(overlays, OVERLAP_POINT)).toEqual([]);
  });

  test('is faded outside it', () => {
    const [[red, green, , alpha]] = readDrawnPixels(overlays, WOLLONGONG_ONLY_POINT);

    expect(red).toBeGreaterThan(2 * green);
    expect(alpha).toBeLessThan(140);
  });

  test('is drawn in a corner of the current grid, which is not coverage', () => {
    expect(readDrawnPixels(overlays, getDestination(SYDNEY.radar, 225, 150))).toHaveLength(1);
  });
});

test('the dry cells of a stale radar are unknown', () => {
  expect(renderPixels([buildSource(SYDNEY, buildGrid(), true)], SYDNEY.radar)).toEqual([UNKNOWN_PIXEL]);
});
