import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Dimensions, Platform } from 'react-native';

import { TRANSPARENT_IMAGE_URI } from '@/components/map/GroundOverlay';
import { colors } from '@/constants/theme';
import { chooseRadar, patchSettings } from '@/lib/stores/settingsStore';

import { advanceTime, launchApp, MINUTE_MS, navigateTo, performAction } from '../support/app';
import {
  findMapView,
  getMarker,
  getOutlines,
  getOverlays,
  getOverlayViews,
  openMap,
  waitForImageLoad,
} from '../support/map';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

const isIos = Platform.OS === 'ios';

/** Idle, overlaid and active, after `openMap(['IDR49'])`. */
const RADAR_IDS = ['IDR68', 'IDR49', 'IDR02'];

/** The new image loads, and then the transparent image that replaces the previous one. */
async function waitForViewRemoval() {
  await waitForImageLoad();
  await waitForImageLoad();
}

function getSheetDetents() {
  const [sheet] = screen.container.queryAll((node) => node.props.stackPresentation === 'formSheet');
  return sheet.props.sheetAllowedDetents;
}

describe('markers', () => {
  beforeEach(() => openMap(['IDR49']));

  test('a radar shows its state with a pin color on iOS, and with an image on Android', () => {
    const appearances = RADAR_IDS.map(getMarker).map(({ pinColor, image }) => ({
      pinColor,
      image: JSON.stringify(image),
    }));

    expect(appearances).toEqual(
      isIos
        ? [colors.muted, colors.mapBlue, colors.success].map((pinColor) => ({ pinColor }))
        : ['idle', 'overlaid', 'active'].map((state) => ({ image: expect.stringContaining(state) })),
    );
  });

  test('the vantage marker has a pin shape that an overlaid radar lacks', () => {
    expect(getMarker('vantage').useLegacyPinView).toBe(true);
    expect(getMarker('IDR49').useLegacyPinView).toBeUndefined();
  });

  test('the vantage marker has the centerOffset that puts the tip of an iOS pin on its coordinate', () => {
    expect(getMarker('vantage').centerOffset).toEqual({ x: 8, y: -15 });
  });

  test('the vantage marker remounts when draggable changes, because iOS reads it only once', async () => {
    const getVantageView = () => findMapView().children.find(({ props }) => props.identifier === 'vantage');
    const previousView = getVantageView();

    await performAction(() => patchSettings({ sampleData: true }));

    expect(getVantageView() === previousView).toBe(false);
  });
});

describe('native views', () => {
  beforeEach(() => openMap());

  test('an outline has a strokeWidth of 1, which both platforms take as points', () => {
    expect(getOutlines()[0].strokeWidth).toBe(1);
  });

  test('a new frame reuses the overlay views on iOS, and replaces them on Android', async () => {
    const previousViews = getOverlayViews();

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);
    await waitForViewRemoval();

    expect(getOverlays()[0].uri).toMatch('202701150305');
    expect(getOverlayViews().map((view) => previousViews.includes(view))).toEqual(
      isIos ? [true, true] : [false],
    );
  });

  test('the previous image stays in its view while the next loads', async () => {
    const [previousView] = getOverlayViews();
    const [previousOverlay] = getOverlays();

    await act(() => patchSettings({ opacityPct: 40 }));
    await advanceTime(50);

    expect(getOverlays()).toEqual([previousOverlay, expect.anything()]);
    expect(getOverlayViews()[0] === previousView).toBe(true);
  });

  test.each([
    ['the opacity', () => patchSettings({ opacityPct: 40 })],
    ['the range', () => patchSettings({ rangePreference: 256 })],
    ['sample data', () => patchSettings({ sampleData: true })],
    ['the active radar', () => chooseRadar('IDR71')],
  ])('a change of %s leaves no rain image in the previous view, mounted or not', async (_, applyChange) => {
    const [previousView] = getOverlayViews();

    await performAction(applyChange);
    await waitForImageLoad();

    expect(previousView.props.image).toEqual(isIos ? TRANSPARENT_IMAGE_URI : { uri: TRANSPARENT_IMAGE_URI });
  });

  test('the views of a radar that has left the map are unmounted', async () => {
    await performAction(() => chooseRadar('IDR71'));
    await waitForViewRemoval();

    expect(getOverlayViews()).toHaveLength(isIos ? 2 : 1);
  });

  test('a return to the tab reuses the overlay view on iOS, and replaces it on Android', async () => {
    const [previousView] = getOverlayViews();

    await navigateTo('/settings');
    await navigateTo('/map');

    expect(getOverlays()).toHaveLength(1);
    expect(getOverlayViews()[0] === previousView).toBe(isIos);
  });

  test('a hidden map stays mounted on iOS only', async () => {
    await navigateTo('/settings');

    expect(findMapView() !== null).toBe(isIos);
  });

  test('a hidden map holds no rain image', async () => {
    await navigateTo('/settings');

    expect(getOverlays()).toEqual([]);
  });
});

test('the map does not mount before its first visit', async () => {
  await launchApp();

  expect(findMapView()).toBeNull();
});

describe.each(['/overlays', '/radar/IDR68'])('the sheet at %s', (path) => {
  const portraitWindow = Dimensions.get('window');
  const resizeWindow = (size) =>
    performAction(() => Dimensions.set({ window: { ...portraitWindow, ...size } }));

  beforeEach(() => openMap());
  afterEach(() => resizeWindow(portraitWindow));

  test('has one detent on Android, so that no row is below the screen', async () => {
    await navigateTo(path);

    expect(getSheetDetents()).toHaveLength(isIos ? 2 : 1);
  });

  test('can use the full height in landscape', async () => {
    await resizeWindow({ width: 844, height: 390 });

    await navigateTo(path);

    expect(getSheetDetents().at(-1)).toBe(1);
  });
});

test('a standalone build without a Google Maps key replaces the map with a notice, on Android only', async () => {
  const extra = jest.replaceProperty(Constants.expoConfig, 'extra', { hasGoogleMapsKey: false });
  await launchApp();
  extra.restore();

  await navigateTo('/map');

  expect(findMapView() !== null).toBe(isIos);
  expect(screen.queryByText('The map isn’t available') === null).toBe(isIos);
});
