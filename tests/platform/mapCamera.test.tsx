import { AUSTRALIA_REGION, toMapCoordinate } from '@/lib/map/mapRegion';
import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';
import { focusMapOnProduct } from '@/lib/stores/mapCameraStore';

import { launchApp, moveDevice, navigateTo, performAction } from '../support/app';
import { DEFAULT_POSITION, getTown } from '../support/geography';
import { getMapRegion, openMap, panMap } from '../support/map';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

const PERTH_RADAR = getRadar('IDR70');

test('the map opens on the vantage point', async () => {
  await openMap();

  expect(getMapRegion()).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
});

test('the first visit opens on a product that was focused from another tab', async () => {
  await launchApp();

  await performAction(() => focusMapOnProduct(selectProduct(PERTH_RADAR, 128)));
  await navigateTo('/map');

  expect(getMapRegion()).toMatchObject(toMapCoordinate(PERTH_RADAR));
});

describe('after a pan and a change of tab', () => {
  beforeEach(async () => {
    await openMap();
    await panMap(AUSTRALIA_REGION);
    await navigateTo('/settings');
  });

  test('the map reopens on the panned region', async () => {
    await navigateTo('/map');

    expect(getMapRegion()).toEqual(AUSTRALIA_REGION);
  });

  test('the map reopens on a vantage point that moved', async () => {
    await moveDevice(getTown('Sydney'));

    await navigateTo('/map');

    expect(getMapRegion()).toMatchObject(toMapCoordinate(getTown('Sydney')));
  });
});
