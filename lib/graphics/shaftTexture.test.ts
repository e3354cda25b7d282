import { buildGrid, buildSampler } from '@/tests/support/grids';

import { getShaftTexture } from './shaftTexture';

const GRID = buildGrid();

function requestOtherTextures(textureCount) {
  for (let index = 0; index < textureCount; index++) getShaftTexture(buildSampler(GRID));
}

test('a texture stays cached through a loop of seven other samplers after each use', () => {
  const sampler = buildSampler(GRID);
  const texture = getShaftTexture(sampler);
  requestOtherTextures(7);
  getShaftTexture(sampler);

  requestOtherTextures(7);

  expect(getShaftTexture(sampler) === texture).toBe(true);
});

test('the least recently used texture is disposed', () => {
  const disposeSpy = jest.spyOn(getShaftTexture(buildSampler(GRID)), 'dispose');

  requestOtherTextures(8);

  expect(disposeSpy).toHaveBeenCalledTimes(1);
});
