import * as fc from 'fast-check';

import { buildListingPage } from '@/scripts/support/listingPage';

import { getFrameFileName } from './frameFileName';
import { parseFrameListing } from './frameListing';

fc.configureGlobal({ seed: 1 });

const OLDER_FRAME = buildFrame('IDR663', '2026-12-31T23:59:00.000Z');
const NEWER_FRAME = buildFrame('IDR663', '2027-01-01T00:04:00.000Z');

const framesArbitrary = fc
  .uniqueArray(fc.nat({ max: 40_000_000 }), { minLength: 1 })
  .map((epochMinutes) =>
    epochMinutes
      .sort((first, second) => first - second)
      .map((epochMinute) => buildFrame('IDR663', new Date(epochMinute * 60_000).toISOString())),
  );

function buildFrame(productId, timestamp) {
  return { productId, timestamp, isSample: false };
}

test('reads a script line of a loop page', () => {
  const html = 'theImageNames[0] = "/radar/IDR663.T.202612312359.png";';

  expect(parseFrameListing(html, 'IDR663')).toEqual([OLDER_FRAME]);
});

test('drops a duplicate, also in another letter case', () => {
  const html = 'IDR663.T.202612312359.png IDR663.T.202612312359.png idr663.t.202612312359.PNG';

  expect(parseFrameListing(html, 'IDR663')).toEqual([OLDER_FRAME]);
});

test('drops an impossible date', () => {
  const html = 'IDR663.T.202612312359.png IDR663.T.202702300004.png';

  expect(parseFrameListing(html, 'IDR663')).toEqual([OLDER_FRAME]);
});

test.each(['IDR083', 'IDR1083', 'IDR082'])('returns only the frames of %s among similar ids', (productId) => {
  const html = 'IDR083.T.202612312359.png IDR1083.T.202612312359.png IDR082.T.202612312359.png';

  expect(parseFrameListing(html, productId)).toEqual([{ ...OLDER_FRAME, productId }]);
});

test('returns no frames for the loop page of an outage', () => {
  expect(parseFrameListing(buildListingPage([]), 'IDR663')).toEqual([]);
});

test.each([
  ['a Wi-Fi login page', '<html><body>Sign in to continue</body></html>'],
  ['a page with "nImages" inside another word', '<script>loadLoginImages();</script>'],
  ['an empty body', ''],
])('throws for %s', (_description, html) => {
  expect(() => parseFrameListing(html, 'IDR663')).toThrow('IDR663 is not a radar loop page');
});

describe.each([
  ['upper case', (html) => html.toUpperCase()],
  ['lower case', (html) => html.toLowerCase()],
  ['CRLF line ends', (html) => html.replaceAll('\n', '\r\n')],
  ['extra spaces', (html) => html.replaceAll(' ', ' \t ').replaceAll('"', ' " ')],
  ['no whitespace', (html) => html.replace(/\s/g, '')],
])('a page with %s', (_description, reformatPage) => {
  test('lists the same frames', () => {
    const html = reformatPage(buildListingPage([OLDER_FRAME, NEWER_FRAME]));

    expect(parseFrameListing(html, 'IDR663')).toEqual([OLDER_FRAME, NEWER_FRAME]);
  });

  test('is recognised during an outage', () => {
    expect(parseFrameListing(reformatPage(buildListingPage([])), 'IDR663')).toEqual([]);
  });
});

test('returns frames oldest first for any order on the page', () => {
  fc.assert(
    fc.property(framesArbitrary, fc.gen(), (frames, generateValue) => {
      const shuffledFrames = generateValue(fc.shuffledSubarray, frames, { minLength: frames.length });

      expect(parseFrameListing(buildListingPage(shuffledFrames), 'IDR663')).toEqual(frames);
    }),
  );
});

test('finds the frames in any surrounding text', () => {
  fc.assert(
    fc.property(framesArbitrary, fc.string({ unit: 'binary' }), (frames, text) => {
      const html = frames.map((frame) => text + getFrameFileName(frame) + text).join('');

      expect(parseFrameListing(html, 'IDR663')).toEqual(frames);
    }),
  );
});

test('never reads arbitrary text as an outage', () => {
  fc.assert(
    fc.property(fc.string({ size: 'medium' }), (text) => {
      expect(() => parseFrameListing(text, 'IDR663')).toThrow('not a radar loop page');
    }),
  );
});
