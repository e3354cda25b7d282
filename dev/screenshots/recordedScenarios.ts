import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseFrameFileName } from '@/lib/source/frameFileName';

import { createFullMapScenarios } from './mapScenarios';
import type { Scenario } from './scenario';

const BRISBANE = { lat: -27.46794, lon: 153.02809 };

function readPngsByProductId(framesDirectory: string): Record<string, string[]> {
  const pngsByProductId: Record<string, string[]> = {};
  for (const fileName of readdirSync(framesDirectory).sort()) {
    const frame = parseFrameFileName(fileName);
    if (!frame) continue;
    pngsByProductId[frame.productId] ??= [];
    pngsByProductId[frame.productId].push(readFileSync(path.join(framesDirectory, fileName), 'base64'));
  }
  return pngsByProductId;
}

/** These show the Bureau's images, so their screenshots must never be committed. */
export function createRecordedScenarios(fixturesDirectory: string): Scenario[] {
  const fakeOptions = {
    position: BRISBANE,
    pngsByProductId: readPngsByProductId(path.join(fixturesDirectory, 'frames')),
  };
  return [
    ...[0, 90, 180, 270].map((headingDeg) => ({
      name: `recorded-ar-${headingDeg}`,
      expectedText: /Nearest rain|Rain overhead/,
      fakeOptions: { ...fakeOptions, pose: { headingDeg, pitchDeg: 10 } },
    })),
    ...createFullMapScenarios('recorded-map', fakeOptions),
  ];
}
