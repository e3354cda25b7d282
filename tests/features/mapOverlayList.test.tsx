import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { toMapCoordinate } from '@/lib/map/mapRegion';
import { getRadar } from '@/lib/radar/catalogue';

import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, MINUTE_MS, moveDevice, navigateTo, pressControl } from '../support/app';
import {
  getMapRegion,
  getMarkerState,
  NINE_RADAR_IDS,
  openMap,
  pressRadarAction,
  tapRadar,
} from '../support/map';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

const openOverlayList = () => pressControl(/^Overlays/);

describe('with two added radars', () => {
  beforeEach(async () => {
    await openMap(['IDR49', 'IDR68']);
    await openOverlayList();
  });

  test('a hidden radar makes no requests', async () => {
    await pressControl('Hide Yarrawonga');
    radarServerMock.requests = [];

    await advanceTime(6 * MINUTE_MS, MINUTE_MS);

    expect(radarServerMock.requests).toContain('IDR683');
    expect(radarServerMock.requests.filter((request) => request.startsWith('IDR493'))).toEqual([]);
  });

  test('"Show" restores a hidden overlay', async () => {
    await pressControl('Hide Yarrawonga');

    await pressControl('Show Yarrawonga');

    expect(getMarkerState('IDR49')).toBe('overlaid');
  });

  test('a double tap on Remove removes one radar', async () => {
    await fireEvent.press(screen.getAllByRole('button', { name: /^Remove/ })[0]);
    await advanceTime(150);
    await fireEvent.press(screen.getAllByRole('button', { name: /^Remove/ })[0]);

    expect(screen.getByText('2 of 10 radars')).toBeOnTheScreen();
  });

  test('two separate taps on Remove leave the empty state', async () => {
    await pressControl('Remove Yarrawonga');
    await pressControl('Remove Bairnsdale');

    expect(screen.getByText('No radars added')).toBeOnTheScreen();
  });

  test('the active radar cannot be hidden or removed', () => {
    expect(screen.queryByRole('button', { name: /(Hide|Remove) Melbourne/ })).toBeNull();
  });

  test('tapping a row moves the map to that radar', async () => {
    await pressControl(/^Bairnsdale, /);

    expect(getMapRegion()).toMatchObject(toMapCoordinate(getRadar('IDR68')));
  });

  test('"Add nearby radars" fills the free slots', async () => {
    await pressControl('Add nearby radars');

    expect(screen.getByText('10 of 10 radars')).toBeOnTheScreen();
  });

  describe('a search result of "Add radar"', () => {
    beforeEach(async () => {
      await pressControl('Add radar');
      await fireEvent.changeText(screen.getByLabelText(/^Search/), 'Hobart');
      await pressControl(/^Add Hobart/);
      await pressControl('Close');
    });

    test('is added with one tap', () => {
      expect(getMarkerState('IDR76')).toBe('overlaid');
    });

    test('is brought into view', () => {
      const { latitude, latitudeDelta } = getMapRegion();

      expect(latitude - latitudeDelta / 2).toBeLessThan(getRadar('IDR76').lat);
    });
  });
});

test('an overlay displaced by an automatic change of radar stays listed', async () => {
  await openMap([...NINE_RADAR_IDS, 'IDR02']);

  await moveDevice(getRadar('IDR49'));
  await openOverlayList();

  expect(screen.getByLabelText('Wollongong (Appin), 128 km, Not shown: map full')).toBeOnTheScreen();
});

test('a radar that was active during "Clear all" does not return', async () => {
  await openMap(['IDR02', 'IDR68']);
  await openOverlayList();
  await pressControl('Clear all');

  await moveDevice(getRadar('IDR49'));

  expect(['IDR02', 'IDR68', 'IDR49'].map(getMarkerState)).toEqual(['idle', 'idle', 'active']);
});

test('a return to the map within a minute reuses the listings', async () => {
  await openMap(['IDR49']);
  await navigateTo('/settings');
  radarServerMock.requests = [];

  await navigateTo('/map');

  expect(radarServerMock.requests).toEqual([]);
});

test('the sheet of a hidden radar says "Hidden"', async () => {
  await openMap(['IDR49']);
  await tapRadar('IDR49');

  await pressControl('Hide on map');

  expect(screen.getByText('Victoria · Hidden')).toBeOnTheScreen();
});

describe('the toast', () => {
  /** A toast that is not absolutely positioned has space of its own. */
  const getToastPosition = (text) =>
    StyleSheet.flatten(screen.getByText(text).parent.parent.props.style).position;

  test('names the radar that leaves after "Make active"', async () => {
    await openMap();
    await tapRadar('IDR49');

    await pressControl('Make active');

    expect(screen.getByText('Melbourne is no longer on the map.')).toBeOnTheScreen();
  });

  test('covers no control of a sheet', async () => {
    await openMap(NINE_RADAR_IDS);
    await tapRadar('IDR71');

    await pressControl('Show on map');

    expect(getToastPosition(/^Removed/)).toBeUndefined();
  });

  test('covers no control of the map', async () => {
    await openMap();

    await pressRadarAction('IDR49', 'Make active');

    expect(getToastPosition(/no longer on the map/)).toBeUndefined();
  });
});
