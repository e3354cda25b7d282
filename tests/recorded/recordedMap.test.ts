import { renderMosaic } from '@/lib/graphics/mosaic/renderMosaic';
import { toViewRect } from '@/lib/map/mercatorView';
import { getPlaybackView } from '@/lib/map/mosaicViews';
import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';
import { getLevelColor } from '@/lib/rain/palette';
import { NO_DATA } from '@/lib/rain/rainGrid';

import { getDrawnLevel, readRecordedGrid, records } from './fixtures';
import { getDestination } from '../support/geography';
import { createCanvasReader, OPAQUE_APPEARANCE, renderGroundOverlays } from '../support/mapMosaic';
import { readDrawnPixels } from '../support/mapPixels';
import { buildRegion, MAP_SIZE, measureRegion, projectToScreen } from '../support/mapProjection';

const TRANSPARENT_PIXEL = [0, 0, 0, 0];
const TABLET_SIZE = { width: 1032, height: 1376 };

function readSource(record) {
  const product = selectProduct(getRadar(record.radarId), record.rangeKm);
  return { product, frame: { grid: readRecordedGrid(record) }, isStale: false };
}

const getCellSizeKm = ({ product }) => product.rangeKm / 128;
const readGroundPixel = (overlays, point) => readDrawnPixels(overlays, point)[0] ?? TRANSPARENT_PIXEL;

/** Uses the textbook gnomonic projection, written apart from the app's. Returns null outside the grid. */
function readCellValue({ product, frame }, point) {
  const [radarLat, lat, lonOffset] = [product.radar.lat, point.lat, point.lon - product.radar.lon].map(
    (angleDeg) => (angleDeg * Math.PI) / 180,
  );
  const { sin, cos } = Math;
  const scale =
    (6371.0088 * 128) /
    product.rangeKm /
    (sin(radarLat) * sin(lat) + cos(radarLat) * cos(lat) * cos(lonOffset));
  const column = Math.floor(128 + scale * cos(lat) * sin(lonOffset));
  const row = Math.floor(
    128 - scale * (cos(radarLat) * sin(lat) - sin(radarLat) * cos(lat) * cos(lonOffset)),
  );
  return [column, row].every((index) => index >= 0 && index < 256) ? frame.grid[row * 256 + column] : null;
}

/** Returns points that are spread evenly over the range of `source`, on a golden-angle spiral. */
function samplePoints({ product }, pointCount) {
  return Array.from({ length: pointCount }, (_, index) =>
    getDestination(product.radar, index * 137.508, product.rangeKm * Math.sqrt(index / pointCount)),
  );
}

/** Returns a lattice of points up to `distanceKm` from `point` along each axis. */
function listNearbyPoints(point, distanceKm) {
  const offsetsKm = [-3, -2, -1, 0, 1, 2, 3].map((step) => (step * distanceKm) / 3);
  return offsetsKm.flatMap((northKm) =>
    offsetsKm.map((eastKm) => getDestination(getDestination(point, 0, northKm), 90, eastKm)),
  );
}

/** Returns the records of the timestamp and range that the most radars share. */
function findSimultaneousRecords() {
  const getKey = ({ fileName, rangeKm }) => `${fileName.split('.')[2]}/${rangeKm}`;
  const groups = records.map((record) => records.filter((candidate) => getKey(candidate) === getKey(record)));
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest));
}

test.each(records)('$fileName has each map point at its Web Mercator position', (record) => {
  const overlays = renderGroundOverlays([readSource(record)]);

  expect(
    record.mapPoints.map((point) => ({ ...point, level: getDrawnLevel(readGroundPixel(overlays, point)) })),
  ).toEqual(record.mapPoints);
});

describe('the radars of one timestamp', () => {
  let sources;
  let overlays;

  beforeAll(() => {
    sources = findSimultaneousRecords().map(readSource);
    overlays = renderGroundOverlays(sources);
  });

  function getHighestLevel(point) {
    const cellValues = sources.map((source) => readCellValue(source, point));
    return Math.max(0, ...cellValues.filter((cellValue) => cellValue !== NO_DATA));
  }

  test('each wet point is drawn by one overlay, at the highest level and its own alpha', () => {
    // A pixel's centre is up to 0.3 cell from a point in it, so points nearer to another level are skipped.
    const wetPoints = sources
      .flatMap((source) => samplePoints(source, 3000))
      .filter((point) => {
        const level = getHighestLevel(point);
        const hasLevel = (nearbyPoint) => getHighestLevel(nearbyPoint) === level;
        return level > 0 && listNearbyPoints(point, 0.35 * getCellSizeKm(sources[0])).every(hasLevel);
      });

    const wrongPoints = wetPoints.filter((point) => {
      const level = getHighestLevel(point);
      const pixels = readDrawnPixels(overlays, point);
      return (
        pixels.length !== 1 ||
        getDrawnLevel(pixels[0]) !== level ||
        pixels[0][3] !== 255 * getLevelColor(level, false).alpha
      );
    });

    expect(wetPoints.length).toBeGreaterThan(0);
    expect(wrongPoints).toEqual([]);
  });

  test.each([
    ['phone', 3, MAP_SIZE],
    ['phone', 9, MAP_SIZE],
    ['tablet', 9, TABLET_SIZE],
  ])(
    'the canvas of a %s map %d° wide agrees with the ground overlays within one cell',
    async (_device, spanDeg, size) => {
      const region = buildRegion(sources[0].product.radar, spanDeg);
      const screenView = await measureRegion(region, size);
      const view = getPlaybackView(
        sources.map(({ product }) => product),
        screenView,
      );
      const image = renderMosaic({ sources, view }, OPAQUE_APPEARANCE);
      const readCanvasPixel = createCanvasReader(
        { image, rect: toViewRect(screenView, view.extent) },
        region,
        size,
      );
      const visiblePoints = sources
        .flatMap((source) => samplePoints(source, 2000))
        .filter((point) => {
          const { x, y } = projectToScreen(region, point, size);
          return x > 1 && x < size.width - 1 && y > 1 && y < size.height - 1;
        });

      const wrongPoints = visiblePoints.filter((point) => {
        const hasCanvasColor = (groundPoint) =>
          readGroundPixel(overlays, groundPoint).join() === readCanvasPixel(point).join();
        return (
          !hasCanvasColor(point) && !listNearbyPoints(point, getCellSizeKm(sources[0])).some(hasCanvasColor)
        );
      });

      expect(visiblePoints.length).toBeGreaterThan(0);
      expect(wrongPoints).toEqual([]);
    },
  );
});
