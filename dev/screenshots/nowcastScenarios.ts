import type { Page } from 'playwright-core';

import { readRecordedFrames } from './recordedFrames';
import { PHONES, type Scenario } from './scenario';

const STORMS_TIMESTAMP = '2020-10-31T03:00Z';
const SHOWERS_TIMESTAMP = '2026-10-19T10:29Z';

/** Brisbane's radar. */
const RECORDED_STATES: [name: string, timestamp: string, lat: number, lon: number, expectedText: string][] = [
  ['likely', STORMS_TIMESTAMP, -27.682, 152.755, 'Rain likely in'],
  ['may-be-heavy', STORMS_TIMESTAMP, -28.351, 152.949, 'may be heavy'],
  ['possible', STORMS_TIMESTAMP, -27.407, 153.448, 'Rain possible within 30 min'],
  ['edge', SHOWERS_TIMESTAMP, -27.655, 152.098, 'within the hour'],
  ['nothing', STORMS_TIMESTAMP, -27.217, 153.872, 'Nothing approaching'],
  ['nearest', SHOWERS_TIMESTAMP, -27.58, 153.06, 'Next 30 min'],
  ['heavy', STORMS_TIMESTAMP, -28.54, 153.593, 'Heavy rain may arrive'],
  ['easing', SHOWERS_TIMESTAMP, -28.665, 152.661, 'Likely to ease'],
  ['continuing', SHOWERS_TIMESTAMP, -28.792, 153.522, 'likely to continue'],
  ['uncovered', SHOWERS_TIMESTAMP, -28.79, 153.953, 'No forecast for'],
  ['wet', SHOWERS_TIMESTAMP, -28.54, 153.521, 'Chance of rain'],
];

export async function showEstimate(page: Page): Promise<void> {
  await page.getByText('Next 30 min').click();
  await page.getByLabel('Estimate time').click();
}

const GENERATED_SCENARIOS: Scenario[] = [
  { name: 'nowcast-sample', expectedText: 'Rain likely', settings: { sampleData: true }, devices: PHONES },
  { name: 'nowcast-estimate', expectedText: 'Back to now', performSteps: showEstimate },
];

/** These show the Bureau's images, so their screenshots must never be committed. */
function createRecordedScenarios(sequencesDirectory: string): Scenario[] {
  const scenarios = RECORDED_STATES.map(([name, timestamp, lat, lon, expectedText]) => ({
    name: `recorded-nowcast-${name}`,
    expectedText,
    settings: { radarOverrideId: 'IDR66' },
    fakeOptions: {
      position: { lat, lon },
      pose: { headingDeg: 275, pitchDeg: 10 },
      framesByProductId: { IDR663: readRecordedFrames(sequencesDirectory, timestamp).IDR663 },
    },
  }));
  const [likely, mayBeHeavy, , edge] = scenarios;
  return [
    ...scenarios,
    {
      name: 'recorded-nowcast-faint',
      expectedText: 'Nothing approaching',
      fakeOptions: {
        position: { lat: -23.44, lon: 144.25 },
        framesByProductId: { IDR563: readRecordedFrames(sequencesDirectory, SHOWERS_TIMESTAMP).IDR563 },
      },
    },
    {
      ...likely,
      name: 'recorded-nowcast-stale',
      expectedText: 'too old',
      fakeOptions: { ...likely.fakeOptions, frameAgeMinutes: 25 },
    },
    {
      ...likely,
      name: 'recorded-nowcast-one-frame',
      expectedText: 'Too few images',
      fakeOptions: {
        ...likely.fakeOptions,
        framesByProductId: { IDR663: likely.fakeOptions.framesByProductId.IDR663.slice(-1) },
      },
    },
    { ...mayBeHeavy, name: 'recorded-nowcast-longest', devices: ['smallPhone', 'landscapePhone'] },
    ...[likely, edge].map((scenario) => ({
      ...scenario,
      name: `${scenario.name}-estimate`,
      expectedText: 'Back to now',
      performSteps: showEstimate,
    })),
  ];
}

export function createNowcastScenarios(sequencesDirectory: string | undefined): Scenario[] {
  return [...GENERATED_SCENARIOS, ...(sequencesDirectory ? createRecordedScenarios(sequencesDirectory) : [])];
}
