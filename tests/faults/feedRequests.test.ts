import { File, Paths } from 'expo-file-system';

import { failMethod, fillDisk } from './diskFaults';
import { createErrorResponse, IMAGE_FAULTS, REQUEST_FAULTS, stallRequest } from './networkFaults';
import { DEFAULT_PNG, radarServerMock } from '../mocks/radarServer';
import { advanceSeconds, frameStore, renderFeed } from '../support/feedHook';
import { MINUTE_MS } from '../support/feeds';
import { queryLog } from '../support/queryLog';

const NEWEST_FILE_NAME = 'IDR713.T.202701150300.png';

/** Sets a handler of `radarServerMock`, and returns a function that gives the seconds between its requests. */
function recordIntervals(handlerName, handleRequest) {
  const timesMs = [];
  radarServerMock[handlerName] = (name) => {
    timesMs.push(Date.now());
    return handleRequest(name);
  };
  return () => timesMs.slice(1).map((timeMs, index) => Math.round((timeMs - timesMs[index]) / 1000));
}

describe('a failed request', () => {
  const failConnection = () => Promise.reject(new TypeError('Network request failed'));

  beforeEach(() => radarServerMock.setListing({ frameCount: 1 }));

  test.each(REQUEST_FAULTS)(
    'for the listing with %s has the cause %s',
    async (_fault, failure, handleRequest) => {
      radarServerMock.handleListing = handleRequest;
      const { getFeed } = await renderFeed();

      await advanceSeconds(15);

      expect(getFeed()).toMatchObject({ frames: [], failure });
    },
  );

  describe.each([...REQUEST_FAULTS, ...IMAGE_FAULTS])(
    'for a frame with %s',
    (_fault, failure, handleRequest) => {
      let getFeed;

      beforeEach(async () => {
        radarServerMock.handleFrame = handleRequest;
        ({ getFeed } = await renderFeed());
        await advanceSeconds(15);
      });

      test(`has the cause ${failure}`, () => {
        expect(getFeed()).toMatchObject({ frames: [], failure });
      });

      test('caches nothing', () => {
        expect(frameStore.listFileNames()).toEqual([]);
      });
    },
  );

  test.each([
    ['a refused listing', 'handleListing', () => createErrorResponse(403), [2, 5]],
    ['a refused frame', 'handleFrame', () => createErrorResponse(404), [2, 5, 30, 2, 5, 60]],
    ['a frame that times out at 15 s', 'handleFrame', stallRequest, [17, 20, 45, 17]],
    ['a listing without a connection', 'handleListing', failConnection, [2, 5, 30, 2, 5, 60]],
  ])('for %s follows its retry schedule', async (_fault, handlerName, handleRequest, expectedIntervalsS) => {
    const getIntervalsS = recordIntervals(handlerName, handleRequest);

    await renderFeed();
    await advanceSeconds(105);

    expect(getIntervalsS()).toEqual(expectedIntervalsS);
  });

  test('after a success restarts the backoff at 30 s', async () => {
    radarServerMock.disconnect();
    const { refreshFeed } = await renderFeed();
    await advanceSeconds(45);
    radarServerMock.restoreService();
    await refreshFeed();
    const getIntervalsS = recordIntervals('handleListing', failConnection);

    await refreshFeed();
    await advanceSeconds(38);

    expect(getIntervalsS()).toEqual([2, 5, 30]);
  });

  test.each(['handleListing', 'handleFrame'])(
    'in %s keeps its cause while a refresh is pending',
    async (handlerName) => {
      radarServerMock[handlerName] = () => createErrorResponse(403);
      const { getFeed, refreshFeed } = await renderFeed();
      await advanceSeconds(8);
      radarServerMock[handlerName] = stallRequest;

      await refreshFeed();

      expect(getFeed()).toMatchObject({ failure: 'refused', isRefreshing: true });
    },
  );

  test('is cleared by a successful retry', async () => {
    radarServerMock.disconnect();
    const { getFeed } = await renderFeed();
    radarServerMock.restoreService();

    await advanceSeconds(2);

    expect(getFeed().status).toBe('current');
  });

  test('is logged once for each cause', async () => {
    radarServerMock.disconnect();
    await renderFeed();
    await advanceSeconds(45);

    radarServerMock.handleListing = () => createErrorResponse(403);
    await advanceSeconds(70);

    expect(queryLog).toEqual([expect.stringContaining('network'), expect.stringContaining('refused')]);
  });
});

test('a feed of one frame falls back to the previous frame when the newest fails', async () => {
  radarServerMock.handleFrame = (fileName) =>
    fileName === NEWEST_FILE_NAME ? createErrorResponse(404) : new Response(DEFAULT_PNG);

  const { getFrameTimes } = await renderFeed();

  expect(getFrameTimes()).toEqual(['13:55']);
});

describe('with a full disk', () => {
  beforeEach(() => fillDisk());

  test('the feed is current', async () => {
    const { getFeed } = await renderFeed();

    expect(getFeed().status).toBe('current');
  });

  test('a refresh deletes the partly written files', async () => {
    const { refreshFeed } = await renderFeed();

    await refreshFeed();

    expect(frameStore.listFileNames()).toEqual([]);
  });
});

test('a leftover temporary file is deleted', async () => {
  const temporaryFile = new File(Paths.cache, 'frames', `${NEWEST_FILE_NAME}.99.tmp`);
  temporaryFile.create({ intermediates: true });

  await renderFeed();

  expect(temporaryFile.exists).toBe(false);
});

describe('with two cached frames', () => {
  const truncateFile = (fileName) =>
    new File(Paths.cache, 'frames', fileName).write(DEFAULT_PNG.slice(0, 500));

  beforeEach(async () => {
    const { unmount } = await renderFeed({ frameCount: 2 });
    await unmount();
  });

  test.each([
    ['deleted', frameStore.deleteFile],
    ['corrupted', truncateFile],
  ])('a %s file is downloaded again', async (_fault, damageFile) => {
    await damageFile(NEWEST_FILE_NAME);

    await renderFeed();

    expect(await frameStore.readFile(NEWEST_FILE_NAME)).toEqual(DEFAULT_PNG);
  });

  test('a corrupted file that cannot be deleted does not stop its download', async () => {
    await truncateFile(NEWEST_FILE_NAME);
    failMethod(File.prototype, 'delete');

    const { getFrameTimes } = await renderFeed();

    expect(getFrameTimes()).toEqual(['14:00']);
  });

  describe('offline', () => {
    beforeEach(() => radarServerMock.disconnect());

    test('a corrupted newest file falls back to the previous frame', async () => {
      await truncateFile(NEWEST_FILE_NAME);

      const { getFrameTimes } = await renderFeed();

      expect(getFrameTimes()).toEqual(['13:55']);
    });

    test('there is no data if both files are corrupted', async () => {
      await Promise.all(frameStore.listFileNames().map(truncateFile));

      const { getFeed } = await renderFeed();
      await advanceSeconds(8);

      expect(getFeed()).toMatchObject({ frames: [], isAwaitingFirstFrame: false });
    });

    test('an expired file that cannot be deleted does not hide the unexpired one', async () => {
      failMethod(File.prototype, 'delete');
      jest.setSystemTime(Date.now() + 175 * MINUTE_MS);

      const { getFrameTimes } = await renderFeed({ frameCount: 2 });

      expect(getFrameTimes()).toEqual(['14:00']);
    });
  });
});
