import { getFeedClock } from '@/lib/feed/feedClock';
import { buildRadarFeed } from '@/lib/feed/radarFeed';
import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';

export const MINUTE_MS = 60_000;
/** The true time: 14:02 in Sydney. */
export const NOW_MS = Date.parse('2027-01-15T03:02:00Z');

export const SYDNEY = selectProduct(getRadar('IDR71'), 128);
export const WOLLONGONG = selectProduct(getRadar('IDR03'), 128);
export const NEWCASTLE = selectProduct(getRadar('IDR04'), 256);

/** Returns one frame for each of `agesMinutes`, which count back from `NOW_MS`. */
export function buildAgedFrames(agesMinutes, { productId } = SYDNEY) {
  return agesMinutes.map((ageMinutes) => ({
    productId,
    timestamp: new Date(NOW_MS - ageMinutes * MINUTE_MS).toISOString(),
    isSample: false,
  }));
}

export function getAgeMinutes(frame) {
  return (NOW_MS - Date.parse(frame.timestamp)) / MINUTE_MS;
}

export function buildRequestState(fields) {
  return {
    result: null,
    failure: null,
    isFailureFinal: Boolean(fields?.failure),
    isLoading: false,
    ...fields,
  };
}

/**
 * Each `…Ages` option lists frames by their age in minutes. A null `listedAges` is a listing that has never
 * succeeded, and a frame that is neither decoded nor failed is loading.
 */
export function buildFeedInput({
  product = SYDNEY,
  frameCount = 6,
  listedAges = [12, 7, 2],
  listingAgeMinutes = 0,
  listingState = {},
  cachedAges = [],
  failedAges = [],
  frameFailure = 'notFound',
  decodedAges = [...(listedAges ?? []), ...cachedAges],
  clockErrorMinutes = 0,
} = {}) {
  const clockErrorMs = clockErrorMinutes * MINUTE_MS;
  const serverTimeMs = NOW_MS - listingAgeMinutes * MINUTE_MS;
  const result = listedAges && {
    frames: buildAgedFrames(listedAges, product),
    serverTimeMs,
    receivedAtMs: serverTimeMs + clockErrorMs,
  };

  function getFrameState(frame) {
    if (failedAges.includes(getAgeMinutes(frame))) return buildRequestState({ failure: frameFailure });
    const isDecoded = decodedAges.includes(getAgeMinutes(frame));
    return buildRequestState(isDecoded ? { result: { ...frame, product } } : { isLoading: true });
  }

  return {
    product,
    frameCount,
    listing: buildRequestState({ result, ...listingState }),
    cachedFrames: buildAgedFrames(cachedAges, product),
    getFrameState,
    clock: getFeedClock(result, NOW_MS + clockErrorMs),
  };
}

/** Takes the options of `buildFeedInput`. */
export function buildFeed(options) {
  return buildRadarFeed(buildFeedInput(options));
}
