import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { POINTS_PER_DEGREE } from '@/components/ar/headingAxis';

import { location } from '../mocks/location';
import { radarServerMock } from '../mocks/radarServer';
import { advanceTime, getSlider, launchApp, MINUTE_MS, pointCamera, restartApp } from '../support/app';
import { getRadarSummary, readRainLayerPixel } from '../support/arView';
import { getTown } from '../support/geography';

const getFrameTime = () => getRadarSummary().match(/\d\d:\d\d/)[0];

describe('acceptance check 1: a fresh install near a radar, with location and camera allowed', () => {
  beforeEach(async () => {
    location.firstFix = getTown('Sydney');
    await launchApp();
  });

  test('shows the camera feed', () => {
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('names the nearest radar at 128 km', () => {
    expect(screen.getByText('Sydney (Terrey Hills)')).toBeOnTheScreen();
    expect(screen.getByText('128 km')).toBeOnTheScreen();
  });

  test('shows the local frame time and its age', () => {
    expect(screen.getByText('14:00 · 2 min ago')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: rotating from north to east', () => {
  beforeEach(async () => {
    await launchApp();
    await pointCamera({ headingDeg: 0, pitchDeg: 20 });
  });

  test('moves the eastern rain under the crosshair', async () => {
    expect(readRainLayerPixel()[3]).toBe(0);

    await pointCamera({ headingDeg: 90, pitchDeg: 20 });

    expect(readRainLayerPixel()[3]).toBeGreaterThan(0);
  });

  test('slides the heading strip to 90°', async () => {
    await pointCamera({ headingDeg: 90, pitchDeg: 20 });

    const { transform } = getAnimatedStyle(
      screen.getByTestId('heading-scale', { includeHiddenElements: true }),
    );
    expect(-transform[0].translateX / POINTS_PER_DEGREE).toBeCloseTo(90, 0);
  });

  test('updates the centre label within one second', async () => {
    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();

    await pointCamera({ headingDeg: 90, pitchDeg: 20 });

    expect(screen.getByText('Rain 6.0 km')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: playing six frames', () => {
  beforeEach(async () => {
    await launchApp();
    await fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  });

  test('advances every 500 ms and loops', async () => {
    const frameTimes = [];
    for (let step = 0; step < 7; step++) {
      await advanceTime(500);
      frameTimes.push(getFrameTime());
    }

    expect(frameTimes).toEqual(['13:35', '13:40', '13:45', '13:50', '13:55', '14:00', '13:35']);
  });

  test('dragging the slider pauses on the chosen frame', async () => {
    await fireEvent(getSlider('Radar image time'), 'valueChange', 2);
    await advanceTime(2000);

    expect(screen.getByText('13:45 · 17 min ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('acceptance check 10: airplane mode with cached frames', () => {
  beforeEach(async () => {
    await launchApp();
    radarServerMock.disconnect();
    await restartApp(10 * MINUTE_MS);
  });

  test('shows the offline banner with the cached frame time', () => {
    expect(screen.getByText('Offline – showing 14:00')).toBeOnTheScreen();
  });

  test('still draws the rain layer', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: 8 });

    expect(readRainLayerPixel().slice(0, 3)).toEqual([255, 255, 0]);
  });
});
