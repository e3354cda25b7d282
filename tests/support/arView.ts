import { screen } from '@testing-library/react-native';

import { RAIN_LAYER_SHADER } from '@/lib/graphics/shaders/rainLayerShader';

import { VIEWPORT } from './app';
import { drawSkyPixel } from './skyPixels';

const CROSSHAIR_PIXEL = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };

/** Returns the Skia elements of `type` on the sky canvas, in drawing order. */
export function findSkyElements(type) {
  return screen.getByTestId('sky-canvas').queryAll((node) => node.type === type);
}

/** Returns the pixel that the rain layer's shader draws from the props that the AR View has given it. */
export function readRainLayerPixel(pixel = CROSSHAIR_PIXEL) {
  const shader = findSkyElements('skShader').find((node) => node.props.source === RAIN_LAYER_SHADER);
  const { image, sampling } = shader.children[0].props;
  return drawSkyPixel(
    { source: RAIN_LAYER_SHADER, uniforms: shader.props.uniforms.get(), image, ...sampling },
    pixel,
  );
}

/** Returns the y of every fourth pixel of the centre column that has rain painted on it. */
export function findRainRows() {
  const rows = Array.from({ length: VIEWPORT.height / 4 }, (_, index) => index * 4);
  return rows.filter((y) => readRainLayerPixel({ ...CROSSHAIR_PIXEL, y })[3] > 0);
}

export function getRadarSummary() {
  return screen.getByRole('button', { name: / radar, \d+ km/ }).props.accessibilityLabel;
}
