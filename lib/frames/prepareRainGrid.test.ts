import { Skia } from '@shopify/react-native-skia';

import * as cellRuns from '@/lib/rain/cellRuns';
import { findSurroundingRain } from '@/lib/rain/surroundingRain';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { buildGrid, buildSampler, HEAVY_RAIN_NORTH } from '@/tests/support/grids';

import { prepareRainGrid } from './prepareRainGrid';
import { createQueryClient } from './queryClient';
import { waitForNextTask } from './waitForNextTask';

const PNG_BYTES = encodeFramePng(buildGrid({ ...HEAVY_RAIN_NORTH, level: 15 }));

const client = createQueryClient();
const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');
const scanSpy = jest.spyOn(cellRuns, 'findRuns');

beforeEach(() => jest.clearAllMocks());

test('two frames that load together are decoded in separate tasks', async () => {
  const firstLoad = prepareRainGrid(PNG_BYTES, client);
  const decodeCount = waitForNextTask(client).then(() => decodeSpy.mock.calls.length);

  await Promise.all([firstLoad, prepareRainGrid(PNG_BYTES, client)]);

  expect(await decodeCount).toBe(1);
});

test('the task that decodes a frame does not scan it for echo patches', async () => {
  const load = prepareRainGrid(PNG_BYTES, client);
  const scanCount = waitForNextTask(client).then(() => scanSpy.mock.calls.length);

  await load;

  expect(await scanCount).toBe(0);
});

test('finding the surrounding rain does not scan a prepared grid again', async () => {
  const grid = await prepareRainGrid(PNG_BYTES, client);
  scanSpy.mockClear();

  findSurroundingRain(buildSampler(grid));

  expect(scanSpy.mock.calls.length).toBe(0);
});
