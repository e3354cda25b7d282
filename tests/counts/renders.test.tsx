import { act, screen } from '@testing-library/react-native';

import { recordCommits } from './commits';
import { sensors } from '../mocks/sensors';
import { launchApp, navigateTo, simulatedDevice, pointCamera } from '../support/app';
import { DEFAULT_POSITION, getDestination, getTown } from '../support/geography';
import { dragVantageMarker, getMarkers, pressRadarAction } from '../support/map';

const SAMPLE_RATE_HZ = 50;

/** Returns every text and accessibility label under `node`. */
function readText(node = screen.root) {
  if (typeof node === 'string') return node;
  return [node.props.accessibilityLabel, ...node.children.map(readText)].join('');
}

describe('sensor samples', () => {
  async function emitSamples(sampleCount, getPose) {
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
      simulatedDevice.pose = getPose(sampleIndex);
      // One `act` for each sample, so that React cannot batch the renders of several samples.
      await act(async () => {
        await jest.advanceTimersByTimeAsync(1000 / SAMPLE_RATE_HZ);
        sensors.emitPose(simulatedDevice.pose);
      });
    }
  }

  const emitFullTurn = () =>
    emitSamples(600, (sampleIndex) => ({ headingDeg: sampleIndex * 0.6, pitchDeg: 8 }));

  beforeEach(async () => {
    await launchApp();
    await pointCamera({ headingDeg: 0, pitchDeg: 8 });
  });

  test('600 samples of a full turn do not render the view that holds the camera and the canvas', async () => {
    const cameraProps = screen.getByTestId('camera').props;

    await emitFullTurn();

    expect(screen.getByTestId('camera').props).toBe(cameraProps);
  });

  test('every commit during a full turn changes a text', async () => {
    const texts = await recordCommits(readText, emitFullTurn);

    expect(texts.length).toBeGreaterThan(8);
    expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
  });

  test('a label whose text keeps changing renders five times a second', async () => {
    const { headingDeg } = simulatedDevice.pose;

    const texts = await recordCommits(readText, () =>
      emitSamples(SAMPLE_RATE_HZ, (sampleIndex) => ({ headingDeg, pitchDeg: 8.5 + sampleIndex * 0.06 })),
    );

    expect(texts).toHaveLength(5);
  });
});

describe('radar markers', () => {
  /** A native marker receives a new props object each time that its component renders. */
  async function recordRenderedRadarIds(action) {
    const previousMarkers = getMarkers();
    await action();
    return getMarkers()
      .filter((marker) => marker.identifier !== 'vantage' && !previousMarkers.includes(marker))
      .map((marker) => marker.identifier)
      .sort();
  }

  beforeEach(async () => {
    await launchApp();
    await navigateTo('/map');
  });

  test('moving the vantage marker near the same radar renders none', async () => {
    const point = getDestination(DEFAULT_POSITION, 0, 10);

    expect(await recordRenderedRadarIds(() => dragVantageMarker(point))).toEqual([]);
  });

  test('moving the vantage marker to another radar renders the old and the new active one', async () => {
    expect(await recordRenderedRadarIds(() => dragVantageMarker(getTown('Sydney')))).toEqual([
      'IDR02',
      'IDR71',
    ]);
  });

  test('adding an overlay renders only the marker of its radar', async () => {
    expect(await recordRenderedRadarIds(() => pressRadarAction('IDR49', 'Show on map'))).toEqual(['IDR49']);
  });
});
