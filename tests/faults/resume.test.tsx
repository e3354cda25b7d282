import { waitForDelay } from './diskFaults';
import { exhaustRetries } from './networkFaults';
import { expectCurrentRain, expectNoDataState, findTexts, readMapState } from './screenState';
import { recordCommits } from '../counts/commits';
import { radarServerMock } from '../mocks/radarServer';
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

/** From 14:02 to 08:02 in Sydney. The newest frame changes from 03:00 to 21:00 UTC. */
const SUSPENSION_MS = 18 * 60 * MINUTE_MS;

/** No timer runs in a suspended process, so only the clock moves. */
async function suspendApp(durationMs) {
  await enterBackground();
  jest.setSystemTime(Date.now() + durationMs);
}

/** Resumes after a night, and returns the result of `readValue` at each commit until the requests end. */
async function recordResume(readValue) {
  await suspendApp(SUSPENSION_MS);
  // The delay lets the native views become ready while the app still has only the old frames.
  const { handleListing } = radarServerMock;
  radarServerMock.handleListing = (productId) => waitForDelay(300).then(() => handleListing(productId));
  return recordCommits(readValue, () => enterForeground().then(exhaustRetries));
}

/** Returns each distinct match of `pattern` in the text of any commit, in order of first appearance. */
async function recordResumeTexts(pattern) {
  const texts = await recordResume(() => findTexts(pattern));
  return [...new Set(texts.flat().map((text) => text.match(pattern)[0]))];
}

describe('the AR View after a night in the background', () => {
  const STATE_PATTERN = /\d\d:\d\d|Rain \d+|Loading radar|No radar data|No rain|Offline|not reporting/;

  test('online, goes from loading straight to the morning frame', async () => {
    await launchApp();

    expect(await recordResumeTexts(STATE_PATTERN)).toEqual(['Loading radar', '08:00', 'Rain 14']);
  });

  test('offline, goes from loading straight to no data', async () => {
    await launchApp();
    radarServerMock.disconnect();

    expect(await recordResumeTexts(STATE_PATTERN)).toEqual(['Loading radar', 'No radar data']);
    expectNoDataState();
  });

  test('ignores a listing that was in flight last night', async () => {
    await launchApp();
    const oldListing = radarServerMock.handleListing('IDR023');
    radarServerMock.handleListing = () => waitForDelay(3000).then(() => oldListing);
    await pressControl('Refresh');
    radarServerMock.restoreService();

    expect(await recordResumeTexts(/not reporting/)).toEqual([]);
    expectCurrentRain();
  });

  test('does not repeat the outage notice of last night', async () => {
    radarServerMock.setListing({ frameCount: 0 });
    await launchApp();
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

  describe('online after a night in the background', () => {
    test('draws only the morning frame', async () => {
      expect(new Set(await recordResume(readImageTime))).toEqual(new Set([null, '2100']));
    });

    test('never marks an empty circle as current', async () => {
      expect(await recordResume(readMapState)).not.toContainEqual({ imageTime: null, isMarkedCurrent: true });
    });

    test('reports no failure', async () => {
      expect(await recordResumeTexts(NOTICE_PATTERN)).toEqual([]);
    });
  });

  describe('offline after a night in the background', () => {
    beforeEach(() => radarServerMock.disconnect());

    test('draws no image', async () => {
      expect(new Set(await recordResume(readImageTime))).toEqual(new Set([null]));
    });

    test('reports a missing image and not an outage', async () => {
      expect(await recordResumeTexts(NOTICE_PATTERN)).toEqual(['no current image']);
    });

    test('deletes the files of last night', async () => {
      await suspendApp(SUSPENSION_MS);

      await enterForeground();
      await exhaustRetries();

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

  test('under the open overlay list, never lists the frame of last night', async () => {
    await pressControl(/^Overlays/);

    expect(await recordResumeTexts(/\d\d:\d\d/)).toEqual(['08:00']);
  });
});
