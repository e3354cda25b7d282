import { JsiSkImage } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { colors } from '@/constants/theme';
import { UNKNOWN_COLOR } from '@/lib/map/mosaicRanks';
import { getRadar } from '@/lib/radar/catalogue';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { DEFAULT_PNG, radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  getSlider,
  listCacheFiles,
  navigateTo,
  performAction,
  pressControl,
} from '../support/app';
import { drawCanvasPixel } from '../support/canvasPixels';
import { DEFAULT_POSITION, getDestination, MELBOURNE_RADAR } from '../support/geography';
import { buildGrid } from '../support/grids';
import {
  findMapView,
  getOutlines,
  getOverlayProductIds,
  getOverlays,
  getOverlayViews,
  openMap,
  panMap,
  waitForImageLoad,
} from '../support/map';
import { buildRegion, getNativePoint, MAP_SIZE, projectToScreen } from '../support/mapProjection';

/** It shows part of Yarrawonga's image, and none of Sydney's. */
const REGION = buildRegion(MELBOURNE_RADAR, 3);
const PANNED_REGION = { ...REGION, longitude: REGION.longitude + 0.5 };

/** Only the oldest step, at 13:35, has this storm. */
const STORM_PNG = encodeFramePng(buildGrid({ level: 12, east: [-42, -38], north: [-2, 2] }));
const STORM_CENTRE = getDestination(MELBOURNE_RADAR, 270, 40);
const STORM_PIXEL = [255, 0, 0, expect.closeTo(178.5, -0.1)];

const pointSpy = jest.spyOn(MapView.prototype, 'pointForCoordinate');

const setNativeRegion = (region, size) =>
  pointSpy.mockImplementation((coordinate) => getNativePoint(region, coordinate, size));
const resizeMap = (layout) =>
  performAction(() => findMapView().parent.props.onLayout({ nativeEvent: { layout } }));
const seekOldestStep = () =>
  performAction(() =>
    getSlider('Radar image time').props.onRNCSliderValueChange({ nativeEvent: { value: 0 } }),
  );
const readCanvasPixel = (point, region = REGION, size) =>
  drawCanvasPixel('playback-canvas', projectToScreen(region, point, size));
const findCanvas = () => screen.queryByTestId('playback-canvas', { includeHiddenElements: true });

async function openRestingMap(overlayRadarIds) {
  radarServerMock.handleFrame = (fileName) =>
    new Response(fileName.includes('0235') ? STORM_PNG : DEFAULT_PNG);
  setNativeRegion(REGION);
  await openMap(overlayRadarIds);
  await resizeMap(MAP_SIZE);
}

describe('with one radar', () => {
  beforeEach(() => openRestingMap());

  test('the still map shows the image time and age', () => {
    expect(screen.getByText('14:00 · 2 min ago')).toBeOnTheScreen();
  });

  test('the map shows the forecast headline for the pin', () => {
    expect(screen.getByText('Rain possible within the hour')).toBeOnTheScreen();
  });

  test('play loops through six steps without encoding a PNG', async () => {
    const encodeSpy = jest.spyOn(JsiSkImage.prototype, 'encodeToBytes');
    await pressControl('Play');

    const times = [];
    for (let stepCount = 0; stepCount < 7; stepCount++) {
      times.push(screen.getByText(/min ago$/).children[0].slice(0, 5));
      await advanceTime(485);
    }

    expect(times).toEqual(['13:35', '13:40', '13:45', '13:50', '13:55', '14:00', '13:35']);
    expect(encodeSpy).not.toHaveBeenCalled();
  });

  test('a step is drawn on the canvas where the map shows its position', async () => {
    await seekOldestStep();

    expect(await readCanvasPixel(STORM_CENTRE)).toEqual(STORM_PIXEL);
  });

  test('the canvas marks the vantage point, whose pin it covers', async () => {
    await seekOldestStep();

    expect(await readCanvasPixel(DEFAULT_POSITION)).toEqual([0x4c, 0x9a, 0xff, 255]);
  });

  test('under the canvas, the ground overlays are transparent on iOS and unmounted on Android', async () => {
    const previousViews = getOverlayViews();

    await seekOldestStep();
    await waitForImageLoad();

    expect(getOverlayProductIds()).toEqual([]);
    expect(getOverlayViews().filter((view) => previousViews.includes(view))).toHaveLength(
      Platform.OS === 'ios' ? 2 : 0,
    );
  });

  test.each(['onRegionChangeStart', 'onRegionChange', 'onRegionChangeComplete'])(
    '%s returns to the newest ground overlays',
    async (handlerName) => {
      await pressControl('Play');

      await performAction(() => findMapView().props[handlerName]({ nativeEvent: { region: PANNED_REGION } }));

      expect(findCanvas()).toBeNull();
      expect(getOverlayProductIds()).toEqual(['IDR023']);
      expect(screen.getByText('14:00 · 2 min ago')).toBeOnTheScreen();
    },
  );

  test('a touch marks the coverage as unknown until the ground overlay has loaded again', async () => {
    await seekOldestStep();

    await fireEvent(findMapView().parent, 'touchStart');
    expect(findCanvas()).toBeNull();
    expect(getOutlines()).toMatchObject([{ isFilled: true, strokeColor: colors.track }]);

    await waitForImageLoad();
    expect(getOutlines()).toMatchObject([{ isFilled: false, strokeColor: colors.muted }]);
  });

  test('a ground image that the system deletes during playback is rendered again', async () => {
    await seekOldestStep();
    listCacheFiles('map-images').forEach((file) => file.delete());

    await panMap(PANNED_REGION);

    expect(listCacheFiles('map-images').map((file) => file.uri)).toEqual([getOverlays()[0].uri]);
  });

  test('the canvas waits for a map that moves without sending events', async () => {
    const endMs = Date.now() + 400;
    const getRegion = () => ({
      ...PANNED_REGION,
      latitude: PANNED_REGION.latitude + Math.max(0, endMs - Date.now()) / 1000,
    });
    pointSpy.mockImplementation((coordinate) => getNativePoint(getRegion(), coordinate));

    await seekOldestStep();

    expect(await readCanvasPixel(STORM_CENTRE, PANNED_REGION)).toEqual(STORM_PIXEL);
  });

  test('a rotation aligns the canvas again', async () => {
    const landscapeSize = { width: MAP_SIZE.height, height: MAP_SIZE.width };
    await seekOldestStep();

    setNativeRegion(REGION, landscapeSize);
    await resizeMap(landscapeSize);

    expect(await readCanvasPixel(STORM_CENTRE, REGION, landscapeSize)).toEqual(STORM_PIXEL);
  });

  test('a pause persists across a visit to Settings', async () => {
    await seekOldestStep();

    await navigateTo('/settings');
    await navigateTo('/map');
    await resizeMap(MAP_SIZE);

    expect(await readCanvasPixel(STORM_CENTRE)).toEqual(STORM_PIXEL);
  });

  test('a hidden map has no canvas while the AR View plays', async () => {
    await navigateTo('/');
    await pressControl('Play');

    expect(findCanvas()).toBeNull();
    expect(screen.getByText('13:35 · 27 min ago')).toBeOnTheScreen();
  });

  test('a failed measurement keeps the ground overlays and says so', async () => {
    pointSpy.mockRejectedValue(new Error('Invalid view returned from registry'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await pressControl('Play');

    expect(getOverlayProductIds()).toEqual(['IDR023']);
    expect(screen.getByText(/^Couldn’t play/)).toBeOnTheScreen();
  });
});

describe('with Yarrawonga on screen and Sydney off screen, on a hanging network', () => {
  beforeEach(async () => {
    await openRestingMap(['IDR49', 'IDR71']);
    radarServerMock.handleFrame = () => new Promise(() => undefined);
    radarServerMock.requests = [];
    await seekOldestStep();
  });

  test('only Yarrawonga requests its older frames', () => {
    expect(radarServerMock.requests).toEqual(Array(5).fill(expect.stringMatching(/^IDR493\.T/)));
  });

  test('the progress is shown', () => {
    expect(screen.getByText('Loading images: 8 of 13')).toBeOnTheScreen();
  });

  test('the coverage without a frame is drawn as unknown', async () => {
    expect((await readCanvasPixel(getRadar('IDR49')))[3]).toBe(Math.round(255 * UNKNOWN_COLOR.alpha));
  });
});
