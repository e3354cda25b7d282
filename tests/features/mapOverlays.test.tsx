import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { getRadar } from '@/lib/radar/catalogue';
import { patchSettings } from '@/lib/stores/settingsStore';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { buildFrames, createListingResponse, getNewestFileName, radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  performAction,
  pressControl,
  restartApp,
} from '../support/app';
import { getDestination, MELBOURNE_RADAR } from '../support/geography';
import { buildGrid } from '../support/grids';
import {
  getMarkerState,
  getOutlines,
  getOverlayProductIds,
  getOverlays,
  openMap,
  pressRadarAction,
  waitForImageLoad,
} from '../support/map';
import { decodePng, readDrawnPixels } from '../support/mapPixels';
import { moveSlider } from '../support/settings';

/** Melbourne and Yarrawonga both cover it. */
const OVERLAP_POINT = getDestination(MELBOURNE_RADAR, 30, 115);
/** Level 8 at the default opacity of 70 %. */
const YELLOW_PIXEL = [255, 255, 0, expect.closeTo(178.5, -0.1)];

const surfaceSpy = jest.spyOn(Skia.Surface, 'Make');
const getFrameRequests = () => radarServerMock.requests.filter((request) => request.endsWith('.png'));
const openOverlayList = () => pressControl(/^Overlays/);

async function readOverlayPixels(point) {
  const overlays = getOverlays().map(async ({ uri, north, east, south, west }) => ({
    image: decodePng(await new File(uri).bytes()),
    bounds: { boundsNE: { lat: north, lon: east }, boundsSW: { lat: south, lon: west } },
  }));
  return readDrawnPixels(await Promise.all(overlays), point);
}

describe('with level 8 on Melbourne and level 5 on Yarrawonga', () => {
  const [melbournePng, yarrawongaPng] = [8, 5].map((level) => encodeFramePng(buildGrid().fill(level)));

  beforeEach(() => {
    radarServerMock.handleFrame = (fileName) =>
      new Response(fileName.startsWith('IDR023') ? melbournePng : yarrawongaPng);
  });

  test('the overlap is drawn once, as level 8', async () => {
    await openMap(['IDR49']);

    expect(await readOverlayPixels(OVERLAP_POINT)).toEqual([YELLOW_PIXEL]);
  });

  test('a 170-minute-old frame is faded', async () => {
    radarServerMock.handleListing = (productId) =>
      createListingResponse(buildFrames(productId, { ageMs: productId === 'IDR493' ? 170 * MINUTE_MS : 0 }));

    await openMap(['IDR49']);

    const [[, , , alpha]] = await readOverlayPixels(getRadar('IDR49'));
    expect(alpha).toBeLessThan(120);
  });

  test('"Hide on map" removes the rain of that radar', async () => {
    await openMap(['IDR49']);

    await pressRadarAction('IDR49', 'Hide on map');

    expect(await readOverlayPixels(getRadar('IDR49'))).toEqual([]);
  });
});

describe('overlay images', () => {
  test('the file shows the rain at its position, with the opacity in its alpha', async () => {
    await openMap();

    expect(await readOverlayPixels(getDestination(MELBOURNE_RADAR, 0, 15))).toEqual([YELLOW_PIXEL]);
  });

  test('an overlay downloads only its latest frame, and none that the AR View has', async () => {
    await launchApp({ overlayRadarIds: ['IDR49'] });
    radarServerMock.requests = [];

    await navigateTo('/map');

    expect(getFrameRequests()).toEqual([getNewestFileName('IDR493')]);
  });

  test('the map shares a download that the AR View has in flight', async () => {
    radarServerMock.handleFrame = () => new Promise(() => undefined);

    await openMap();

    expect(getFrameRequests().filter((fileName) => fileName === getNewestFileName('IDR023'))).toHaveLength(1);
  });

  test('a new frame replaces the image and its file', async () => {
    await openMap();

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);
    await waitForImageLoad();

    expect(getOverlays()).toMatchObject([{ uri: expect.stringMatching(/^file:.*IDR023\.T\.202701150305/) }]);
    expect(listCacheFiles('map-images').map((file) => file.uri)).toEqual([getOverlays()[0].uri]);
  });

  test('an unchanged image is reused after a restart', async () => {
    await openMap(['IDR71']);
    surfaceSpy.mockClear();

    await restartApp();
    await navigateTo('/map');

    expect(getOverlays()).toHaveLength(2);
    expect(surfaceSpy).not.toHaveBeenCalled();
  });

  test('a changed setting renders new images only when the map is visible again', async () => {
    await openMap(['IDR49']);
    surfaceSpy.mockClear();

    await moveSlider('Overlay opacity', 40);
    expect(surfaceSpy).not.toHaveBeenCalled();

    await navigateTo('/map');
    expect(surfaceSpy).toHaveBeenCalledTimes(2);
  });

  test('offline, overlays come from the cache', async () => {
    await openMap(['IDR49']);
    radarServerMock.disconnect();

    await restartApp();
    await navigateTo('/map');
    await waitForImageLoad();

    expect(getOverlayProductIds()).toEqual(['IDR023', 'IDR493']);
  });

  test('the sample image does not stay while the live one is being written', async () => {
    await openMap();
    await navigateTo('/settings');
    await performAction(() => patchSettings({ sampleData: true }));
    await navigateTo('/map');
    const writeSpy = jest.spyOn(File.prototype, 'write').mockReturnValue(new Promise(() => undefined));

    await pressControl('SAMPLE DATA');
    writeSpy.mockRestore();

    expect(getOverlays()).toEqual([]);
  });
});

describe('with one slow, one stale and one empty radar', () => {
  beforeEach(async () => {
    const listingByProductId = { IDR683: { ageMs: 40 * MINUTE_MS }, IDR953: { frameCount: 0 } };
    radarServerMock.handleListing = (productId) =>
      productId === 'IDR493'
        ? new Promise(() => undefined)
        : createListingResponse(buildFrames(productId, listingByProductId[productId]));
    await openMap(['IDR95', 'IDR68', 'IDR49']);
  });

  test('the radars that have a frame are drawn, and the outlines of the others are filled', () => {
    expect(getOverlayProductIds()).toEqual(['IDR023', 'IDR683']);
    expect(getOutlines().map(({ isFilled }) => isFilled)).toEqual([false, true, false, true]);
  });

  test('each status has its own outline color', () => {
    expect(new Set(getOutlines().map(({ strokeColor }) => strokeColor)).size).toBe(4);
  });

  test('the list shows the range, time and status of each', async () => {
    await openOverlayList();

    expect(
      screen.getAllByHintText('Moves the map to this radar').map((row) => row.props.accessibilityLabel),
    ).toEqual([
      'Melbourne, 128 km · 14:00 · 2 min ago, Current',
      'Yarrawonga, 128 km, Loading',
      'Bairnsdale, 128 km · 13:20 · 42 min ago, Out of date',
      'Rainbow (Wimmera), 128 km, No data',
    ]);
  });
});

describe('the radar sheet', () => {
  test('"Make active" does not reorder the native layers', async () => {
    await openMap(['IDR02', 'IDR49']);

    await pressRadarAction('IDR49', 'Make active');

    expect(getMarkerState('IDR49')).toBe('active');
    expect(getOverlayProductIds()).toEqual(['IDR023', 'IDR493']);
  });

  test('"Show on map" adds a blue overlay that persists across a restart', async () => {
    await openMap();
    await pressRadarAction('IDR49', 'Show on map');

    await restartApp();
    await navigateTo('/map');

    expect(getMarkerState('IDR49')).toBe('overlaid');
  });
});

describe('after an image fails to render', () => {
  beforeEach(async () => {
    surfaceSpy.mockReturnValueOnce(null);
    await openMap();
  });

  test('the list shows "No data"', async () => {
    await openOverlayList();

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });

  test('Refresh renders it again', async () => {
    await pressControl('Refresh');

    expect(getOverlayProductIds()).toEqual(['IDR023']);
  });
});
