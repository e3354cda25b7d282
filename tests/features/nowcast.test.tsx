import { fireEvent, screen } from '@testing-library/react-native';

import { computeMotionField } from '@/lib/nowcast/motionTracking';
import { parseFrameFileName } from '@/lib/source/frameFileName';
import { encodeFramePng } from '@/scripts/support/encodeFramePng';

import { radarServerMock } from '../mocks/radarServer';
import {
  advanceTime,
  enterBackground,
  enterForeground,
  getSlider,
  launchApp,
  MINUTE_MS,
  moveDevice,
  navigateTo,
  pointCamera,
  pressControl,
} from '../support/app';
import { readRainLayerPixel } from '../support/arView';
import { DEFAULT_POSITION, getDestination } from '../support/geography';
import { buildGrid } from '../support/grids';
import { buildStormGrid } from '../support/storms';

jest.mock('@/lib/nowcast/motionTracking', () => {
  const actualModule = jest.requireActual('@/lib/nowcast/motionTracking');
  return { ...actualModule, computeMotionField: jest.fn(actualModule.computeMotionField) };
});

/** At `STORM_TIME_MS`, the newest frame at launch, its edge is 20 km west. It moves east at 1 km a minute. */
const STORM = { eastKm: -35, eastKmPerHour: 60 };
const STORM_TIME_MS = Date.parse('2027-01-15T03:00:00Z');

const pngByFileName = {};

function createStormResponse(fileName) {
  const ageMin = (STORM_TIME_MS - Date.parse(parseFrameFileName(fileName).timestamp)) / MINUTE_MS;
  pngByFileName[fileName] ??= encodeFramePng(buildStormGrid(STORM, ageMin));
  return new Response(pngByFileName[fileName]);
}

/** Moves the clock on without running the sensor samples of each minute in between. */
async function skipMinutes(minuteCount) {
  jest.setSystemTime(Date.now() + (minuteCount - 1) * MINUTE_MS);
  await advanceTime(MINUTE_MS, MINUTE_MS);
}

beforeEach(() => {
  radarServerMock.handleFrame = createStormResponse;
});

describe('the nowcast card', () => {
  test('forecasts an approaching storm', async () => {
    await launchApp();

    expect(screen.getByText('Rain likely in 15–30 min')).toHaveAccessibleName(
      /^Rain likely in 15 to 30 minutes; moderate/,
    );
    expect(screen.getByText('Moderate, from the W')).toBeOnTheScreen();
    expect(screen.getAllByTestId('rain-chance', { includeHiddenElements: true })).toHaveLength(12);
  });

  test('counts down while no new frame arrives', async () => {
    await launchApp();
    radarServerMock.disconnect();

    await skipMinutes(10);

    expect(screen.getByText('Rain likely in 5–20 min')).toBeOnTheScreen();
  });

  test('describes the present, without its turn arrow, while an older frame is shown', async () => {
    await launchApp();
    expect(screen.getByLabelText('Turn left')).toBeOnTheScreen();

    await fireEvent(getSlider('Radar image time'), 'valueChange', 0);

    expect(screen.getByText('Rain likely in 15–30 min')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Turn left')).toBeNull();
  });

  test('reuses one motion field for a new position and a new visit', async () => {
    await launchApp();
    computeMotionField.mockClear();

    await navigateTo('/settings');
    await navigateTo('/');
    await moveDevice(getDestination(DEFAULT_POSITION, 270, 10));

    expect(screen.getByText('Rain likely in 5–20 min')).toBeOnTheScreen();
    expect(computeMotionField).not.toHaveBeenCalled();
  });

  test('offers sample data when the radar has only faint echoes', async () => {
    radarServerMock.setGrid(buildGrid({ level: 1, east: [5, 7], north: [5, 7] }));
    await launchApp();

    await pressControl('Try sample data');

    expect(screen.getByText(/^Rain likely in/)).toBeOnTheScreen();
  });
});

describe('the estimate', () => {
  test('is not offered with one frame', async () => {
    radarServerMock.setListing({ frameCount: 1 });

    await launchApp();

    expect(screen.getByText('Too few images for a forecast')).toBeOnTheScreen();
    expect(screen.queryByText('Next 30 min')).toBeNull();
  });

  describe('once started', () => {
    beforeEach(async () => {
      await launchApp();
      await pressControl('Next 30 min');
    });

    test('labels a dry heading as untracked, under its badge and time', () => {
      expect(screen.getByText('ESTIMATE')).toBeOnTheScreen();
      expect(screen.getByText('+5 min')).toBeOnTheScreen();
      expect(screen.getByText('Nothing tracked this way')).toBeOnTheScreen();
    });

    test('draws the storm overhead at the end of the slider', async () => {
      await pointCamera({ headingDeg: 270, pitchDeg: 60 });
      expect(readRainLayerPixel()[3]).toBe(0);

      await fireEvent(getSlider('Estimate time'), 'valueChange', 5);
      await advanceTime(100);

      expect(readRainLayerPixel()[3]).toBeGreaterThan(0);
    });

    test('advances on Play, counting from now and not from the frame', async () => {
      await pointCamera({ headingDeg: 270 });

      await pressControl('Play');

      expect(screen.getByText('+10 min')).toBeOnTheScreen();
      expect(screen.getByText('Rain 8.5 km')).toBeOnTheScreen();
    });

    test.each([
      ['"Back to now"', () => pressControl('Back to now')],
      ['a return from the background', () => enterBackground().then(enterForeground)],
    ])('ends on %s', async (_, leaveEstimate) => {
      await leaveEstimate();

      expect(screen.queryByText('ESTIMATE')).toBeNull();
      expect(screen.getByText('No rain in view')).toBeOnTheScreen();
    });

    test('ends when the frame becomes stale, and does not resume with a fresh one', async () => {
      radarServerMock.disconnect();
      await skipMinutes(20);
      expect(screen.queryByText('ESTIMATE')).toBeNull();

      radarServerMock.restoreService();
      await advanceTime(10_000);
      await pressControl('Refresh');

      expect(screen.getByText('Next 30 min')).toBeOnTheScreen();
    });
  });
});
