import type { Page } from 'playwright-core';

import { PHONES, type Scenario } from './scenario';

async function alignSky(page: Page): Promise<void> {
  await page.getByLabel('Refresh').waitFor();
  await page.getByLabel(/^Facing/).click();
  const { x, y, width, height } = (await page.getByLabel('Turn the view').boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 90, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

export const ALIGNMENT_SCENARIOS: Scenario[] = [
  {
    name: 'alignment-sun',
    expectedText: 'Heading +',
    devices: PHONES,
    preparePage: (page) => page.clock.install({ time: '2027-01-15T07:00Z' }),
    performSteps: alignSky,
  },
  {
    name: 'alignment-landmark',
    expectedText: 'Aim at a landmark',
    fakeOptions: { sky: 'night' },
    preparePage: (page) => page.clock.install({ time: '2027-01-15T11:00Z' }),
    performSteps: alignSky,
  },
];
