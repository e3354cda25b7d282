import { screen } from '@testing-library/react-native';

import { AUSTRALIA_REGION, toMapCoordinate } from '@/lib/map/mapRegion';

import { locationPermission } from '../mocks/location';
import { launchApp, moveDevice, navigateTo, pressControl, restartApp } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getTown } from '../support/geography';
import {
  dragVantageMarker,
  getMapRegion,
  getMarker,
  getMarkers,
  getMarkerState,
  panMap,
  tapRadar,
  touchMap,
} from '../support/map';
import { chooseOption } from '../support/settings';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

describe('with a device position', () => {
  beforeEach(async () => {
    await launchApp();
    await navigateTo('/map');
  });

  test('the map has 64 radar markers and one draggable marker', () => {
    expect(getMarkers()).toHaveLength(65);
    expect(getMarkers().filter((marker) => marker.draggable)).toEqual([getMarker('vantage')]);
  });

  test('the radar sheet gives the name, state, distance and ranges', async () => {
    await tapRadar('IDR68');

    for (const text of ['Bairnsdale', /^Victoria/, '247 km away', 'Ranges: 128, 256, 512 km']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a long press moves the vantage point', async () => {
    await touchMap('onLongPress', getTown('Sydney'));

    expect(getMarker('vantage').coordinate).toEqual(toMapCoordinate(getTown('Sydney')));
  });

  test('a tap does not move an existing vantage point', async () => {
    await touchMap('onPress', getTown('Sydney'));

    expect(getMarker('vantage').coordinate).toEqual(toMapCoordinate(DEFAULT_POSITION));
  });

  test('dragging the vantage marker does not move the map', async () => {
    const region = getMapRegion();

    await dragVantageMarker(getTown('Sydney'));

    expect(getMapRegion()).toEqual(region);
  });

  test('after a pan, the map does not follow the device', async () => {
    await panMap(AUSTRALIA_REGION);

    await moveDevice(getTown('Sydney'));

    expect(getMapRegion()).toEqual(AUSTRALIA_REGION);
  });

  test('a manual vantage point persists across a restart', async () => {
    await dragVantageMarker(getTown('Sydney'));

    await restartApp();

    expect(getRadarSummary()).toMatch('Sydney');
  });

  test('a drag outside Australia shows "No radar coverage"', async () => {
    await dragVantageMarker({ lat: -36.85, lon: 174.76 });

    expect(screen.getByText('No radar coverage')).toBeOnTheScreen();
  });

  test('"Use my location" returns to the device source last chosen', async () => {
    await chooseOption('Network');
    await navigateTo('/map');
    await dragVantageMarker(getTown('Sydney'));

    await pressControl('Use my location');

    expect(screen.getByText('Network location')).toBeOnTheScreen();
  });

  test('"Use my location" moves the map to the device', async () => {
    await dragVantageMarker(getTown('Sydney'));
    await panMap(AUSTRALIA_REGION);

    await pressControl('Use my location');

    expect(getMapRegion()).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
  });
});

test('the tap that places the first vantage point zooms in on it', async () => {
  locationPermission.dialogAnswer = 'denied';
  await launchApp();

  await touchMap('onPress', DEFAULT_POSITION);

  expect(getMapRegion()).toMatchObject({
    ...toMapCoordinate(DEFAULT_POSITION),
    latitudeDelta: expect.closeTo(3, 0),
  });
});

test('without a vantage point the map has no marker that could intercept a tap', async () => {
  locationPermission.dialogAnswer = 'denied';

  await launchApp();

  expect(getMarkers().map((marker) => marker.identifier)).toEqual([]);
});

test('without a vantage point the AR View leads to the map', async () => {
  locationPermission.dialogAnswer = 'denied';
  await launchApp();
  await navigateTo('/');

  await pressControl('Place on map');

  expect(screen.getByText('Tap the map to place your vantage point')).toBeOnTheScreen();
});

test('the "Use nearest radar" chip removes the override, and itself', async () => {
  await launchApp({ settings: { radarOverrideId: 'IDR49' } });
  await navigateTo('/map');

  await pressControl('Use nearest radar');

  expect(getMarkerState('IDR02')).toBe('active');
  expect(screen.queryByText('Use nearest radar')).toBeNull();
});
