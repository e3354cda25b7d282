import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { location, locationPermission } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
  readStoredState,
} from '../support/app';
import { getRadarSummary } from '../support/arView';
import { DEFAULT_POSITION, getTown } from '../support/geography';
import { buildGrid } from '../support/grids';
import { dragVantageMarker, getMarker, getOverlays, pressRadarAction, touchMap } from '../support/map';
import { chooseOption, toggleSwitch } from '../support/settings';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

const launchInSampleMode = () => launchApp({ settings: { sampleData: true }, overlayRadarIds: ['IDR49'] });

test('sample mode makes no request and caches no frame', async () => {
  await launchInSampleMode();

  await pressControl('Refresh');
  await navigateTo('/map');
  await advanceTime(7 * MINUTE_MS, MINUTE_MS);

  expect([radarServerMock.requests, listCacheFiles('frames')]).toEqual([[], []]);
});

test('sample mode works without location', async () => {
  locationPermission.dialogAnswer = 'denied';
  await launchInSampleMode();

  await navigateTo('/');

  expect(screen.getByText(/^Rain \d/)).toBeOnTheScreen();
});

test('a sample frame shows no age and no warning about it', async () => {
  await launchInSampleMode();

  expect(getRadarSummary()).toMatch(/, \d\d:\d\d$/);
  expect(screen.queryByText(/as of|not reporting/)).toBeNull();
});

test('sample mode leaves the stored vantage point, override and overlays untouched', async () => {
  await launchApp({ settings: { radarOverrideId: 'IDR71' }, overlayRadarIds: ['IDR49'] });
  await navigateTo('/map');
  await dragVantageMarker(getTown('Sydney'));
  const readState = () => Promise.all(['settings', 'vantage', 'overlays'].map(readStoredState));
  const expectedState = await readState();

  await toggleSwitch('Sample data');
  await navigateTo('/map');
  await pressControl('SAMPLE DATA');

  expect(await readState()).toEqual(expectedState);
});

test('a long press on the sample map leaves the stored point and mode untouched', async () => {
  await launchInSampleMode();
  await navigateTo('/map');
  const readState = () => Promise.all(['settings', 'vantage'].map(readStoredState));
  const expectedState = await readState();

  await touchMap('onLongPress', getTown('Brisbane'));

  expect(await readState()).toEqual(expectedState);
  expect(screen.getByText('Turn off sample data to move your pin.')).toBeOnTheScreen();
});

test('the sample map does not offer to move the pin', async () => {
  await launchInSampleMode();

  await navigateTo('/map');

  expect(getMarker('vantage').draggable).toBe(false);
  expect(screen.queryByText('Touch and hold to move your pin')).toBeNull();
});

test('the map shows only the sample overlay', async () => {
  await launchInSampleMode();

  await navigateTo('/map');

  expect(getOverlays()).toMatchObject([{ uri: expect.stringContaining('sample') }]);
});

test.each([
  ['the device position', () => pressControl('Use my location')],
  ['a radar', () => pressRadarAction('IDR66', 'Make active')],
])('choosing %s on the map ends sample mode', async (_choice, makeChoice) => {
  await launchInSampleMode();
  await navigateTo('/map');

  await makeChoice();

  expect(screen.queryByText('SAMPLE DATA')).toBeNull();
  expect(getOverlays().map(({ uri }) => uri.includes('sample'))).toEqual([false, false]);
});

test('the badge on the map returns the map to the vantage point', async () => {
  await launchApp();
  await toggleSwitch('Sample data');
  await navigateTo('/map');
  await fireEvent(screen.getByTestId('map').parent, 'touchStart');

  await pressControl('SAMPLE DATA');

  expect(MapView.prototype.animateToRegion.mock.lastCall[0].latitude).toBe(DEFAULT_POSITION.lat);
});

test('a dry radar offers sample data', async () => {
  radarServerMock.setGrid(buildGrid());
  await launchApp();

  await pressControl('Try sample data');

  expect(screen.getByText('SAMPLE DATA')).toBeOnTheScreen();
});

test('turning sample data off while offline at the sample radar shows no data', async () => {
  location.firstFix = getTown('Brisbane');
  radarServerMock.disconnect();
  await launchInSampleMode();

  await pressControl('SAMPLE DATA');
  await advanceTime(7000);

  expect(getRadarSummary()).toMatch('Mt Stapylton');
  expect(screen.getByText('No radar data available')).toBeOnTheScreen();
});

describe('Settings in sample mode', () => {
  beforeEach(async () => {
    await launchInSampleMode();
    await navigateTo('/settings');
  });

  test('has a card that turns sample data off', async () => {
    await pressControl('Turn off');

    expect(screen.getByRole('switch', { name: 'Sample data' })).not.toBeChecked();
    expect(screen.queryByText('Sample data is on')).toBeNull();
  });

  test.each([
    ['a location source', () => chooseOption('Network')],
    ['a range', () => chooseOption('Large')],
    ['a radar', () => pressControl(/^Radar\./).then(() => pressControl(/^Automatic/, 'radio'))],
  ])('shows a message when choosing %s ends sample mode', async (_choice, makeChoice) => {
    await makeChoice();

    expect(screen.getByText('Sample data is now off.')).toBeOnTheScreen();
  });

  test('does not count the sample map image as saved for offline use', async () => {
    await navigateTo('/map');

    await navigateTo('/settings');

    expect(screen.getByText('No images saved')).toBeOnTheScreen();
  });
});
