import { buildStormFrames } from '@/tests/support/storms';

import { getMotionQuery } from './motionQuery';
import { createQueryClient } from './queryClient';

test('the key ignores frames before the newest three', () => {
  const frames = buildStormFrames({}, [15, 10, 5, 0]);

  expect(getMotionQuery(frames).queryKey).toEqual(getMotionQuery(frames.slice(1)).queryKey);
});

test('an abort from a later task stops the computation', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  const result = getMotionQuery(buildStormFrames({})).queryFn({
    client: createQueryClient(),
    signal: controller.signal,
  });

  await expect(result).rejects.toThrow('aborted');
});
