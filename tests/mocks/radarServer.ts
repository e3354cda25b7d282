import { getFrameFileName } from '@/lib/source/frameFileName';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildListingPage } from '@/scripts/support/listingPage';

import { buildGrid, HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST } from '../support/grids';

const FRAME_INTERVAL_MS = 5 * 60_000;
export const PUBLICATION_DELAY_MS = 72_000;

export const DEFAULT_PNG = encodeFramePng(buildGrid(HEAVY_RAIN_NORTH, LIGHT_RAIN_EAST));

let deviceClockErrorMs = 0;
const getServerTimeMs = () => Date.now() - deviceClockErrorMs;

/** Returns the frames that a working radar lists `ageMs` before now, oldest first. */
export function buildFrames(productId, { frameCount = 7, ageMs = 0 } = {}) {
  const newestMs =
    Math.floor((getServerTimeMs() - ageMs - PUBLICATION_DELAY_MS) / FRAME_INTERVAL_MS) * FRAME_INTERVAL_MS;
  return Array.from({ length: frameCount }, (_, index) => ({
    productId,
    timestamp: new Date(newestMs - (frameCount - 1 - index) * FRAME_INTERVAL_MS).toISOString(),
    isSample: false,
  }));
}

export function getNewestFileName(productId) {
  return getFrameFileName(buildFrames(productId).at(-1));
}

export function createListingResponse(frames) {
  return new Response(buildListingPage(frames), {
    headers: { Date: new Date(getServerTimeMs()).toUTCString() },
  });
}

/** Replaces `fetch`. By default every radar works, and every frame is `DEFAULT_PNG`. */
export const radarServerMock = {
  /** The product id of each listing request and the file name of each frame request, in order. */
  requests: [],
  /** Each returns a `Response` or a promise of one. */
  handleListing: null,
  handleFrame: null,

  reset() {
    deviceClockErrorMs = 0;
    radarServerMock.requests = [];
    radarServerMock.restoreService();
    global.fetch = async (url) => {
      const [, productId, fileName] = url.match(/\/products\/(\w+)\.loop\.shtml$|\/radar\/(.+)$/);
      radarServerMock.requests.push(productId ?? fileName);
      return productId ? radarServerMock.handleListing(productId) : radarServerMock.handleFrame(fileName);
    };
  },

  restoreService() {
    radarServerMock.setListing({});
    radarServerMock.handleFrame = () => new Response(DEFAULT_PNG);
  },

  /** Takes the options of `buildFrames`. */
  setListing(options) {
    radarServerMock.handleListing = (productId) => createListingResponse(buildFrames(productId, options));
  },

  /** Sets the device clock `errorMs` ahead of the server's, which keeps the true time. */
  setDeviceClockError(errorMs) {
    jest.setSystemTime(getServerTimeMs() + errorMs);
    deviceClockErrorMs = errorMs;
  },

  setGrid(grid) {
    const png = encodeFramePng(grid);
    radarServerMock.handleFrame = () => new Response(png);
  },

  disconnect() {
    radarServerMock.handleListing = radarServerMock.handleFrame = () =>
      Promise.reject(new TypeError('Network request failed'));
  },
};
