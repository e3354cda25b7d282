import { screen } from '@testing-library/react-native';

import { toMapCoordinate } from '@/lib/map/mapRegion';
import { getRadar } from '@/lib/radar/catalogue';

import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, navigateTo, pressControl, restartApp } from '../support/app';
import { DEFAULT_POSITION } from '../support/geography';
import { dragVantageMarker, getMapRegion, openMap, pressRadarAction, tapRadar } from '../support/map';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

const RETRY_DURATION_MS = 8000;

test('a pin outside coverage gets the out-of-range notice, whose offer restores coverage', async () => {
  await openMap();
  await dragVantageMarker({ lat: -28.2, lon: 148.3 });
  expect(screen.getByText('Out of radar range')).toBeOnTheScreen();

  await pressControl('Use 256 km');

  expect(screen.queryByText('Out of radar range')).toBeNull();
});

describe('when one listing becomes a 404', () => {
  beforeEach(async () => {
    await openMap(['IDR49', 'IDR68']);
    const { handleListing } = radarServerMock;
    radarServerMock.handleListing = (productId) =>
      productId === 'IDR493' ? new Response('', { status: 404 }) : handleListing(productId);
    await pressControl('Refresh');
    await advanceTime(RETRY_DURATION_MS);
  });

  test('the notice names that radar', () => {
    expect(screen.getByText('Yarrawonga is not updating')).toBeOnTheScreen();
  });

  test('its sheet gives its status and image time', async () => {
    await tapRadar('IDR49');

    expect(screen.getByText('Not updating')).toBeOnTheScreen();
    expect(screen.getByText(/^Image from 14:00 · 2 min ago/)).toBeOnTheScreen();
    expect(screen.queryByText(/Shown on the map/)).toBeNull();
  });
});

test('offline with one radar not cached, the notice says "Offline"', async () => {
  await openMap(['IDR49']);
  radarServerMock.disconnect();
  await restartApp();
  await navigateTo('/map');

  await pressRadarAction('IDR68', 'Show on map');
  await advanceTime(RETRY_DURATION_MS);

  expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
});

test('after 25 minutes away on a slow link, the map is loading', async () => {
  await openMap(['IDR49']);
  radarServerMock.handleListing = () => new Promise(() => undefined);

  await restartApp(25 * MINUTE_MS);
  await navigateTo('/map');

  expect(screen.queryByText(/no current image/)).toBeNull();
  expect(screen.getByText('Loading images: 0 of 2')).toBeOnTheScreen();
});

test('the radar name on the AR View opens the map on a distant active radar', async () => {
  await launchApp({ settings: { radarOverrideId: 'IDR70' } });

  await pressControl(/^Perth .* radar/);

  expect(getMapRegion()).toMatchObject(toMapCoordinate(getRadar('IDR70')));
});

test('the pin hint ends once the user has placed a pin', async () => {
  await openMap();
  expect(screen.getByText('Touch and hold to move your pin')).toBeOnTheScreen();

  await dragVantageMarker(DEFAULT_POSITION);
  await pressControl('Use my location');

  expect(screen.queryByText('Touch and hold to move your pin')).toBeNull();
});
