import { screen } from '@testing-library/react-native';

import { radarServerMock } from '../mocks/radarServer';
import { launchApp, navigateTo, pointCamera } from '../support/app';
import { findRainRows, readRainLayerPixel } from '../support/arView';
import { buildGrid } from '../support/grids';
import { moveSlider, toggleSwitch } from '../support/settings';

describe('acceptance check 8: lowering the virtual height from 3,000 m to 1,000 m', () => {
  beforeEach(() => launchApp());

  async function lowerVirtualHeight() {
    await moveSlider('Virtual height', 1000);
    await navigateTo('/');
  }

  test('moves the rain towards the horizon', async () => {
    // The rain spans 13.75 to 29.75 km, the focal length is 633, and the horizon is at y = 422.
    const getRainRowSpan = () => [findRainRows().at(0), findRainRows().at(-1)];
    expect(getRainRowSpan()).toEqual([expect.closeTo(284, -1), expect.closeTo(358, -1)]);

    await lowerVirtualHeight();

    expect(getRainRowSpan()).toEqual([expect.closeTo(376, -1), expect.closeTo(401, -1)]);
  });

  test('changes the line-of-sight distance to the cell 15 km away', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: 11.31 });
    expect(screen.getByText('At crosshair: heavy, 15.3 km')).toBeOnTheScreen();

    await pointCamera({ headingDeg: 0, pitchDeg: 3.814 });
    await lowerVirtualHeight();

    expect(screen.getByText('At crosshair: heavy, 15.0 km')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: turning normalise on over light rain', () => {
  test('draws the faint cells in a stronger color at full alpha', async () => {
    await launchApp({ settings: { opacityPct: 100 } });
    await pointCamera({ headingDeg: 90, pitchDeg: 20 });
    expect(readRainLayerPixel()).toEqual([45, 105, 255, 102]);

    await toggleSwitch('Normalise rain');
    await navigateTo('/');

    expect(readRainLayerPixel()).toEqual([0, 150, 144, 255]);
  });
});

describe('acceptance check 12: turning sample data on when there is no rain', () => {
  beforeEach(async () => {
    radarServerMock.setGrid(buildGrid());
    await launchApp();
    await toggleSwitch('Sample data');
    await navigateTo('/');
  });

  test('shows the badge', () => {
    expect(screen.getByText('SAMPLE DATA')).toBeOnTheScreen();
  });

  test('draws rain', () => {
    expect(findRainRows()).not.toEqual([]);
  });

  test('shows a distance', () => {
    expect(screen.getByText(/^Rain \d+\.\d km$/)).toBeOnTheScreen();
  });
});
