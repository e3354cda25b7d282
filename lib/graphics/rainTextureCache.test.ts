import { buildGrid } from '@/tests/support/grids';

import { createRainTextureCache } from './rainTextureCache';

const [FIRST_GRID, SECOND_GRID] = [buildGrid(), buildGrid()];

test('returns the same texture for a retained grid', () => {
  const cache = createRainTextureCache(false);
  const texture = cache.getTexture(FIRST_GRID);

  cache.retainTextures([FIRST_GRID]);

  expect(cache.getTexture(FIRST_GRID) === texture).toBe(true);
});

test('disposes only the texture of a grid that is not retained, once', () => {
  const cache = createRainTextureCache(false);
  const disposeSpies = [FIRST_GRID, SECOND_GRID].map((grid) => jest.spyOn(cache.getTexture(grid), 'dispose'));

  cache.retainTextures([SECOND_GRID]);
  cache.retainTextures([SECOND_GRID]);

  expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 0]);
});
