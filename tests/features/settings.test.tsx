import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';

import { radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  getSlider,
  launchApp,
  listCacheFiles,
  navigateTo,
  pressControl,
  restartApp,
} from '../support/app';
import { getRadarSummary, readRainLayerPixel } from '../support/arView';
import { chooseOption, moveSlider, toggleSwitch } from '../support/settings';

const clearCache = () => navigateTo('/settings').then(() => pressControl(/^Clear cached images/));

function getCachedKilobyteCount() {
  return Math.ceil(listCacheFiles('frames').reduce((byteCount, file) => byteCount + file.size, 0) / 1000);
}

beforeEach(() => launchApp());

test.each([
  ['Virtual height', { minimumValue: 500, maximumValue: 10_000, step: 500, value: 3000 }],
  ['Overlay opacity', { minimumValue: 20, maximumValue: 100, value: 70 }],
])('the %s slider has its limits and default', async (name, expectedProps) => {
  await navigateTo('/settings');

  expect(getSlider(name).props).toMatchObject(expectedProps);
});

test('a screen reader steps a slider', async () => {
  await navigateTo('/settings');
  const slider = screen.getByRole('adjustable', { name: 'Virtual height' });

  await fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(slider).toHaveAccessibilityValue({ text: '2,500 m' });
});

test.each([
  [1000, 57],
  [10_000, 128],
])('a virtual height of %d m reports rain up to %d km on the 128 km product', async (heightM, expectedKm) => {
  await moveSlider('Virtual height', heightM);

  expect(screen.getByText(`Shows rain up to ${expectedKm} km away`)).toBeOnTheScreen();
});

test('the opacity applies to the rain layer', async () => {
  await moveSlider('Overlay opacity', 20);

  await navigateTo('/');

  expect(readRainLayerPixel({ x: 195, y: 320 })[3]).toBe(51);
});

test('changes persist across a restart', async () => {
  await chooseOption('Large');
  await toggleSwitch('Normalise rain');

  await restartApp();
  await navigateTo('/settings');

  expect(screen.getByRole('radio', { name: /^Large/ })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Normalise rain' })).toBeChecked();
});

describe('"Clear cached images"', () => {
  test('deletes the frames and the map images', async () => {
    await navigateTo('/map');

    await clearCache();

    expect([...listCacheFiles('frames'), ...listCacheFiles('map-images')]).toEqual([]);
  });

  test('shows the size of the cached frames', async () => {
    await navigateTo('/settings');

    expect(screen.getByText(`${getCachedKilobyteCount()} kB saved for offline use`)).toBeOnTheScreen();
  });

  test('shows an empty cache afterwards', async () => {
    await clearCache();

    expect(screen.getByText('No images saved')).toBeOnTheScreen();
  });

  test('reports the cleared size, also after a double tap', async () => {
    const kilobyteCount = getCachedKilobyteCount();

    await clearCache();
    await pressControl(/^Clear cached images/);

    expect(screen.getByText(`Cleared ${kilobyteCount} kB of radar images.`)).toBeOnTheScreen();
  });

  test('also drops the frames in memory', async () => {
    radarServerMock.disconnect();
    await clearCache();

    await navigateTo('/');
    await advanceTime(7000);

    expect(screen.getByText('No radar data available')).toBeOnTheScreen();
  });
});

describe('the radar picker', () => {
  async function searchPicker(query) {
    await navigateTo('/settings');
    await pressControl(/^Radar\./);
    await fireEvent.changeText(screen.getByRole('searchbox'), query);
  }

  test('lists a radar under its state, with its distance', async () => {
    await searchPicker('bairnsdale');

    expect(screen.getByRole('heading', { name: 'Victoria' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Bairnsdale. 247 km away' })).toBeOnTheScreen();
  });

  test('names the town that matched the query', async () => {
    await searchPicker('Geelong');

    expect(
      screen.getByRole('radio', { name: 'Melbourne. Nearest to Geelong · 0 km away' }),
    ).toBeOnTheScreen();
  });

  test('opens scrolled to the chosen radar', async () => {
    await searchPicker('watheroo');
    await pressControl(/^Watheroo/, 'radio');
    ScrollView.prototype.scrollTo.mockClear();

    await pressControl(/^Radar\./);

    expect(screen.getByRole('radio', { name: /^Watheroo/ })).toBeChecked();
    expect(ScrollView.prototype.scrollTo.mock.lastCall[0].y).toBeGreaterThan(0);
  });

  test('opens with the "Nearby" group first', async () => {
    await searchPicker('');

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Nearby');
  });

  test('has an empty state', async () => {
    await searchPicker('Auckland');

    expect(screen.getByText('No radars found')).toBeOnTheScreen();
  });

  test('sets the override', async () => {
    await searchPicker('mount koonya');

    await pressControl(/^Hobart/, 'radio');
    await navigateTo('/');

    expect(getRadarSummary()).toMatch('Hobart');
  });

  test('returns to the automatic choice', async () => {
    await searchPicker('hobart');
    await pressControl(/^Hobart/, 'radio');
    await searchPicker('');

    await pressControl(/^Automatic \(nearest\)/, 'radio');

    expect(screen.getByText('Automatic · Melbourne')).toBeOnTheScreen();
  });
});

test('About credits the Bureau and links to its copyright notice', async () => {
  await navigateTo('/about');

  await pressControl(/^Copyright notice/);

  expect(screen.getByText('Radar data © Commonwealth of Australia, Bureau of Meteorology')).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.bom.gov.au/copyright');
});

test("About links to the Bureau's warnings", async () => {
  await navigateTo('/about');

  await pressControl(/^Weather warnings/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.bom.gov.au/weather-and-climate/warnings-and-alerts',
  );
});

test('About credits GeoNames and links to its licence', async () => {
  await navigateTo('/about');

  await pressControl(/^Creative Commons/);

  expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('https://creativecommons.org/licenses/by/4.0/');
});
