import { createFullMapScenarios } from './mapScenarios';
import { readRecordedFrames } from './recordedFrames';
import type { Scenario } from './scenario';

export const BRISBANE = { lat: -27.46794, lon: 153.02809 };

/** These show the Bureau's images, so their screenshots must never be committed. */
export function createRecordedScenarios(fixturesDirectory: string): Scenario[] {
  const fakeOptions = {
    position: BRISBANE,
    framesByProductId: readRecordedFrames(fixturesDirectory, '2026-10-19T11:54Z'),
  };
  return [
    ...[0, 90, 180, 270].map((headingDeg) => ({
      name: `recorded-ar-${headingDeg}`,
      expectedText: 'Next 30 min',
      fakeOptions: { ...fakeOptions, pose: { headingDeg, pitchDeg: 10 } },
    })),
    ...createFullMapScenarios('recorded-map', fakeOptions),
  ];
}
