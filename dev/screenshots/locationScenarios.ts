import type { Page } from 'playwright-core';

import { PHONES, type Scenario } from './scenario';

const DENIED_WITHOUT_MAP = { locationAccess: 'denied', hasMap: false } as const;

function openSitePicker(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Choose a radar' }).click();
}

/** The picker groups the radars by the position that it opens with. */
async function openPickerAfterFix(page: Page): Promise<void> {
  await page.getByText('Accurate to').waitFor();
  await page.getByRole('button', { name: /^Radar\./ }).click();
}

export const LOCATION_SCENARIOS: Scenario[] = [
  {
    name: 'location-no-map',
    path: '/map',
    expectedText: 'Choose a radar',
    settings: { locationSource: 'manual' },
    fakeOptions: DENIED_WITHOUT_MAP,
  },
  {
    name: 'location-site-picker',
    expectedText: 'from the site of the radar',
    settings: { locationSource: 'manual' },
    fakeOptions: DENIED_WITHOUT_MAP,
    performSteps: openSitePicker,
  },
  {
    name: 'location-radar-site',
    expectedText: 'View from radar site',
    settings: { locationSource: 'manual' },
    fakeOptions: DENIED_WITHOUT_MAP,
    async performSteps(page) {
      await openSitePicker(page);
      await page.getByRole('searchbox').fill('Gold Coast');
      await page.getByRole('radio', { name: 'Stapylton' }).click();
    },
  },
  {
    name: 'location-first-tap',
    path: '/map',
    expectedText: 'Manual location',
    settings: { locationSource: 'manual' },
    async performSteps(page) {
      await page.getByText('Tap the map').waitFor();
      await page.mouse.click(294, 487);
    },
  },
  {
    name: 'location-map-approximate',
    path: '/map',
    expectedText: 'Location approximate',
    settings: { locationSource: 'network' },
    fakeOptions: { positionAccuracyM: 20_000 },
  },
  {
    name: 'location-manual-from-old-fix',
    path: '/settings',
    expectedText: 'Manual location',
    devices: ['smallPhone'],
    fakeOptions: { positionAgeMinutes: 4400 },
    async performSteps(page) {
      await page.getByText('Accurate to').waitFor();
      await page.getByRole('radio', { name: 'Manual' }).click();
      await page.getByLabel('AR View').click();
    },
  },
  {
    name: 'settings-sample',
    path: '/settings',
    expectedText: 'Sample data is on',
    devices: ['phone', 'smallPhone'],
    settings: { sampleData: true },
  },
  {
    name: 'picker-chosen',
    path: '/settings',
    expectedText: 'Perth (Serpentine)',
    devices: PHONES,
    settings: { radarOverrideId: 'IDR70' },
    performSteps: openPickerAfterFix,
  },
  { name: 'picker-nearby', path: '/settings', expectedText: 'Nearby', performSteps: openPickerAfterFix },
  {
    name: 'large-text-picker-last-row',
    path: '/radar-picker',
    expectedText: 'Wyndham',
    fontScale: 2,
    settings: { radarOverrideId: 'IDR07' },
  },
  {
    name: 'about-town-credit',
    path: '/about',
    expectedText: 'GeoNames',
    performSteps: (page) => page.getByText('Creative Commons').scrollIntoViewIfNeeded(),
  },
  {
    name: 'picker-town',
    path: '/radar-picker',
    expectedText: 'Nearest to Port Macquarie',
    performSteps: (page) => page.getByRole('searchbox').fill('port'),
  },
];
