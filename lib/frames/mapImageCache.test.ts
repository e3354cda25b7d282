import { Skia } from '@shopify/react-native-skia';

import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';
import { buildAgedFrames, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';
import { buildGrid } from '@/tests/support/grids';
import { OPAQUE_APPEARANCE } from '@/tests/support/mapMosaic';

import { getGroundImagesQuery } from './mapImageCache';
import { createQueryClient } from './queryClient';
import { waitForNextTask } from './waitForNextTask';

const MELBOURNE = selectProduct(getRadar('IDR02'), 128);

const client = createQueryClient();
const surfaceSpy = jest.spyOn(Skia.Surface, 'Make');

function buildSource(product, ageMinutes = 2) {
  const [frame] = buildAgedFrames([ageMinutes], product);
  return { product, frame: { ...frame, grid: buildGrid() }, isStale: false };
}

function loadImages(store, sources, signal = new AbortController().signal) {
  return getGroundImagesQuery(store, sources, OPAQUE_APPEARANCE).queryFn({ client, signal });
}

beforeEach(() => surfaceSpy.mockClear());

test('other tasks run between two images', async () => {
  const loading = loadImages(createMemoryFileStore(), [buildSource(SYDNEY), buildSource(MELBOURNE)]);

  await waitForNextTask(client);

  expect(surfaceSpy).toHaveBeenCalledTimes(1);
  await loading;
});

test('an aborted load renders no further image', async () => {
  const controller = new AbortController();
  const loading = loadImages(createMemoryFileStore(), [buildSource(SYDNEY)], controller.signal);

  controller.abort();

  await expect(loading).rejects.toThrow('aborted');
  expect(surfaceSpy).not.toHaveBeenCalled();
});

test('a new frame renders only the tiles that draw it', async () => {
  const store = createMemoryFileStore();
  const unchangedSources = [buildSource(WOLLONGONG), buildSource(MELBOURNE)];
  await loadImages(store, [buildSource(SYDNEY, 7), ...unchangedSources]);
  surfaceSpy.mockClear();

  await loadImages(store, [buildSource(SYDNEY, 2), ...unchangedSources]);

  expect(surfaceSpy).toHaveBeenCalledTimes(2);
});

test('a tile is rendered again when the neighbour that drew part of it is removed', async () => {
  const store = createMemoryFileStore();
  await loadImages(store, [buildSource(SYDNEY), buildSource(WOLLONGONG)]);
  surfaceSpy.mockClear();

  await loadImages(store, [buildSource(SYDNEY)]);

  expect(surfaceSpy).toHaveBeenCalledTimes(1);
});
