import { buildAgedFrames, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';

import { getSourcesKey } from './mosaic';

const [FRAME, OLDER_FRAME] = buildAgedFrames([2, 7]);
const SOURCE = { product: SYDNEY, frame: FRAME, isStale: false };
const APPEARANCE = { normalise: false, opacityPct: 70 };
const KEY = getSourcesKey([SOURCE], APPEARANCE);

test.each([
  ['product', { product: WOLLONGONG }],
  ['timestamp', { frame: OLDER_FRAME }],
  ['sample flag', { frame: { ...FRAME, isSample: true } }],
  ['staleness', { isStale: true }],
])('the key depends on the %s of a source', (_field, changes) => {
  expect(getSourcesKey([{ ...SOURCE, ...changes }], APPEARANCE)).not.toBe(KEY);
});

test.each([{ normalise: true }, { opacityPct: 75 }])('the key depends on the appearance %o', (changes) => {
  expect(getSourcesKey([SOURCE], { ...APPEARANCE, ...changes })).not.toBe(KEY);
});

test('the key does not depend on the order of the sources', () => {
  const otherSource = { ...SOURCE, product: WOLLONGONG };

  expect(getSourcesKey([SOURCE, otherSource], APPEARANCE)).toBe(
    getSourcesKey([otherSource, SOURCE], APPEARANCE),
  );
});
