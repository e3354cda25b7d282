import { PNG } from 'pngjs';

import { computeMotionField, selectTrackedFrames } from '@/lib/nowcast/motionTracking';
import { getOutlook } from '@/lib/nowcast/outlook';
import { getRadar } from '@/lib/radar/catalogue';
import { classifyPixels } from '@/lib/rain/classifyPixels';
import { createRainSampler } from '@/lib/rain/rainSampler';
import sampleFrames from '@/lib/source/sampleFrames.json';
import { SAMPLE_RADAR_ID, SAMPLE_RANGE_KM } from '@/lib/source/sampleRadarSource';
import { describeStatement } from '@/lib/text/outlookLabels';

test('the sample loop forecasts an approaching storm at the sample vantage point', async () => {
  const radar = getRadar(SAMPLE_RADAR_ID);
  const frames = sampleFrames.slice(-3).map(({ timestamp, pngBase64 }) => ({
    timestamp,
    grid: classifyPixels(PNG.sync.read(Buffer.from(pngBase64, 'base64')).data),
  }));

  const { statements } = getOutlook({
    sampler: createRainSampler(frames.at(-1).grid, { radar, rangeKm: SAMPLE_RANGE_KM }, radar),
    ageMin: 0,
    frameStatus: 'current',
    motion: await computeMotionField(selectTrackedFrames(frames)),
  });

  expect(statements.map((statement) => describeStatement(statement, null))).toEqual([
    expect.stringMatching(/^Rain likely in \d+–\d+ min$/),
    expect.stringMatching(/^Very heavy, from the S?W$/),
  ]);
});
