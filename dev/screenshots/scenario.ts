import type { Settings } from '@/lib/stores/storedSchemas';
import type { Page } from 'playwright-core';

import type { FakeOptionsInput } from '../fakes/fakeOptions';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export const DEVICES = {
  phone: { width: 390, height: 844, insets: { ...NO_INSETS, top: 47, bottom: 24 } },
  smallPhone: { width: 320, height: 568, insets: { ...NO_INSETS, top: 20 } },
  landscapePhone: { width: 844, height: 390, insets: { ...NO_INSETS, bottom: 21, left: 47, right: 47 } },
  tablet: { width: 1032, height: 1376, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  landscapeTablet: { width: 1376, height: 1032, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
};

export type DeviceName = keyof typeof DEVICES;

/** One state of one screen. */
export interface Scenario {
  name: string;
  /** The capture waits for this text, and fails without it. */
  expectedText: string | RegExp;
  /** Default: the AR View. */
  path?: string;
  /** Default: `phone` only. */
  devices?: DeviceName[];
  fakeOptions?: FakeOptionsInput;
  settings?: Partial<Settings>;
  overlayRadarIds?: string[];
  isFirstLaunch?: boolean;
  /** Imitates the system's large text. The browser ignores `maxFontSizeMultiplier`, so give the capped scale. */
  fontScale?: number;
  /** Runs before the page loads. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Runs after the page loads. */
  performSteps?: (page: Page) => Promise<unknown>;
}

export const PHONES: DeviceName[] = ['phone', 'smallPhone', 'landscapePhone'];
export const PHONE_AND_TABLET: DeviceName[] = ['phone', 'tablet'];
export const ALL_DEVICES: DeviceName[] = [...PHONES, 'tablet', 'landscapeTablet'];
