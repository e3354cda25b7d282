import { getDeclinationDeg } from '@/lib/attitude/declination';
import type { LatLon } from '@/lib/geo/sphere';

import { showEstimate } from './nowcastScenarios';
import { readRecordedFrames } from './recordedFrames';
import { BRISBANE } from './recordedScenarios';
import { ALL_DEVICES, PHONES, type Scenario } from './scenario';
import type { FakeOptionsInput } from '../fakes/fakeOptions';

const SKIES = ['clear', 'overcast', 'night'] as const;
const CENTRE_LABEL_PATTERN = /^Rain \d|No rain in view/;
const LOWERED_POSE = { headingDeg: 245, pitchDeg: -55 };
const NEAR_COVERAGE_EDGE = { lat: -27.9, lon: 152.3 };
const NOTICE_AND_CHIP = { camera: 'denied', positionAgeMinutes: 300 } as const;

const SAMPLE_SCENARIOS: Scenario[] = [
  {
    name: 'sky-level',
    expectedText: 'Next 30 min',
    devices: PHONES,
    fakeOptions: { pose: { headingDeg: 245, pitchDeg: 0 } },
  },
  {
    name: 'sky-notice-and-chip',
    expectedText: 'Next 30 min',
    devices: PHONES,
    fakeOptions: NOTICE_AND_CHIP,
  },
  {
    name: 'sky-estimate-at-coverage-edge',
    expectedText: 'ESTIMATE',
    settings: { radarOverrideId: 'IDR66' },
    fakeOptions: { position: NEAR_COVERAGE_EDGE, pose: { headingDeg: 245, pitchDeg: 8 } },
    performSteps: showEstimate,
  },
  {
    name: 'plan-lowered',
    expectedText: 'Raise your phone',
    devices: ALL_DEVICES,
    fakeOptions: { pose: LOWERED_POSE },
  },
  {
    name: 'plan-notice-and-chip',
    expectedText: 'Raise your phone',
    devices: ['smallPhone', 'landscapePhone'],
    fakeOptions: { ...NOTICE_AND_CHIP, pose: LOWERED_POSE },
  },
  {
    name: 'plan-tapped-at-coverage-edge',
    expectedText: 'Tap to see',
    settings: { radarOverrideId: 'IDR66' },
    fakeOptions: { position: NEAR_COVERAGE_EDGE },
    performSteps: (page) => page.getByLabel('Show the rain from above').click(),
  },
];

interface RecordedWeather {
  name: string;
  radarId: string;
  timestamp: string;
  position: LatLon;
  /** From true north. */
  headingDeg: number;
}

const RECORDED_WEATHER: RecordedWeather[] = [
  {
    name: 'storm',
    radarId: 'IDR66',
    timestamp: '2020-10-31T03:00Z',
    position: { lat: -27.682, lon: 152.755 },
    headingDeg: 290,
  },
  {
    name: 'showers',
    radarId: 'IDR66',
    timestamp: '2026-10-19T11:54Z',
    position: BRISBANE,
    headingDeg: 100,
  },
  {
    name: 'distant-showers',
    radarId: 'IDR66',
    timestamp: '2026-10-19T11:54Z',
    position: BRISBANE,
    headingDeg: 5,
  },
  {
    name: 'light-rain',
    radarId: 'IDR66',
    timestamp: '2026-10-19T06:54Z',
    position: BRISBANE,
    headingDeg: 180,
  },
  {
    name: 'clutter',
    radarId: 'IDR16',
    timestamp: '2020-08-26T12:00Z',
    position: { lat: -20.31, lon: 118.6 },
    headingDeg: 140,
  },
];

function createWeatherScenarios(sequencesDirectory: string, weather: RecordedWeather): Scenario[] {
  const { name, radarId, timestamp, position } = weather;
  const settings = { radarOverrideId: radarId };
  const framesByProductId = readRecordedFrames(sequencesDirectory, timestamp);
  const headingDeg = weather.headingDeg - getDeclinationDeg(position, new Date());
  const getFakeOptions = (pitchDeg: number): FakeOptionsInput => ({
    position,
    framesByProductId,
    pose: { headingDeg, pitchDeg },
  });

  return [
    ...SKIES.map((sky) => ({
      name: `recorded-sky-${name}-${sky}`,
      expectedText: CENTRE_LABEL_PATTERN,
      devices: name === 'showers' && sky === 'overcast' ? ALL_DEVICES : undefined,
      settings,
      fakeOptions: { ...getFakeOptions(8), sky },
    })),
    {
      name: `recorded-plan-${name}`,
      expectedText: 'Raise your phone',
      settings,
      fakeOptions: getFakeOptions(LOWERED_POSE.pitchDeg),
    },
  ];
}

/** With `sequencesDirectory`, some show the Bureau's images, and those screenshots must never be committed. */
export function createSkyScenarios(sequencesDirectory: string | undefined): Scenario[] {
  if (!sequencesDirectory) return SAMPLE_SCENARIOS;
  return [
    ...SAMPLE_SCENARIOS,
    ...RECORDED_WEATHER.flatMap((weather) => createWeatherScenarios(sequencesDirectory, weather)),
  ];
}
