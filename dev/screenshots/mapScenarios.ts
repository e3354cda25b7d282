import type { Page } from 'playwright-core';

import { ALL_DEVICES, PHONE_AND_TABLET, PHONES, type Scenario } from './scenario';
import type { FakeOptionsInput } from '../fakes/fakeOptions';

const QUEENSLAND_RADAR_IDS = [
  'IDR08',
  'IDR108',
  'IDR22',
  'IDR23',
  'IDR28',
  'IDR53',
  'IDR67',
  'IDR72',
  'IDR98',
];
const QUEENSLAND_REGION = { latitude: -26, longitude: 150.4, latitudeDelta: 12, longitudeDelta: 9 };

function openOverlays(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Overlays [1-9]/ }).click();
}

function openRadarSheet(page: Page, markerLabel: string = 'Brisbane (Marburg)'): Promise<void> {
  return page.getByLabel(markerLabel).dispatchEvent('click');
}

/** The legend replaces the progress bar when every radar has loaded. */
function waitForImages(page: Page): Promise<void> {
  return page.getByText('Unknown').waitFor();
}

async function startPlayback(page: Page): Promise<void> {
  await waitForImages(page);
  await page.getByLabel('Play').click();
}

async function pauseOnOlderStep(page: Page): Promise<void> {
  await startPlayback(page);
  await page.getByText(/ [12]\d min ago/).waitFor();
  await page.getByLabel('Pause').dispatchEvent('click');
}

/** The map with ten overlays, still and playing, its sheets and the eviction toast. */
export function createFullMapScenarios(name: string, fakeOptions: FakeOptionsInput): Scenario[] {
  const base = {
    path: '/map',
    devices: PHONE_AND_TABLET,
    overlayRadarIds: QUEENSLAND_RADAR_IDS,
    fakeOptions: { ...fakeOptions, mapRegion: QUEENSLAND_REGION },
  };
  return [
    { ...base, name, devices: ALL_DEVICES, expectedText: 'min ago', performSteps: waitForImages },
    {
      ...base,
      name: `${name}-playing`,
      devices: ALL_DEVICES,
      expectedText: / [89] min ago/,
      performSteps: startPlayback,
    },
    {
      ...base,
      name: `${name}-paused-loading`,
      devices: ['phone'],
      fakeOptions: { ...base.fakeOptions, latencyMs: 10_000 },
      expectedText: 'Loading images',
      performSteps: pauseOnOlderStep,
    },
    {
      ...base,
      name: `${name}-add-radar`,
      devices: ['phone', 'landscapePhone'],
      expectedText: 'Removed',
      async performSteps(page) {
        await openOverlays(page);
        await page.getByLabel('Add radar').click();
        await page.getByLabel('Add Brisbane (Marburg)').first().click();
      },
    },
    { ...base, name: `${name}-overlays-sheet`, expectedText: 'Current', performSteps: openOverlays },
    { ...base, name: `${name}-radar-sheet`, expectedText: 'km away', performSteps: openRadarSheet },
    {
      ...base,
      name: `${name}-eviction`,
      devices: PHONES,
      expectedText: 'Removed',
      async performSteps(page) {
        await page.getByText('10/10').waitFor();
        await openRadarSheet(page);
        await page.getByLabel('Show on map').click();
      },
    },
  ];
}

const OFFLINE_MAP = {
  path: '/map',
  devices: PHONE_AND_TABLET,
  fakeOptions: { networkError: true, hasCachedFrames: true, frameAgeMinutes: 34 },
};

export const MAP_SCENARIOS: Scenario[] = [
  { name: 'map', path: '/map', expectedText: '1/10', devices: ALL_DEVICES },
  ...createFullMapScenarios('map-full', {}),
  {
    name: 'map-override',
    path: '/map',
    expectedText: 'Use nearest radar',
    settings: { radarOverrideId: 'IDR50' },
  },
  {
    name: 'map-location-off',
    path: '/map',
    expectedText: 'Last known location',
    fakeOptions: { positionAgeMinutes: 300, locationAccess: 'servicesOff' },
  },
  {
    name: 'map-finding-location',
    path: '/map',
    expectedText: 'Finding your location',
    fakeOptions: { position: null },
  },
  { name: 'map-sample', path: '/map', expectedText: 'SAMPLE DATA', settings: { sampleData: true } },
  {
    name: 'map-no-vantage',
    path: '/map',
    expectedText: 'Tap the map',
    settings: { locationSource: 'manual' },
  },
  {
    name: 'map-no-coverage',
    path: '/map',
    expectedText: 'No radar coverage',
    fakeOptions: { position: { lat: -36, lon: 160 } },
  },
  {
    name: 'map-out-of-range',
    path: '/map',
    devices: PHONES,
    expectedText: 'Use 256 km',
    fakeOptions: { position: { lat: -28.2, lon: 148.3 } },
  },
  {
    name: 'map-displaced-overlay',
    path: '/map',
    devices: ['smallPhone'],
    expectedText: 'map full',
    overlayRadarIds: ['IDR50', ...QUEENSLAND_RADAR_IDS],
    async performSteps(page) {
      await openOverlays(page);
      await page.getByLabel('Hide Gympie').click();
      await page.getByText('map full').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'map-not-reporting',
    path: '/map',
    expectedText: 'not reporting',
    fakeOptions: { frameAgeMinutes: 91 },
  },
  { name: 'map-unavailable', path: '/map', expectedText: 'isn’t available', fakeOptions: { hasMap: false } },
  { name: 'map-overlays-empty', path: '/map', expectedText: 'Current', performSteps: openOverlays },
  {
    name: 'map-active-radar-sheet',
    path: '/map',
    expectedText: 'chosen for your location',
    performSteps: (page) => openRadarSheet(page, 'Brisbane (Mt Stapylton)'),
  },
  { ...OFFLINE_MAP, name: 'map-offline', expectedText: 'Offline' },
  {
    ...OFFLINE_MAP,
    name: 'large-text-map',
    expectedText: 'Offline',
    devices: ['smallPhone'],
    fontScale: 1.3,
  },
  {
    name: 'large-text-overlays-sheet',
    path: '/map',
    expectedText: 'Current',
    overlayRadarIds: ['IDR08', 'IDR108'],
    fontScale: 2,
    performSteps: openOverlays,
  },
  {
    name: 'large-text-radar-sheet',
    path: '/map',
    expectedText: 'km away',
    fontScale: 2,
    performSteps: openRadarSheet,
  },
  {
    ...OFFLINE_MAP,
    name: 'map-offline-overlays-sheet',
    expectedText: '2 of 10 radars',
    overlayRadarIds: ['IDR08'],
    performSteps: openOverlays,
  },
];
