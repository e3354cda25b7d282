import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { PNG } from 'pngjs';

import { toMapCoordinate } from '@/lib/geo/mapRegion';
import { getRadar } from '@/lib/radar/catalogue';
import { buildListingPage } from '@/scripts/support/listingPage';

import { buildFrames, radarServerMock, getNewestFileName } from '../mocks/radarServer';
import {
  advanceTime,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
  restartApp,
} from '../support/app';
import { getDestination, MELBOURNE_RADAR } from '../support/geography';
import {
  getCircles,
  getMapRegion,
  getMarkerState,
  getOverlayProductIds,
  getOverlays,
  openMap,
  pressRadarAction,
} from '../support/map';
import { readMapPixel } from '../support/mapPixels';
import { moveSlider } from '../support/settings';

const surfaceSpy = jest.spyOn(Skia.Surface, 'Make');
const getFrameRequests = () => radarServerMock.requests.filter((request) => request.endsWith('.png'));
const openOverlayList = () => pressControl(/^Overlays/);

describe('overlay images', () => {
  test('the file shows the rain at its position, with the opacity in its alpha', async () => {
    await openMap();

    const [{ uri, north, east, south, west }] = getOverlays();
    const image = PNG.sync.read(Buffer.from(await new File(uri).bytes()));
    const bounds = { boundsNE: { lat: north, lon: east }, boundsSW: { lat: south, lon: west } };
    expect(readMapPixel(image, bounds, getDestination(MELBOURNE_RADAR, 0, 15))).toEqual([
      255,
      255,
      0,
      expect.closeTo(178.5, -0.1),
    ]);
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

  test('after 6 minutes a new frame replaces the image and its file', async () => {
    await openMap();

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expect(getOverlays()).toMatchObject([{ uri: expect.stringMatching(/^file:.*IDR023\.T\.202701150305/) }]);
    expect(listCacheFiles('map-images').map((file) => file.uri)).toEqual([getOverlays()[0].uri]);
  });

  test('an unchanged image is reused after a restart', async () => {
    await openMap(['IDR49']);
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

  test('offline, overlays come from the cache with a notice', async () => {
    await openMap(['IDR49']);
    radarServerMock.disconnect();

    await restartApp();
    await navigateTo('/map');

    expect(getOverlays()).toHaveLength(2);
    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
  });
});

describe('with one slow, one stale and one empty radar', () => {
  beforeEach(async () => {
    const listingByProductId = { IDR683: { ageMs: 40 * MINUTE_MS }, IDR953: { frameCount: 0 } };
    radarServerMock.handleListing = (productId) =>
      productId === 'IDR493'
        ? new Promise(() => undefined)
        : new Response(buildListingPage(buildFrames(productId, listingByProductId[productId])));
    await openMap(['IDR49', 'IDR68', 'IDR95']);
  });

  test('the radars that have a frame are drawn', () => {
    expect(getOverlayProductIds().sort()).toEqual(['IDR023', 'IDR683']);
  });

  test('each state has its own circle color', () => {
    expect(new Set(getCircles().map((circle) => circle.strokeColor)).size).toBe(4);
  });

  test('the notice counts the radars without a current image', () => {
    expect(screen.getByText('2 radars have no current image')).toBeOnTheScreen();
  });

  test('the list shows the range, time and state of each', async () => {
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

  test('"Show on map" adds a blue overlay that survives a restart', async () => {
    await openMap();
    await pressRadarAction('IDR49', 'Show on map');

    await restartApp();
    await navigateTo('/map');

    expect(getMarkerState('IDR49')).toBe('overlaid');
  });

  test('"Hide on map" hides the image but keeps the overlay in the count', async () => {
    await openMap(['IDR49']);

    await pressRadarAction('IDR49', 'Hide on map');

    expect(getOverlayProductIds()).toEqual(['IDR023']);
    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });
});

describe('the overlay list', () => {
  beforeEach(async () => {
    await openMap(['IDR49', 'IDR68']);
    await openOverlayList();
  });

  test('"Hide" removes the image of an overlay', async () => {
    await pressControl('Hide Yarrawonga');

    expect(getOverlayProductIds()).toEqual(['IDR023', 'IDR683']);
  });

  test('"Show" restores the image of a hidden overlay', async () => {
    await pressControl('Hide Yarrawonga');

    await pressControl('Show Yarrawonga');

    expect(getOverlayProductIds()).toContain('IDR493');
  });

  test('remove deletes one overlay', async () => {
    await pressControl('Remove Yarrawonga');

    expect(screen.getByText('2 of 10 radars')).toBeOnTheScreen();
  });

  test('the active radar cannot be hidden or removed', () => {
    expect(screen.queryByRole('button', { name: /(Hide|Remove) Melbourne/ })).toBeNull();
  });

  test('"Clear all" leaves the active radar and the empty state', async () => {
    await pressControl('Clear all');

    expect(getOverlayProductIds()).toEqual(['IDR023']);
    expect(screen.getByText('No radars added')).toBeOnTheScreen();
  });

  test('tapping a row moves the map to that radar', async () => {
    await pressControl(/^Bairnsdale, /);

    expect(getMapRegion()).toMatchObject(toMapCoordinate(getRadar('IDR68')));
  });
});

test('the list shows "No data" for an overlay whose image failed to render', async () => {
  surfaceSpy.mockReturnValueOnce(null);
  await openMap();

  await openOverlayList();

  expect(screen.getByText('No data')).toBeOnTheScreen();
});
