import { radarServerMock } from '@/tests/mocks/radarServer';
import { advanceSeconds, renderFeed } from '@/tests/support/feedHook';
import { MINUTE_MS, NOW_MS, WOLLONGONG } from '@/tests/support/feeds';

const countListings = () => radarServerMock.requests.filter((request) => request === 'IDR713').length;

test('requests the next listing when the next frame is due, at 14:06:30', async () => {
  const { getFrameTimes } = await renderFeed();
  await advanceSeconds(269);
  expect(countListings()).toBe(1);

  await advanceSeconds(1);

  expect(getFrameTimes()).toEqual(['14:05']);
});

test('a frameCount of 0 makes no request, even on a refresh', async () => {
  const { refreshFeed } = await renderFeed({ frameCount: 0 });

  await refreshFeed();

  expect(radarServerMock.requests).toEqual([]);
});

test('a larger frameCount requests only the older frames', async () => {
  const { setProps } = await renderFeed();
  radarServerMock.requests = [];

  await setProps({ frameCount: 2 });

  expect(radarServerMock.requests).toEqual(['IDR713.T.202701150255.png']);
});

test('keeps a downloaded frame when the next listing is empty', async () => {
  const { getFrameTimes } = await renderFeed();
  radarServerMock.setListing({ frameCount: 0 });

  await advanceSeconds(270);

  expect([countListings(), getFrameTimes()]).toEqual([2, ['14:00']]);
});

describe('with a maxListingAgeMs of 1 minute', () => {
  test.each([
    [59, 1],
    [60, 2],
  ])(
    'enabling the feed again after %d s makes %d listing requests in total',
    async (delayS, expectedCount) => {
      const { setProps } = await renderFeed({ maxListingAgeMs: MINUTE_MS });
      await setProps({ isEnabled: false });
      await advanceSeconds(delayS);

      await setProps({ isEnabled: true });

      expect(countListings()).toBe(expectedCount);
    },
  );

  test('a refresh always requests the listing', async () => {
    const { refreshFeed } = await renderFeed({ maxListingAgeMs: MINUTE_MS });

    await refreshFeed();

    expect(countListings()).toBe(2);
  });
});

test('a device clock that is 4 hours fast deletes no cached frame', async () => {
  const { unmount } = await renderFeed();
  await unmount();
  radarServerMock.setDeviceClockError(240 * MINUTE_MS);
  radarServerMock.requests = [];

  await renderFeed();

  expect(radarServerMock.requests).toEqual(['IDR713']);
});

test.each([-25, 25, 240])(
  'correcting a clock error of %d minutes restores the feed within 5 s',
  async (errorMinutes) => {
    radarServerMock.setDeviceClockError(errorMinutes * MINUTE_MS);
    const { getFeed } = await renderFeed();

    radarServerMock.setDeviceClockError(0);
    await advanceSeconds(5);

    expect(getFeed()).toMatchObject({ status: 'current', nowMs: NOW_MS, isDeviceClockFast: false });
  },
);

test('the listing of a hidden radar does not restore a clock error that has been corrected', async () => {
  radarServerMock.setDeviceClockError(5 * MINUTE_MS);
  const { getFeed, setProps } = await renderFeed({ otherRequests: [{ product: WOLLONGONG, frameCount: 1 }] });
  await setProps({ otherRequests: [{ product: WOLLONGONG, frameCount: 0 }] });

  radarServerMock.setDeviceClockError(0);
  await advanceSeconds(310);

  expect(getFeed().isDeviceClockFast).toBe(false);
});
