import { act } from '@testing-library/react-native';

import { recordRenders } from './commits';
import { sensors } from '../mocks/sensors';
import { launchApp, navigateTo, simulatedDevice, pointCamera } from '../support/app';
import { DEFAULT_POSITION, getDestination, getTown } from '../support/geography';
import { dragVantageMarker, pressRadarAction } from '../support/map';

const SAMPLE_RATE_HZ = 50;
const LABEL_NAMES = ['CentreLabel', 'HeadingPointer', 'TurnArrow'];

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

  /** Leaves out the components that rendered as part of another. */
  async function recordSampleRenders(sampleCount, getPose) {
    const renders = await recordRenders(() => emitSamples(sampleCount, getPose));
    return renders.filter((render) => !render.hasRenderedAncestor);
  }

  const recordFullTurn = () =>
    recordSampleRenders(600, (sampleIndex) => ({ headingDeg: sampleIndex * 0.6, pitchDeg: 8 }));

  beforeEach(() => launchApp());

  test('600 samples of a full turn render only the labels', async () => {
    const renders = await recordFullTurn();

    expect(new Set(renders.map((render) => render.name))).toEqual(new Set(LABEL_NAMES));
  });

  test('a label renders only when its text changes', async () => {
    const renders = await recordFullTurn();

    const repeatedTexts = LABEL_NAMES.flatMap((name) =>
      renders
        .filter((render) => render.name === name)
        .map((render) => render.text)
        .filter((text, index, texts) => text === texts[index - 1]),
    );
    expect(repeatedTexts).toEqual([]);
  });

  test('a label whose text keeps changing renders five times a second', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: 6 });
    const { headingDeg } = simulatedDevice.pose;

    const renders = await recordSampleRenders(SAMPLE_RATE_HZ, (sampleIndex) => ({
      headingDeg,
      pitchDeg: 7 + sampleIndex * 0.1,
    }));

    expect(renders.map((render) => render.name)).toEqual(Array(5).fill('CentreLabel'));
  });
});

describe('radar markers', () => {
  async function recordRenderedRadarIds(action) {
    const renders = await recordRenders(action);
    return renders
      .filter((render) => render.name === 'RadarMarker')
      .map((render) => render.props.radar.id)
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
