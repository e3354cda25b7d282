import { screen } from '@testing-library/react-native';

import { radarServerMock } from '../mocks/radarServer';
import { sensors } from '../mocks/sensors';
import { advanceTime, launchApp, performAction, simulatedDevice, pointCamera } from '../support/app';
import { findRainRows, readRainLayerPixel } from '../support/arView';
import { buildGrid } from '../support/grids';

const HEAVY_RAIN_RGB = [255, 255, 0];
const STALL_MESSAGE = 'Motion sensors aren’t responding, so the rain isn’t shown on the sky';

const readCrosshairRgb = () => readRainLayerPixel().slice(0, 3);

function emitNanRotation() {
  const rotation = { alpha: NaN, beta: 1, gamma: 0, timestamp: Date.now() / 1000 };
  sensors.emitDeviceMotion({ rotation, orientation: 0 });
}

beforeEach(() => radarServerMock.setListing({ frameCount: 1 }));

describe('with the crosshair on the rain to the north', () => {
  beforeEach(async () => {
    await launchApp();
    await pointCamera({ headingDeg: 0, pitchDeg: 8 });
  });

  test('one sample with a NaN angle does not move the rain', async () => {
    await performAction(emitNanRotation);

    expect(readCrosshairRgb()).toEqual(HEAVY_RAIN_RGB);
    expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
  });

  test('a stream of NaN angles replaces the rain layer and the centre label with a notice', async () => {
    simulatedDevice.pose = null;
    setInterval(emitNanRotation, 20);

    await advanceTime(1500);

    expect(screen.getByText(STALL_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('summary')).toBeNull();
    expect(findRainRows()).toEqual([]);
  });

  test('the plan view of a stream that stopped says that north is at the top', async () => {
    await pointCamera({ headingDeg: 90, pitchDeg: -60 });
    simulatedDevice.pose = null;

    await advanceTime(1500);

    expect(screen.getByText('North is at the top')).toBeOnTheScreen();
  });

  test('a stream that stopped recovers at the new heading', async () => {
    simulatedDevice.pose = null;
    await advanceTime(1500);

    await pointCamera({ headingDeg: 90, pitchDeg: 20 });

    expect(screen.queryByText(STALL_MESSAGE)).toBeNull();
    expect(screen.getByText('Rain 6.0 km')).toBeOnTheScreen();
    expect(readRainLayerPixel()[3]).toBeGreaterThan(0);
  });

  test.each([
    ['true', () => simulatedDevice.pose.headingDeg],
    ['magnetic', () => 0],
  ])('turning from 359° to 0° %s keeps the rain under the crosshair', async (_north, getNorthDeg) => {
    const northDeg = getNorthDeg();
    const headingsDeg = [359, 0, 1, 0, 359].flatMap((headingDeg) => Array(15).fill(headingDeg));

    for (const headingDeg of headingsDeg) {
      simulatedDevice.pose = { headingDeg: northDeg + headingDeg, pitchDeg: 10 };
      sensors.emitPose(simulatedDevice.pose);
      await advanceTime(20);
      expect(readCrosshairRgb()).toEqual(HEAVY_RAIN_RGB);
      expect(screen.getByLabelText('Facing N')).toBeOnTheScreen();
    }
  });
});

describe('at the zenith', () => {
  test('rain overhead is painted and measured', async () => {
    radarServerMock.setGrid(buildGrid({ level: 8, east: [-3, 3], north: [-3, 3] }));
    await launchApp();

    await pointCamera({ headingDeg: 0, pitchDeg: 90 });

    expect(readCrosshairRgb()).toEqual(HEAVY_RAIN_RGB);
    expect(screen.getByText('At crosshair: heavy, 3.0 km')).toBeOnTheScreen();
  });

  test('a pitch of 92° keeps the heading that the user faces', async () => {
    await launchApp();

    await pointCamera({ headingDeg: 90, pitchDeg: 92 });

    expect(screen.getByLabelText('Facing E')).toBeOnTheScreen();
    expect(screen.getByText('Rain 6.0 km')).toBeOnTheScreen();
  });
});
