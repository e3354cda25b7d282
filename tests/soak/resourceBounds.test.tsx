import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { differenceInHours } from 'date-fns/differenceInHours';

import { colors } from '@/constants/theme';
import { QUERY_NAMES } from '@/lib/frames/queryClient';
import { RADARS } from '@/lib/radar/catalogue';
import { activateRadar } from '@/lib/stores/overlayStore';

import { trackSkiaImages } from '../counts/skiaImages';
import { appState } from '../mocks/appState';
import { location } from '../mocks/location';
import { sensors } from '../mocks/sensors';
import { advanceTime, launchApp, listCacheFiles, MINUTE_MS, navigateTo, START_TIME } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { getOutlines, NINE_RADAR_IDS, waitForImageLoad } from '../support/map';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

// A round of 90 minutes visits eight radars on the AR View in 48, then stays on the map for 42.
const VISIT_COUNT = 8;
const MAP_REFRESH_COUNT = 7;
const REFRESH_INTERVAL_MS = 6 * MINUTE_MS;

const TEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** Each is close to the steady state, so that a leak of one item for each radar exceeds it. */
const MAX_COUNTS = {
  grids: 50,
  queries: 75,
  queryObservers: 90,
  // The six frames of the loop, and the eight cached textures of the rain shafts.
  skiaImages: 14,
  nativeSubscriptions: 25,
  timers: 60,
  // Ten radars, each with a frame every 5 minutes for 3 hours, plus the loops of the radars visited.
  frameFiles: 400,
  mapImageFiles: 10,
};

const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
const undisposedImages = trackSkiaImages();

function countResources() {
  const queries = mountSpy.mock.contexts[0].getQueryCache().getAll();
  return {
    grids: queries.filter((query) => query.queryKey[0] === QUERY_NAMES.rainGrid).length,
    queries: queries.length,
    queryObservers: queries.reduce((count, query) => count + query.getObserversCount(), 0),
    skiaImages: undisposedImages.size,
    nativeSubscriptions:
      sensors.getSubscriptionCount() + appState.getSubscriptionCount() + location.watches.length,
    timers: jest.getTimerCount(),
    frameFiles: listCacheFiles('frames').length,
    mapImageFiles: listCacheFiles('map-images').length,
  };
}

function expectBoundedResources() {
  const excessCounts = Object.entries(countResources()).filter(([name, count]) => count > MAX_COUNTS[name]);
  expect(excessCounts).toEqual([]);
}

async function visitRadars(radars) {
  await navigateTo('/');
  for (const radar of radars) {
    await act(() => activateRadar(radar.id));
    await advanceTime(REFRESH_INTERVAL_MS, REFRESH_INTERVAL_MS);
    expect(getRadarSummary()).toMatch(radar.name);
    expect(screen.getByTestId('sky-canvas')).toBeOnTheScreen();
    expectBoundedResources();
  }
}

async function runMapRefreshes() {
  await navigateTo('/map');
  for (let refreshIndex = 0; refreshIndex < MAP_REFRESH_COUNT; refreshIndex++) {
    await advanceTime(REFRESH_INTERVAL_MS, REFRESH_INTERVAL_MS);
    await waitForImageLoad();
    expect(getOutlines().map((outline) => outline.strokeColor)).toEqual(Array(10).fill(colors.muted));
    expectBoundedResources();
  }
}

test(
  'resources stay bounded over 12 hours with ten overlays and a visit to all 64 radars',
  async () => {
    await launchApp({ overlayRadarIds: NINE_RADAR_IDS });

    for (let radarIndex = 0; radarIndex < RADARS.length; radarIndex += VISIT_COUNT) {
      await visitRadars(RADARS.slice(radarIndex, radarIndex + VISIT_COUNT));
      await runMapRefreshes();
    }

    expect(differenceInHours(Date.now(), START_TIME)).toBe(12);
  },
  TEST_TIMEOUT_MS,
);
