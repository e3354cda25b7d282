import { buildGrid } from '@/tests/support/grids';

import { createRainTextureCache } from './rainTextureCache';

const [FIRST_GRID, SECOND_GRID] = [buildGrid(), buildGrid()];

test('returns the same texture for a retained grid', () => {
  const cache = createRainTextureCache(false);
  const texture = cache.getTexture(FIRST_GRID);

  cache.retainTextures('sky', [FIRST_GRID]);

  expect(cache.getTexture(FIRST_GRID) === texture).toBe(true);
});

test('disposes only the texture of a grid that is not retained, once', () => {
  const cache = createRainTextureCache(false);
  const disposeSpies = [FIRST_GRID, SECOND_GRID].map((grid) => jest.spyOn(cache.getTexture(grid), 'dispose'));

  cache.retainTextures('sky', [FIRST_GRID, SECOND_GRID]);
  cache.retainTextures('sky', [SECOND_GRID]);
  cache.retainTextures('sky', [SECOND_GRID]);

  expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 0]);
});

test('keeps a texture while another owner retains it', () => {
  const cache = createRainTextureCache(false);
  const disposeSpy = jest.spyOn(cache.getTexture(FIRST_GRID), 'dispose');
  cache.retainTextures('sky', [FIRST_GRID]);
  cache.retainTextures('plan', [FIRST_GRID]);

  cache.retainTextures('sky', []);

  expect(disposeSpy).not.toHaveBeenCalled();
});
