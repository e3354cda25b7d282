import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { POINTS_PER_DEGREE } from '@/components/ar/headingAxis';

import { radarServerMock } from '../mocks/radarServer';
import { sensors } from '../mocks/sensors';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  launchApp,
  pointCamera,
  pressControl,
} from '../support/app';
import { readRainLayerPixel } from '../support/arView';
import { buildGrid } from '../support/grids';

/** One cell, 40 km away on bearing 88°: under 2° wide. */
const SMALL_SHOWER_EAST = { level: 12, east: [40, 41], north: [1, 2] };

test('the turn arrow follows the camera round to the nearest rain', async () => {
  radarServerMock.setGrid(buildGrid(SMALL_SHOWER_EAST));
  await launchApp();
  expect(screen.getByLabelText('Turn right')).toBeOnTheScreen();

  await pointCamera({ headingDeg: 88.2 });

  expect(screen.getByLabelText('Straight ahead')).toBeOnTheScreen();
});

test('the heading strip marks the sector of a shower in its color', async () => {
  radarServerMock.setGrid(buildGrid(SMALL_SHOWER_EAST));

  await launchApp();

  const sectorStyles = screen
    .getAllByTestId('rain-sector', { includeHiddenElements: true })
    .map((sector) => StyleSheet.flatten(sector.props.style));
  expect(sectorStyles).toMatchObject(
    [85, 445].map((bearingDeg) => ({
      left: bearingDeg * POINTS_PER_DEGREE,
      backgroundColor: 'rgba(255, 0, 0, 0.9)',
    })),
  );
});

test('the label and the rain layer find a small shower on its true bearing', async () => {
  radarServerMock.setGrid(buildGrid(SMALL_SHOWER_EAST));
  await launchApp();

  await pointCamera({ headingDeg: 88.2, pitchDeg: 4.26 });

  expect(screen.getByText('Rain 40.0 km')).toBeOnTheScreen();
  expect(readRainLayerPixel().slice(0, 3)).toEqual([255, 0, 0]);
});

describe('without a magnetometer', () => {
  beforeEach(async () => {
    sensors.setHardware({ hasMagnetometer: false });
    await launchApp();
  });

  test('the view says that the compass is not available', () => {
    expect(screen.getByText(/^Compass not available/)).toBeOnTheScreen();
  });
});

describe('with poor compass accuracy', () => {
  beforeEach(async () => {
    await launchApp();
    sensors.emitCompassAccuracy(1);
    await advanceTime(10_000);
  });

  test('the view prompts for a figure eight', () => {
    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  });

  test('a dismissed prompt returns after the app has been in the background', async () => {
    await pressControl('Dismiss');
    await enterBackground();
    await enterForeground();

    sensors.emitCompassAccuracy(1);
    await advanceTime(10_000);

    expect(screen.getByText(/figure eight/)).toBeOnTheScreen();
  });

  test('the prompt can be dismissed', async () => {
    await pressControl('Dismiss');

    expect(screen.queryByText(/figure eight/)).toBeNull();
  });
});
