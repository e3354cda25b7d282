import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';
import * as cellRuns from '@/lib/rain/cellRuns';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM, sampleRadarSource } from '@/lib/source/sampleRadarSource';

import { createQueryClient } from './queryClient';
import { getRainGridQuery } from './rainGridQuery';

const product = selectProduct(getRadar(SAMPLE_RADAR_ID), SAMPLE_RANGE_KM);
const client = createQueryClient();
const scanSpy = jest.spyOn(cellRuns, 'findRuns');

async function countPatchScans({ isMapOnly }) {
  const { frames } = await sampleRadarSource.listFrames(product.productId);
  scanSpy.mockClear();
  await client.fetchQuery(getRainGridQuery({}, { product, frameCount: 1, isMapOnly }, frames[0]));
  return scanSpy.mock.calls.length;
}

afterEach(() => client.clear());

test('a frame is scanned for echo patches before its query resolves', async () => {
  expect(await countPatchScans({ isMapOnly: false })).toBeGreaterThan(0);
});

test('a frame that only the map draws is not scanned for echo patches', async () => {
  expect(await countPatchScans({ isMapOnly: true })).toBe(0);
});
