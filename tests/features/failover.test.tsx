import { screen } from '@testing-library/react-native';

import { location } from '../mocks/location';
import { createListingResponse, radarServerMock } from '../mocks/radarServer';
import { advanceTime, launchApp, MINUTE_MS, navigateTo, pressControl, restartApp } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { getTown } from '../support/geography';
import { getOverlayProductIds } from '../support/map';

const FAILOVER_MESSAGE = 'Sydney (Terrey Hills) is not reporting. Showing Wollongong (Appin).';

function setProductListing(targetProductId, createResponse) {
  const { handleListing } = radarServerMock;
  radarServerMock.handleListing = (productId) =>
    productId === targetProductId ? createResponse() : handleListing(productId);
}

const stopProduct = (productId) => setProductListing(productId, () => createListingResponse([]));
const waitForRefresh = () => advanceTime(6.1 * MINUTE_MS, 6 * MINUTE_MS);

beforeEach(() => {
  location.firstFix = getTown('Sydney');
  radarServerMock.setListing({ frameCount: 1 });
});

describe('when the nearest radar is not reporting', () => {
  beforeEach(async () => {
    stopProduct('IDR713');
    await launchApp();
  });

  test('the AR View shows the next radar and says so', () => {
    expect(getRadarSummary()).toMatch('Wollongong (Appin) radar, 128 km, 14:00');
    expect(screen.getByText(FAILOVER_MESSAGE)).toBeOnTheScreen();
  });

  test('Settings names the same radar', async () => {
    await navigateTo('/settings');

    expect(screen.getByText('Automatic · Wollongong (Appin)')).toBeOnTheScreen();
  });

  test('the nearest radar becomes active again once it reports', async () => {
    expect(getRadarSummary()).toMatch('Wollongong');
    radarServerMock.restoreService();

    await waitForRefresh();

    expect(getRadarSummary()).toMatch('Sydney (Terrey Hills) radar, 128 km, 14:05');
  });

  test('an offline launch shows the radar with the newest cached frame', async () => {
    radarServerMock.disconnect();

    await restartApp();

    expect(getRadarSummary()).toMatch('Wollongong (Appin) radar, 128 km, 14:00');
  });
});

test('a 404 listing fails over after its retries', async () => {
  setProductListing('IDR713', () => new Response('', { status: 404 }));
  await launchApp();

  await advanceTime(9000);

  expect(screen.getByText(FAILOVER_MESSAGE)).toBeOnTheScreen();
});

test('an outage that starts while the map is open fails over there, also to a 256 km product', async () => {
  await launchApp();
  await navigateTo('/map');
  ['IDR713', 'IDR033'].forEach(stopProduct);

  await waitForRefresh();

  expect(getOverlayProductIds()).toEqual(['IDR042']);
});

describe('with an override that is not reporting', () => {
  beforeEach(async () => {
    stopProduct('IDR713');
    await launchApp({ settings: { radarOverrideId: 'IDR71' } });
  });

  test('the radar does not change', () => {
    expect(getRadarSummary()).toMatch('Sydney (Terrey Hills) radar');
  });

  test('the notice activates the alternative in one tap', async () => {
    await pressControl('Use Wollongong (Appin)');

    expect(getRadarSummary()).toMatch('Wollongong (Appin) radar, 128 km, 14:00');
  });
});
