import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { POINTS_PER_DEGREE } from '@/components/ar/headingAxis';

import { cameraPermission } from '../mocks/camera';
import { advanceTime, launchApp, pointCamera, pressControl, simulatedDevice } from '../support/app';
import { findSkyElements } from '../support/arView';
import { drawCanvasPixel } from '../support/canvasPixels';

/** With a level camera that faces the northern rain. */
const RAIN_PIXEL = { x: 250, y: 310 };
const SHAFT_PIXEL = { x: 250, y: 400 };
const GROUND_PIXEL = { x: 250, y: 600 };

/** 200 km away with a level camera and a virtual height of 10 km. */
const UNCOVERED_PIXEL = { x: 250, y: 390 };

const RAISE_PROMPT = 'Raise your phone to see the rain on the sky';

const drawSkyAlpha = async (pixel) => (await drawCanvasPixel('sky-canvas', pixel))[3];

const isOpaque = (node) => !node || (node.props.opacity?.get() !== 0 && isOpaque(node.parent));

function listVisibleSkyTexts() {
  return findSkyElements('skText')
    .filter(isOpaque)
    .map((node) => node.props.text);
}

describe('the sky canvas', () => {
  test('draws a shaft under heavy rain', async () => {
    await launchApp();

    expect(await drawSkyAlpha(SHAFT_PIXEL)).toBeGreaterThan(0);
  });

  test('labels the arcs and the cell in view', async () => {
    await launchApp();

    expect(listVisibleSkyTexts()).toEqual(['5 km', '10 km', '20 km', '50 km', 'Heavy · 14 km']);
  });

  test('changes its callouts as the camera turns', async () => {
    await launchApp();

    await pointCamera({ headingDeg: 90, pitchDeg: 15 });

    expect(listVisibleSkyTexts().filter((text) => text.includes('·'))).toEqual(['Light · 6 km']);
  });

  test('has no callouts during playback', async () => {
    await launchApp();

    await pressControl('Play');

    expect(listVisibleSkyTexts()).toEqual(['5 km', '10 km', '20 km', '50 km']);
  });

  test('has no callouts while the compass is being aligned', async () => {
    await launchApp();

    await pressControl(/^Facing/);

    expect(listVisibleSkyTexts()).toEqual(['5 km', '10 km', '20 km', '50 km']);
  });

  test('hatches the area outside coverage only in an estimate', async () => {
    await launchApp({ settings: { virtualHeightM: 10_000 } });
    await pointCamera({ headingDeg: 180 });
    expect(await drawSkyAlpha(UNCOVERED_PIXEL)).toBe(0);

    await pressControl('Next 30 min');

    expect(await drawSkyAlpha(UNCOVERED_PIXEL)).toBeGreaterThan(0);
  });

  test('reads five texture samples a pixel', async () => {
    await launchApp();

    const sources = findSkyElements('skShader').map((node) => node.props.source.source());

    expect(sources.join('').match(/\.eval\(/g)).toHaveLength(5);
  });

  test('leaves the ground of the camera image clear', async () => {
    await launchApp();

    expect(await drawSkyAlpha(GROUND_PIXEL)).toBe(0);
  });

  describe('without camera access', () => {
    beforeEach(() => {
      cameraPermission.dialogAnswer = 'denied';
      return launchApp();
    });

    test('draws the ground', async () => {
      expect(await drawSkyAlpha(GROUND_PIXEL)).toBeGreaterThan(0);
    });

    test('draws nothing while the sensors are stalled', async () => {
      simulatedDevice.pose = null;

      await advanceTime(3000);

      expect([await drawSkyAlpha(RAIN_PIXEL), await drawSkyAlpha(GROUND_PIXEL)]).toEqual([0, 0]);
    });
  });
});

test('the heading strip marks the bearing that the turn arrow leads to', async () => {
  await launchApp();
  const [, mark] = screen.getAllByTestId('target-mark', { includeHiddenElements: true });

  await pointCamera({ headingDeg: StyleSheet.flatten(mark.props.style).left / POINTS_PER_DEGREE });

  expect(screen.getByLabelText('Straight ahead')).toBeOnTheScreen();
});

describe('the plan view', () => {
  const findPlanTexture = () =>
    screen.getByTestId('plan-canvas').queryAll((node) => node.type === 'skImageShader')[0].props.image;

  beforeEach(() => launchApp());

  test('draws the same texture as the sky during playback', async () => {
    const latestTexture = findPlanTexture();

    await pressControl('Play');

    expect(findPlanTexture() === latestTexture).toBe(false);
    expect(findPlanTexture() === findSkyElements('skImageShader').at(-1).props.image).toBe(true);
  });

  test('replaces the centre label when the phone is lowered', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: -50 });

    expect(screen.getByText(RAISE_PROMPT)).toBeOnTheScreen();
    expect(screen.queryByText('Rain 14.0 km')).toBeNull();
  });

  test('fills the shorter side of its area when the phone is lowered', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: -50 });

    await fireEvent(screen.getByTestId('plan-area'), 'layout', {
      nativeEvent: { layout: { width: 374, height: 300 } },
    });

    expect(screen.getByTestId('plan-canvas')).toHaveStyle({ width: 300, height: 300 });
  });

  test('collapses when the phone is raised again', async () => {
    await pointCamera({ headingDeg: 0, pitchDeg: -50 });

    await pointCamera({ headingDeg: 0, pitchDeg: 0 });

    expect(await drawSkyAlpha(RAIN_PIXEL)).toBeGreaterThan(0);
  });

  test('replaces the sky on a tap', async () => {
    await pressControl('Show the rain from above');

    expect(screen.queryByTestId('sky-canvas')).toBeNull();
  });

  test('collapses on a second tap', async () => {
    await pressControl('Show the rain from above');

    await pressControl('Show the rain on the sky');

    expect(screen.getByTestId('sky-canvas')).toBeOnTheScreen();
  });
});
