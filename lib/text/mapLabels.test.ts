import { MINUTE_MS, NOW_MS } from '@/tests/support/feeds';
import { buildLayer } from '@/tests/support/mapLayers';

import { describeRemovals, describeLayerImage, formatMapTime } from './mapLabels';

const TIME = { timeMs: NOW_MS - 2 * MINUTE_MS, laggingTimeMs: null };

describe('formatMapTime', () => {
  test('gives the time and the age', () => {
    expect(formatMapTime(TIME, NOW_MS)).toBe('14:00 · 2 min ago');
  });

  test('gives the range and the greatest age when a radar lags', () => {
    expect(formatMapTime({ ...TIME, laggingTimeMs: NOW_MS - 14 * MINUTE_MS }, NOW_MS)).toBe(
      '13:48–14:00 · up to 14 min ago',
    );
  });

  test('gives no age for sample data', () => {
    expect(formatMapTime(TIME, null)).toBe('14:00');
  });
});

test('describeLayerImage says that a stopped radar is not reporting', () => {
  expect(describeLayerImage(buildLayer({ listedAges: [42] }))).toBe(
    'Image from 13:20 · 42 min ago\nThis radar is not reporting.',
  );
});

describe('describeRemovals', () => {
  test('names an evicted radar once', () => {
    expect(describeRemovals('IDR02', ['IDR02'])).toBe('Removed Melbourne to make room.');
  });

  test('also names a radar that was removed without an eviction', () => {
    expect(describeRemovals('IDR02', ['IDR49'])).toBe(
      'Removed Melbourne to make room. Yarrawonga is no longer on the map.',
    );
  });
});
