import type { Page } from 'playwright-core';

import { ALL_DEVICES, PHONES, type Scenario } from './scenario';

export const OTHER_SCENARIOS: Scenario[] = [
  { name: 'gate', expectedText: 'Continue', isFirstLaunch: true, devices: PHONES },
  { name: 'settings', path: '/settings', expectedText: 'Accurate to', devices: ALL_DEVICES },
  {
    name: 'settings-cache-cleared',
    path: '/settings',
    expectedText: 'Cleared',
    fakeOptions: { hasCachedFrames: true },
    performSteps: (page) => page.getByLabel('Clear cached images').click(),
  },
  {
    name: 'settings-location-denied',
    path: '/settings',
    expectedText: 'need location access',
    fakeOptions: { locationAccess: 'denied' },
  },
  { name: 'picker', path: '/radar-picker', expectedText: 'km away' },
  {
    name: 'picker-search',
    path: '/radar-picker',
    expectedText: 'km away',
    performSteps: (page) => fillSearchField(page, 'mount'),
  },
  {
    name: 'picker-empty',
    path: '/radar-picker',
    expectedText: 'No radars found',
    performSteps: (page) => fillSearchField(page, 'Auckland'),
  },
  {
    name: 'large-text-settings',
    path: '/settings',
    expectedText: 'Accurate to',
    fontScale: 2,
    performSteps: (page) => page.getByText('Overlay opacity').scrollIntoViewIfNeeded(),
  },
  { name: 'large-text-about', path: '/about', expectedText: 'Commonwealth', fontScale: 2 },
  { name: 'about', path: '/about', expectedText: 'Commonwealth' },
  { name: 'not-found', path: '/missing', expectedText: 'Page not found' },
  {
    name: 'error',
    expectedText: 'Something went wrong',
    preparePage: (page) =>
      page.addInitScript(`Storage.prototype.getItem = (key) => {
        if (key.startsWith('rainward')) throw new Error('Storage is unreadable');
        return null;
      }`),
  },
];

function fillSearchField(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}
