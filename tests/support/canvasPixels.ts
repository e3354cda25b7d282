import { Skia } from '@shopify/react-native-skia';
import { drawOffscreen, getSkiaExports } from '@shopify/react-native-skia/lib/module/headless';
import { act, screen } from '@testing-library/react-native';
import { createElement, Fragment } from 'react';

import { readRgbaBytes } from '@/lib/graphics/rgbaPixels';

function createSkiaElement({ type, props, children }) {
  return createElement(type, props, ...children.map(createSkiaElement));
}

/**
 * In Jest a Canvas is a plain view. This draws the Skia elements under it with the library's own renderer,
 * and returns one pixel as unpremultiplied `[red, green, blue, alpha]`.
 */
export async function drawCanvasPixel(testId, { x, y }) {
  const { children } = screen.getByTestId(testId, { includeHiddenElements: true });
  const surface = getSkiaExports().Skia.Surface.Make(1, 1);
  surface.getCanvas().clear(Skia.Color('transparent'));
  surface.getCanvas().translate(-Math.floor(x), -Math.floor(y));

  // The renderer commits only when `act` ends, so the promise cannot be awaited inside it.
  let imagePromise;
  await act(() => {
    imagePromise = drawOffscreen(surface, createElement(Fragment, null, ...children.map(createSkiaElement)));
  });
  return [...readRgbaBytes(await imagePromise)];
}
