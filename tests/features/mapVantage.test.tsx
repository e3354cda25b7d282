import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { AUSTRALIA_REGION } from '@/lib/geo/mapRegion';

import { locationPermission } from '../mocks/location';
import { launchApp, moveDevice, navigateTo, pressControl, restartApp } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getDestination, getTown, MELBOURNE_RADAR } from '../support/geography';
import { dragVantageMarker, getMarker, getMarkers, getMarkerState, tapRadar, touchMap } from '../support/map';
import { chooseOption } from '../support/settings';

const toCoordinate = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

describe('with a device position', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl(/^Melbourne radar/);
  });

  test('the map opens on the vantage point with the coverage in view', () => {
    const region = screen.getByTestId('map').props.initialRegion;

    expect(region).toMatchObject(toCoordinate(DEFAULT_POSITION));
    expect(region.longitude + region.longitudeDelta / 2).toBeGreaterThan(
      getDestination(MELBOURNE_RADAR, 90, 128).lon,
    );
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

    expect(getMarker('vantage').coordinate).toEqual(toCoordinate(getTown('Sydney')));
  });

  test('a tap does not move an existing vantage point', async () => {
    await touchMap('onPress', getTown('Sydney'));

    expect(getMarker('vantage').coordinate).toEqual(toCoordinate(DEFAULT_POSITION));
  });

  test('moving the vantage point leaves the map where the user has it', async () => {
    MapView.prototype.animateToRegion.mockClear();

    await dragVantageMarker(getTown('Sydney'));

    expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
  });

  test('the native map is unmounted while its tab is hidden', async () => {
    await navigateTo('/settings');

    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  test('the map reopens where the user left it', async () => {
    screen.getByTestId('map').props.onRegionChangeComplete({ nativeEvent: { region: AUSTRALIA_REGION } });

    await navigateTo('/settings');
    await navigateTo('/map');

    expect(screen.getByTestId('map').props.initialRegion).toEqual(AUSTRALIA_REGION);
  });

  test('the map reopens on a vantage point that moved while it was hidden', async () => {
    await navigateTo('/settings');

    await moveDevice(getTown('Sydney'));
    await navigateTo('/map');

    expect(screen.getByTestId('map').props.initialRegion).toMatchObject(toCoordinate(getTown('Sydney')));
  });

  test('the map reopens with the coverage of a product that changed while it was hidden', async () => {
    await chooseOption('Large');
    await navigateTo('/map');

    const region = screen.getByTestId('map').props.initialRegion;
    expect(region.longitude + region.longitudeDelta / 2).toBeGreaterThan(
      getDestination(MELBOURNE_RADAR, 90, 256).lon,
    );
  });

  test('after a touch, the map stops following the device', async () => {
    MapView.prototype.animateToRegion.mockClear();
    await fireEvent(screen.getByTestId('map').parent, 'touchStart');

    await moveDevice(getTown('Sydney'));

    expect(MapView.prototype.animateToRegion).not.toHaveBeenCalled();
  });

  test('a manual vantage point survives a restart', async () => {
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

    await pressControl('Use my location');

    expect(MapView.prototype.animateToRegion.mock.lastCall[0]).toMatchObject(toCoordinate(DEFAULT_POSITION));
  });
});

test('without a vantage point the map opens on all of Australia', async () => {
  locationPermission.dialogAnswer = 'denied';

  await launchApp();

  expect(screen.getByTestId('map').props.initialRegion).toEqual(AUSTRALIA_REGION);
});

test('a tap on a radar marker does not place a missing vantage point', async () => {
  locationPermission.dialogAnswer = 'denied';
  await launchApp();

  await fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { action: 'marker-press', coordinate: toCoordinate(MELBOURNE_RADAR) },
  });

  expect(getMarker('vantage')).toBeUndefined();
});

test('the "Use nearest radar" chip removes the override, and itself', async () => {
  await launchApp({ settings: { radarOverrideId: 'IDR49' } });
  await navigateTo('/map');

  await pressControl('Use nearest radar');

  expect(getMarkerState('IDR02')).toBe('active');
  expect(screen.queryByText('Use nearest radar')).toBeNull();
});

test('a standalone build without a Google Maps key replaces the map with a notice, on Android only', async () => {
  const extra = jest.replaceProperty(Constants.expoConfig, 'extra', { hasGoogleMapsKey: false });
  await launchApp();
  extra.restore();

  await navigateTo('/map');

  expect(screen.queryByTestId('map') === null).toBe(Platform.OS === 'android');
  expect(screen.queryByText('The map isn’t available') !== null).toBe(Platform.OS === 'android');
});
