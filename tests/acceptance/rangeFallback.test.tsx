import { screen, within } from '@testing-library/react-native';

import { launchApp, navigateTo } from '../support/app';
import { getRadarSummary } from '../support/arView';
import { chooseOption } from '../support/settings';

// Every real radar offers 256 km, so this catalogue removes it from Melbourne.
jest.mock('@/lib/radar/radars.json', () =>
  jest
    .requireActual('@/lib/radar/radars.json')
    .map((radar) =>
      radar.id === 'IDR02' ? { ...radar, ranges: [128], productIds: { 128: 'IDR023' } } : radar,
    ),
);

const FALLBACK_NOTICE = 'Melbourne has no 256 km range. Showing 128 km.';

describe('acceptance check 7: Large range on a radar that offers only 128 km', () => {
  beforeEach(async () => {
    await launchApp({ settings: { radarOverrideId: 'IDR02' } });
    await chooseOption('Large');
  });

  test('shows the fallback notice in Settings', () => {
    expect(screen.getByText(FALLBACK_NOTICE)).toBeOnTheScreen();
  });

  test('shows the fallback notice on the AR View', async () => {
    await navigateTo('/');

    expect(within(screen.getByTestId('ar-screen')).getByText(FALLBACK_NOTICE)).toBeOnTheScreen();
  });

  test('keeps the 128 km product', async () => {
    await navigateTo('/');

    expect(getRadarSummary()).toMatch('Melbourne radar, 128 km, 14:00');
  });
});

test('Automatic moves to the nearest radar that offers the Large range', async () => {
  await launchApp({ settings: { rangePreference: 256 } });

  expect(getRadarSummary()).toMatch('Yarrawonga radar, 256 km');
});
