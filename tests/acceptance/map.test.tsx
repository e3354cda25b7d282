import { screen } from '@testing-library/react-native';

import { locationPermission } from '../mocks/location';
import { launchApp, navigateTo, pressControl } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getDestination } from '../support/geography';
import {
  dragVantageMarker,
  getMarkerState,
  getOverlayProductIds,
  NINE_RADAR_IDS,
  pressRadarAction,
  tapRadar,
  touchMap,
} from '../support/map';

describe('acceptance check 4: making another radar active', () => {
  beforeEach(async () => {
    await launchApp();
    await navigateTo('/map');
    await pressRadarAction('IDR49', 'Make active');
  });

  test('turns its icon green', () => {
    expect([getMarkerState('IDR49'), getMarkerState('IDR02')]).toEqual(['active', 'idle']);
  });

  test('draws its image on the map', () => {
    expect(getOverlayProductIds()).toEqual(['IDR493']);
  });

  test('names it on the AR View', async () => {
    await navigateTo('/');

    expect(getRadarSummary()).toMatch('Yarrawonga');
  });
});

describe('acceptance check 5: adding a radar to ten overlays', () => {
  beforeEach(async () => {
    await launchApp({ overlayRadarIds: NINE_RADAR_IDS });
    await navigateTo('/map');
    await tapRadar('IDR71');
    await pressControl('Show on map');
  });

  test('replaces the oldest overlay', () => {
    const expectedRadarIds = ['IDR02', ...NINE_RADAR_IDS.slice(1), 'IDR71'];

    expect(getOverlayProductIds().sort()).toEqual(expectedRadarIds.map((radarId) => `${radarId}3`));
  });

  test('keeps the chip at 10/10', async () => {
    await pressControl('Close');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });

  test('names the removed radar in a toast on the open sheet', () => {
    expect(screen.getByText(/^Removed Wollongong \(Appin\)/)).toBeOnTheScreen();
  });
});

describe('acceptance check 6: dragging the vantage marker 200 km', () => {
  beforeEach(async () => {
    await launchApp();
    await navigateTo('/map');
    await dragVantageMarker(getDestination(DEFAULT_POSITION, 30, 200));
  });

  test('shows Manual mode', () => {
    expect(screen.getByText('Manual location')).toBeOnTheScreen();
  });

  test('activates the radar nearest the new point', () => {
    expect(getMarkerState('IDR49')).toBe('active');
  });
});

describe('acceptance check 11: a fresh install with location denied', () => {
  beforeEach(async () => {
    locationPermission.dialogAnswer = 'denied';
    await launchApp();
  });

  test('opens the map and asks for a vantage point', () => {
    expect(screen.getByText('Tap the map to place your vantage point')).toBeOnTheScreen();
  });

  test('shows the rain in Manual mode after one tap', async () => {
    await touchMap('onPress', DEFAULT_POSITION);
    await navigateTo('/');

    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Manual location' })).toBeOnTheScreen();
  });
});
