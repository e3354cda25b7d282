import { screen } from '@testing-library/react-native';

import { waitForDelay } from './diskFaults';
import { stallRequest } from './networkFaults';
import { expectCurrentRain, expectNoDataState, findTexts, readMapState } from './screenState';
import { recordCommits } from '../counts/commits';
import { buildFrames, createListingResponse, radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  launchApp,
  listCacheFiles,
  MINUTE_MS,
  navigateTo,
  pressControl,
} from '../support/app';
import { getRadarSummary } from '../support/arView';
import { buildGrid } from '../support/grids';
import { shrinkMapImages } from '../support/shrinkMapImages';

shrinkMapImages();

/** From 14:02 to 08:02 in Sydney. The newest frame changes from 03:00 to 21:00 UTC. */
const SUSPENSION_MS = 18 * 60 * MINUTE_MS;

beforeEach(() => radarServerMock.setListing({ frameCount: 1 }));

/** No timer runs in a suspended process, so only the clock moves. */
async function suspendApp(durationMs) {
  await enterBackground();
  jest.setSystemTime(Date.now() + durationMs);
}

/** Resumes after `SUSPENSION_MS`, and returns the result of `readValue` at each commit until the requests end. */
async function recordResume(readValue) {
  await suspendApp(SUSPENSION_MS);
  // The delay lets the native views become ready while the app still has only the old frames.
  const { handleListing } = radarServerMock;
  radarServerMock.handleListing = (productId) => waitForDelay(300).then(() => handleListing(productId));
  return recordCommits(readValue, () => enterForeground().then(() => advanceTime(9000, 3000)));
}

/** Returns each distinct match of `pattern` in the text of any commit, in order of first appearance. */
async function recordResumeTexts(pattern) {
  const texts = await recordResume(() => findTexts(pattern));
  return [...new Set(texts.flat().map((text) => text.match(pattern)[0]))];
}

describe('the AR View after 18 hours in the background', () => {
  const STATE_PATTERN = /\d\d:\d\d|Rain \d+|Loading radar|No radar data|No rain|Offline|not reporting/;

  test('online, goes from loading straight to the current frame', async () => {
    await launchApp();

    expect(await recordResumeTexts(STATE_PATTERN)).toEqual(['Loading radar', '08:00', 'Rain 14']);
  });

  test('offline, goes from loading straight to no data', async () => {
    await launchApp();
    radarServerMock.disconnect();

    expect(await recordResumeTexts(STATE_PATTERN)).toEqual(['Loading radar', 'No radar data']);
    expectNoDataState();
  });

  test('ignores a listing that was in flight before the suspension', async () => {
    await launchApp();
    const oldListing = radarServerMock.handleListing('IDR023');
    radarServerMock.handleListing = () => waitForDelay(3000).then(() => oldListing);
    await pressControl('Refresh');
    radarServerMock.restoreService();

    expect(await recordResumeTexts(/not reporting/)).toEqual([]);
    expectCurrentRain();
  });
});

describe('the map', () => {
  const NOTICE_PATTERN = /no current image|Offline|not reporting/;
  const readImageTime = () => readMapState().imageTime;

  beforeEach(async () => {
    await launchApp();
    await navigateTo('/map');
  });

  test('online after 18 hours in the background, goes from an empty outline to the current frame', async () => {
    const states = await recordResume(() =>
      JSON.stringify({ ...readMapState(), notices: findTexts(NOTICE_PATTERN) }),
    );

    expect([...new Set(states)].map((state) => JSON.parse(state))).toEqual([
      { imageTime: null, isMarkedCurrent: false, notices: [] },
      { imageTime: '2100', isMarkedCurrent: false, notices: [] },
      { imageTime: '2100', isMarkedCurrent: true, notices: [] },
    ]);
  });

  describe('offline after 18 hours in the background', () => {
    beforeEach(() => radarServerMock.disconnect());

    test('reports the connection and not an outage', async () => {
      expect(await recordResumeTexts(NOTICE_PATTERN)).toEqual(['Offline']);
    });

    test('deletes the expired files', async () => {
      await suspendApp(SUSPENSION_MS);

      await enterForeground();
      await advanceTime(8000, 8000);

      expect([...listCacheFiles('frames'), ...listCacheFiles('map-images')]).toEqual([]);
    });
  });

  test('does not draw its old image again once the AR View has loaded a newer frame', async () => {
    await navigateTo('/');
    await suspendApp(120 * MINUTE_MS);
    await enterForeground();

    const imageTimes = await recordCommits(readImageTime, () => navigateTo('/map'));

    expect(new Set(imageTimes)).toEqual(new Set([null, '0500']));
  });

  test('offline, removes an image when it becomes 3 hours old', async () => {
    radarServerMock.disconnect();
    await suspendApp(177 * MINUTE_MS);
    await enterForeground();
    expect(readImageTime()).toBe('0300');

    await advanceTime(1.1 * MINUTE_MS, 10_000);

    expect(readImageTime()).toBeNull();
  });

  test('under the open overlay list, never lists the expired frame', async () => {
    await pressControl(/^Overlays/);

    expect(await recordResumeTexts(/\d\d:\d\d/)).toEqual(['08:00']);
  });
});

test('a dry frame that is 176 minutes old reads "Radar out of date", and no text says "no rain"', async () => {
  radarServerMock.setGrid(buildGrid());
  await launchApp();
  radarServerMock.disconnect();

  await suspendApp(174 * MINUTE_MS);
  await enterForeground();

  expect(screen.getByRole('summary')).toHaveTextContent(/^Radar out of date.*as of 14:00/);
  expect(findTexts(/no rain/i)).toEqual([]);
});

test('rain overhead in an old frame carries its time while the listing stalls', async () => {
  radarServerMock.setGrid(buildGrid({ level: 8, east: [-3, 3], north: [-3, 3] }));
  await launchApp();
  radarServerMock.handleListing = stallRequest;

  await suspendApp(165 * MINUTE_MS);
  await enterForeground();

  expect(findTexts(/rain here/)).toEqual([expect.stringContaining('as of 14:00')]);
});

test('a device clock that is 25 minutes slow shows the true age of a stopped radar', async () => {
  radarServerMock.setDeviceClockError(-25 * MINUTE_MS);
  radarServerMock.setListing({ frameCount: 1, ageMs: 35 * MINUTE_MS });

  await launchApp();

  expect(getRadarSummary()).toMatch('13:25 · 37 min ago');
});

test('a device clock that is 4 hours fast draws the frame as old, with a notice about the clock', async () => {
  radarServerMock.setDeviceClockError(240 * MINUTE_MS);

  await launchApp();

  expect(screen.getByRole('summary')).toHaveTextContent(/Rain 14.0 km.*as of 14:00/);
  expect(screen.getByRole('alert')).toHaveTextContent('This device’s clock is fast');
});

test('a listed name dated 10 hours ahead is ignored', async () => {
  radarServerMock.handleListing = (productId) =>
    createListingResponse(
      [0, -600 * MINUTE_MS].flatMap((ageMs) => buildFrames(productId, { frameCount: 1, ageMs })),
    );

  await launchApp();

  expect(getRadarSummary()).toMatch('14:00 · 2 min ago');
});
