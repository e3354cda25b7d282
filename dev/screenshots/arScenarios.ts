import { GRID_SIZE } from '@/lib/rain/rainGrid';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';
import { fromByteArray } from 'base64-js';

import { ALL_DEVICES, PHONES, type Scenario } from './scenario';

const DRY_BRISBANE_FRAMES = {
  IDR663: [{ offsetMinutes: 0, pngBase64: fromByteArray(encodeFramePng(new Uint8Array(GRID_SIZE ** 2))) }],
};
const BENDIGO = { lat: -36.75818, lon: 144.28024 };
const BIRDSVILLE = { lat: -25.8989, lon: 139.3517 };

export const AR_SCENARIOS: Scenario[] = [
  { name: 'ar', expectedText: 'Next 30 min', devices: ALL_DEVICES },
  {
    name: 'ar-older-frame',
    expectedText: 'as of',
    async performSteps(page) {
      await page.getByText('Next 30 min').waitFor();
      await page.getByLabel('Radar image time').click();
    },
  },
  {
    name: 'ar-rain-overhead',
    expectedText: 'rain here',
    fakeOptions: { position: { lat: -27.77, lon: 153.13 } },
  },
  {
    name: 'ar-dry',
    expectedText: 'No rain in view',
    devices: PHONES,
    fakeOptions: { framesByProductId: DRY_BRISBANE_FRAMES },
  },
  {
    name: 'ar-coverage-end',
    expectedText: 'Radar coverage ends',
    settings: { radarOverrideId: 'IDR66' },
    fakeOptions: { framesByProductId: DRY_BRISBANE_FRAMES, position: { lat: -28, lon: 152.06 } },
  },
  { name: 'ar-finding-location', expectedText: 'Finding your location', fakeOptions: { position: null } },
  { name: 'ar-location-timeout', expectedText: 'Place on map', fakeOptions: { position: null } },
  {
    name: 'ar-location-off',
    expectedText: 'Turn on',
    fakeOptions: { position: null, locationAccess: 'servicesOff' },
  },
  { name: 'ar-no-vantage', expectedText: 'Where are you?', settings: { locationSource: 'manual' } },
  { name: 'ar-loading', expectedText: 'Loading radar', fakeOptions: { latencyMs: 60_000 } },
  { name: 'ar-no-data', expectedText: 'Retry', devices: PHONES, fakeOptions: { httpStatus: 403 } },
  {
    name: 'ar-offline',
    expectedText: 'Offline',
    fakeOptions: { networkError: true, hasCachedFrames: true, frameAgeMinutes: 34 },
  },
  { name: 'ar-not-reporting', expectedText: 'as of', fakeOptions: { frameAgeMinutes: 91 } },
  { name: 'ar-not-reporting-empty', expectedText: 'Retry', fakeOptions: { framesByProductId: {} } },
  {
    name: 'ar-out-of-range',
    expectedText: 'Use 256 km',
    devices: PHONES,
    fakeOptions: { position: BENDIGO },
  },
  {
    name: 'ar-out-of-range-override',
    expectedText: 'Use nearest radar',
    settings: { radarOverrideId: 'IDR28' },
  },
  { name: 'ar-out-of-all-ranges', expectedText: 'Nearest radar is', fakeOptions: { position: BIRDSVILLE } },
  {
    name: 'ar-last-known-location',
    expectedText: 'Last known location',
    fakeOptions: { positionAgeMinutes: 300 },
  },
  {
    name: 'ar-location-off-with-position',
    expectedText: 'Last known location',
    fakeOptions: { positionAgeMinutes: 300, locationAccess: 'servicesOff' },
  },
  {
    name: 'ar-approximate',
    expectedText: 'Location approximate',
    fakeOptions: { locationAccess: 'approximate' },
  },
  { name: 'ar-camera-denied', expectedText: 'Camera access is off', fakeOptions: { camera: 'denied' } },
  { name: 'ar-camera-failed', expectedText: 'didn’t start', fakeOptions: { camera: 'failing' } },
  { name: 'ar-calibration', expectedText: 'figure eight', fakeOptions: { compass: 'uncalibrated' } },
  { name: 'ar-no-compass', expectedText: 'Compass not available', fakeOptions: { compass: 'unavailable' } },
  {
    name: 'large-text-ar',
    expectedText: 'as of',
    devices: ['phone', 'landscapePhone'],
    fontScale: 1.3,
    fakeOptions: { frameAgeMinutes: 91 },
  },
  { name: 'ar-sensors-stalled', expectedText: 'Motion sensors', fakeOptions: { compass: 'stalled' } },
  {
    name: 'ar-several-notices',
    path: '/settings',
    expectedText: 'Offline –',
    devices: PHONES,
    fakeOptions: {
      networkError: true,
      hasCachedFrames: true,
      frameAgeMinutes: 34,
      camera: 'denied',
      compass: 'unavailable',
    },
    async performSteps(page) {
      await page.getByText('Accurate to').waitFor();
      await page.getByRole('radio', { name: 'Manual' }).click();
      await page.getByLabel('AR View').click();
    },
  },
];
