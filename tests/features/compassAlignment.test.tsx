import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { findSunDirection } from '@/lib/attitude/sunDirection';

import { radarServerMock } from '../mocks/radarServer';
import { sensors } from '../mocks/sensors';
import {
  enterBackground,
  enterForeground,
  launchApp,
  MINUTE_MS,
  navigateTo,
  performAction,
  pointCamera,
  pressControl,
  renderApp,
  START_TIME,
  VIEWPORT,
  writeStoredState,
} from '../support/app';
import { readRainLayerPixel } from '../support/arView';
import { DEFAULT_POSITION } from '../support/geography';

const FOCAL_LENGTH = 0.75 * VIEWPORT.height;
const START_FIX = { ...DEFAULT_POSITION, updatedAt: START_TIME.toISOString() };

/** Drags the sky to the right by `angleDeg`, which lowers the heading. */
function dragSky(angleDeg) {
  const translationX = (FOCAL_LENGTH * angleDeg * Math.PI) / 180;
  return performAction(() =>
    fireGestureHandler(getByGestureTestId('drag-to-rotate'), [
      { translationX: 0 },
      { translationX: 0 },
      { translationX },
    ]),
  );
}

async function alignSky(angleDeg) {
  await pressControl(/^Facing/);
  await dragSky(angleDeg);
  await pressControl('Done');
}

describe('facing the rain to the north with a compass that reads 30° high', () => {
  async function suspendApp(durationMs) {
    await enterBackground();
    jest.setSystemTime(Date.now() + durationMs);
    await enterForeground();
  }

  beforeEach(async () => {
    await launchApp();
    await pointCamera({ headingDeg: 30, pitchDeg: 8 });
  });

  test('an alignment corrects the centre label', async () => {
    expect(screen.getByText('No rain in view')).toBeOnTheScreen();

    await alignSky(30);

    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
  });

  test('an alignment moves the rain under the crosshair', async () => {
    await alignSky(30);

    expect(readRainLayerPixel().slice(0, 3)).toEqual([255, 255, 0]);
  });

  test('the sky cannot be dragged after Done', async () => {
    await alignSky(30);

    expect(screen.queryByLabelText('Turn the view')).toBeNull();
  });

  test('the chip that shows the offset resets it', async () => {
    await alignSky(30);

    await pressControl('Heading −30°');

    expect(screen.getByText('No rain in view')).toBeOnTheScreen();
  });

  test.each([
    [9, 'Facing N'],
    [10, 'Facing NE'],
  ])('after %d minutes in the background the compass reads "%s"', async (minuteCount, expectedLabel) => {
    await alignSky(30);

    await suspendApp(minuteCount * MINUTE_MS);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the sun marker', () => {
  const getMarkerStyle = () => getAnimatedStyle(screen.getByTestId('sun-marker'));

  test.each([
    ['correct', 0],
    ['25 minutes slow', -25 * MINUTE_MS],
  ])(
    'is at the centre of a camera that points at the sun, with a device clock that is %s',
    async (_state, clockErrorMs) => {
      const sun = findSunDirection(START_FIX, { nowMs: START_TIME.getTime(), isDeviceClockFast: false });
      radarServerMock.setDeviceClockError(clockErrorMs);
      await launchApp();
      await pressControl(/^Facing/);

      await pointCamera({ headingDeg: sun.bearingDeg, pitchDeg: sun.elevationDeg });

      expect(getMarkerStyle()).toMatchObject({
        opacity: 1,
        transform: [
          { translateX: expect.closeTo(VIEWPORT.width / 2, -1) },
          { translateY: expect.closeTo(VIEWPORT.height / 2, -1) },
        ],
      });
    },
  );

  test('comes with a warning not to look at the sun', async () => {
    await launchApp();

    await pressControl(/^Facing/);

    expect(screen.getByText(/^Never look at the sun/)).toBeOnTheScreen();
  });

  test('is not offered for a pin without a device fix', async () => {
    await writeStoredState('vantage', { manualPosition: START_FIX });
    await writeStoredState('settings', { locationSource: 'manual' });
    await writeStoredState('onboarding', { hasCompletedGate: true });
    await renderApp();

    await pressControl(/^Facing/);

    expect(screen.getByText(/^Aim at a landmark/)).toBeOnTheScreen();
  });
});

test('without a compass, the dragged heading persists across a tab change', async () => {
  sensors.setHardware({ hasMagnetometer: false });
  await launchApp();
  await dragSky(-90);

  await navigateTo('/settings');
  await navigateTo('/');

  expect(screen.getByLabelText('Facing E')).toBeOnTheScreen();
});
