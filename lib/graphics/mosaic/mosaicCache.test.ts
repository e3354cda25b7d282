import { OPAQUE_APPEARANCE } from '@/tests/support/mapMosaic';

import { createMosaicCache } from './mosaicCache';

const buildMosaic = (x) => ({ sources: [], view: { extent: { x, y: 0, width: 1, height: 1 }, scale: 4 } });

test('equal mosaics share an image', () => {
  const cache = createMosaicCache(OPAQUE_APPEARANCE);

  expect(cache.getImage(buildMosaic(0)) === cache.getImage(buildMosaic(0))).toBe(true);
});

test('retainImages disposes only the other images', () => {
  const cache = createMosaicCache(OPAQUE_APPEARANCE);
  const disposeSpies = [0, 1].map((x) => jest.spyOn(cache.getImage(buildMosaic(x)), 'dispose'));

  cache.retainImages([buildMosaic(0)]);

  expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([0, 1]);
});
