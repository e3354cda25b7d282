import { screen } from '@testing-library/react-native';

import { VIEWPORT } from './app';
import { drawSkyPixel } from './skyPixels';

const CROSSHAIR_PIXEL = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 };

/** Returns the pixel that the real shader draws from the props that the AR View has given it. */
export function readOverlayPixel(pixel = CROSSHAIR_PIXEL) {
  const [shader] = screen.getByTestId('sky-overlay').queryAll((node) => node.type === 'skShader');
  const [imageShader] = shader.children;
  return drawSkyPixel(
    { ...imageShader.props, ...shader.props, uniforms: shader.props.uniforms.get() },
    pixel,
  );
}

/** Returns the y of every fourth pixel of the centre column that has rain painted on it. */
export function findRainRows() {
  const rows = Array.from({ length: VIEWPORT.height / 4 }, (_, index) => index * 4);
  return rows.filter((y) => readOverlayPixel({ ...CROSSHAIR_PIXEL, y })[3] > 0);
}

export function getRadarSummary() {
  return screen.getByRole('button', { name: / radar, \d+ km/ }).props.accessibilityLabel;
}
