import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';

import { getOutlines, getOverlays } from '../support/map';

export function findTexts(pattern) {
  return screen.queryAllByText(pattern).map((node) => node.children.join(''));
}

/** Without a frame there is no sky canvas and no label about rain, wet or dry. */
export function expectNoDataState() {
  expect(screen.getByText('No radar data available')).toBeOnTheScreen();
  expect(screen.queryByTestId('sky-canvas')).toBeNull();
  expect(findTexts(/^(No rain|Rain \d|Nearest rain)/)).toEqual([]);
}

/** The rain of `DEFAULT_PNG`, to the north, with no warning. */
export function expectCurrentRain() {
  expect(screen.getByText('Rain 14.0 km')).toBeOnTheScreen();
  expect(findTexts(/as of|Offline|not reporting/)).toEqual([]);
}

/**
 * Describes a map with one radar. `imageTime` is the UTC `HHmm` of its image, or null without one.
 * An outline marked as current tells the user that its empty parts are dry.
 */
export function readMapState() {
  if (!screen.queryByTestId('map', { includeHiddenElements: true })) {
    return { imageTime: null, isMarkedCurrent: false };
  }
  return {
    imageTime: getOverlays()[0]?.uri.match(/(\d{4})\.png$/)[1] ?? null,
    isMarkedCurrent: getOutlines()[0]?.strokeColor === colors.muted,
  };
}
