import { RADARS } from '@/lib/radar/catalogue';
import { SYDNEY } from '@/tests/support/feeds';
import { MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildRegion, measureRegion } from '@/tests/support/mapProjection';

import { toViewRect } from './mercatorView';
import { getGroundView, getPlaybackView, MAX_PLAYBACK_PIXEL_COUNT } from './mosaicViews';

const PRODUCTS = RADARS.map((radar) => ({ radar, rangeKm: 128 }));

const countPixels = ({ extent, scale }) => extent.width * extent.height * scale ** 2;

test('every ground image is 450 to 650 px wide', () => {
  const widthsPx = PRODUCTS.map(getGroundView).map((view) => toViewRect(view, view.extent).width);

  expect(widthsPx.filter((widthPx) => widthPx < 450 || widthPx > 650)).toEqual([]);
});

describe('getPlaybackView', () => {
  test('uses the pixels of the ground image when the map is zoomed in', async () => {
    const groundView = getGroundView(SYDNEY);

    const view = getPlaybackView([SYDNEY], await measureRegion(buildRegion(SYDNEY.radar, 1)));

    const { x, y } = toViewRect(groundView, view.extent);
    expect([view.scale, x, y]).toEqual([
      groundView.scale,
      expect.closeTo(Math.round(x)),
      expect.closeTo(Math.round(y)),
    ]);
  });

  test('limits the pixel count when the map is zoomed out', async () => {
    const view = getPlaybackView(PRODUCTS, await measureRegion(buildRegion(SYDNEY.radar, 40)));

    expect(countPixels(view) / MAX_PLAYBACK_PIXEL_COUNT).toBeCloseTo(1, 1);
  });

  test('counts a pixel once for each radar that overlaps it', async () => {
    const view = getPlaybackView(Array(4).fill(SYDNEY), await measureRegion(buildRegion(SYDNEY.radar, 9)));

    expect(countPixels(view) / MAX_PLAYBACK_PIXEL_COUNT).toBeCloseTo(1 / 4, 1);
  });

  test('is null when no radar is on screen', async () => {
    expect(getPlaybackView([SYDNEY], await measureRegion(buildRegion(MELBOURNE_RADAR, 3)))).toBeNull();
  });
});
