import { buildFeedInput, getAgeMinutes } from '@/tests/support/feeds';

import { planFrameRequests } from './requestPlan';

const LISTED_AGES = [32, 27, 22, 17, 12, 7, 2];

function getRequestedAges(options) {
  return planFrameRequests(buildFeedInput({ listedAges: LISTED_AGES, ...options }))
    .filter(({ isEnabled }) => isEnabled)
    .map(({ frame }) => getAgeMinutes(frame));
}

test('requests only the newest frame until it has loaded', () => {
  expect(getRequestedAges({ decodedAges: [] })).toEqual([2]);
});

test('keeps the older frames in the plan while the newest loads', () => {
  expect(planFrameRequests(buildFeedInput({ listedAges: LISTED_AGES, decodedAges: [] }))).toHaveLength(6);
});

test.each([
  ['loaded', { decodedAges: [2] }],
  ['failed', { decodedAges: [], failedAges: [2] }],
])('requests the newest six frames, newest first, once the newest has %s', (_outcome, options) => {
  expect(getRequestedAges(options)).toEqual([2, 7, 12, 17, 22, 27]);
});

test('requests the newest cached frame together with the newest listed frame', () => {
  expect(getRequestedAges({ cachedAges: [62, 57], decodedAges: [] })).toEqual([2, 57]);
});

test('requests a frame once if it is both listed and cached', () => {
  expect(getRequestedAges({ listedAges: [7, 2], cachedAges: [7, 2] })).toEqual([2, 7]);
});

test('a frameCount of 1 requests no older frame', () => {
  expect(getRequestedAges({ frameCount: 1 })).toEqual([2]);
});

test('a frameCount of 1 falls back to the previous frame when the newest fails', () => {
  expect(getRequestedAges({ frameCount: 1, failedAges: [2] })).toEqual([2, 7]);
});

test('a frameCount of 0 requests nothing, even after a failure', () => {
  expect(getRequestedAges({ frameCount: 0, failedAges: [2] })).toEqual([]);
});

test('omits a frame that is 3 hours old', () => {
  expect(getRequestedAges({ listedAges: [180, 179] })).toEqual([179]);
});

test.each(['listedAges', 'cachedAges'])(
  'omits a frame of %s that is dated over 5 minutes ahead',
  (listName) => {
    expect(getRequestedAges({ listedAges: null, [listName]: [2, -5, -6, -600] })).toEqual([-5, 2]);
  },
);

test.each([-240, 240])('a clock error of %d minutes omits no frame', (clockErrorMinutes) => {
  expect(getRequestedAges({ listedAges: [7, 2], clockErrorMinutes })).toEqual([2, 7]);
});
