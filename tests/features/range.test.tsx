import { screen } from '@testing-library/react-native';

import { getDistanceKm } from '@/lib/geo/sphere';
import { fromMapCoordinate } from '@/lib/map/mapRegion';

import { location } from '../mocks/location';
import { radarServerMock, DEFAULT_PNG } from '../mocks/radarServer';
import { launchApp, navigateTo, performAction, pressControl } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { getDestination, getTown, MELBOURNE_RADAR } from '../support/geography';
import { buildGrid } from '../support/grids';
import { getOutlines, getOverlayProductIds } from '../support/map';
import { chooseOption } from '../support/settings';

async function showRange(optionName) {
  await chooseOption(optionName);
  await navigateTo('/');
}

async function launchInTown(townName, settings) {
  location.firstFix = getTown(townName);
  await launchApp({ settings });
}

describe('choosing Large', () => {
  test('measures with the geometry of the 256 km product', async () => {
    await launchApp();

    await showRange('Large');

    expect(getRadarSummary()).toMatch('256 km');
    expect(screen.getByText('Rain 28.0 km')).toBeOnTheScreen();
  });

  test('changes every map overlay and its outline', async () => {
    await launchApp({ overlayRadarIds: ['IDR49'] });
    await navigateTo('/map');

    await chooseOption('Large');
    await navigateTo('/map');

    expect(getOverlayProductIds().sort()).toEqual(['IDR022', 'IDR492']);
    expect(getDistanceKm(MELBOURNE_RADAR, fromMapCoordinate(getOutlines()[0].coordinates[0]))).toBeCloseTo(
      240,
      0,
    );
  });

  test('then Standard downloads no frame again', async () => {
    await launchApp();
    await showRange('Large');
    radarServerMock.requests = [];

    await showRange('Standard');

    expect(radarServerMock.requests).toEqual(['IDR023']);
  });

  test('never shows a late response for the 128 km product', async () => {
    const resolversByFileName = new Map();
    radarServerMock.handleFrame = (fileName) =>
      new Promise((resolve) => resolversByFileName.set(fileName, resolve));
    await launchApp();
    await showRange('Large');

    await performAction(() =>
      resolversByFileName.get('IDR023.T.202701150300.png')(new Response(DEFAULT_PNG)),
    );

    expect(screen.getByText('Loading radar')).toBeOnTheScreen();
  });
});

describe('outside coverage', () => {
  test('"Use 256 km" brings Bendigo into range', async () => {
    await launchInTown('Bendigo');
    expect(screen.getByText('Out of radar range')).toBeOnTheScreen();

    await pressControl('Use 256 km');

    expect(screen.getByText('No rain in view')).toBeOnTheScreen();
  });

  test('a point under the copyright strip is out of range, not dry', async () => {
    location.firstFix = getDestination(MELBOURNE_RADAR, 0, 124);

    await launchApp();

    expect(screen.getByRole('button', { name: 'Use 256 km' })).toBeOnTheScreen();
    expect(screen.queryByText(/No rain/)).toBeNull();
  });

  test('"Use nearest radar" removes an override', async () => {
    await launchApp({ settings: { radarOverrideId: 'IDR70' } });

    await pressControl('Use nearest radar');

    expect(getRadarSummary()).toMatch('Melbourne');
  });

  test('shows the distance to the nearest radar where none has coverage', async () => {
    await launchInTown('Birdsville');

    expect(screen.getByText('Nearest radar is 569 km away')).toBeOnTheScreen();
  });

  test('rain on the radar is not called the nearest rain', async () => {
    await launchInTown('Bendigo');

    expect(screen.getByText(/^Rain on this radar \d+ km SE? · heavy$/)).toBeOnTheScreen();
  });

  test('no text says that there is no rain', async () => {
    radarServerMock.setGrid(buildGrid());

    await launchInTown('Bendigo');

    expect(screen.getByText('Out of radar range')).toBeOnTheScreen();
    expect(screen.queryByText(/No rain/)).toBeNull();
  });
});

test('Norfolk Island is covered by its own radar', async () => {
  await launchInTown('Norfolk Island');

  expect(getRadarSummary()).toMatch('Norfolk Island');
  expect(screen.getByText(/^Rain \d/)).toBeOnTheScreen();
});

describe('in an outage of every nearby radar', () => {
  beforeEach(async () => {
    radarServerMock.setListing({ frameCount: 0 });
    await launchApp();
  });

  test('the nearest radar is "not reporting", not offline', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Melbourne radar is not reporting');
    expect(screen.getByText('This radar has no recent images.')).toBeOnTheScreen();
  });

  test('the notice opens the map', async () => {
    await pressControl('Choose another');

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
