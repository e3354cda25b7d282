import { NEWCASTLE } from '@/tests/support/feeds';
import { MELBOURNE_RADAR } from '@/tests/support/geography';

import {
  addOverlay,
  countUsedSlots,
  findRemovedRadarIds,
  getOverlayProduct,
  listOverlays,
  selectNearbyRadars,
} from './overlays';

const buildOverlay = (radarId, visible = true) => ({ radarId, visible, addedAt: '2027-01-15T00:00:00.000Z' });
const buildOverlays = (overlayCount) =>
  Array.from({ length: overlayCount }, (_, index) => buildOverlay(`R${index}`));
const findDisplaced = (listedOverlays) => listedOverlays.filter(({ state }) => state === 'displaced');

describe('listOverlays', () => {
  test('lists the active radar, and then the others from the newest', () => {
    expect(listOverlays([buildOverlay('R0'), buildOverlay('R1', false)], 'A')).toEqual([
      { radarId: 'A', state: 'active' },
      { radarId: 'R1', state: 'hidden' },
      { radarId: 'R0', state: 'shown' },
    ]);
  });

  test('lists the oldest of ten as displaced by an active radar that is not stored', () => {
    expect(findDisplaced(listOverlays(buildOverlays(10), 'A'))).toEqual([
      { radarId: 'R0', state: 'displaced' },
    ]);
  });

  test.each([null, 'R4'])('displaces none of ten when activeRadarId is %s', (activeRadarId) => {
    expect(findDisplaced(listOverlays(buildOverlays(10), activeRadarId))).toEqual([]);
  });

  test('shows a hidden overlay whose radar becomes active', () => {
    expect(listOverlays([buildOverlay('R0', false)], 'R0')).toEqual([{ radarId: 'R0', state: 'active' }]);
  });
});

test('countUsedSlots excludes a displaced overlay', () => {
  expect(countUsedSlots(listOverlays(buildOverlays(10), 'A'))).toBe(10);
});

describe('addOverlay', () => {
  test('evicts nothing below the limit', () => {
    expect(addOverlay(buildOverlays(8), buildOverlay('new'), 'A').evictedOverlay).toBeNull();
  });

  test('counts an active radar that is not stored towards the limit', () => {
    expect(addOverlay(buildOverlays(9), buildOverlay('new'), 'A').evictedOverlay.radarId).toBe('R0');
  });

  test('evicts nothing to store the active radar of a full map', () => {
    expect(addOverlay(buildOverlays(9), buildOverlay('A'), 'A').evictedOverlay).toBeNull();
  });

  test('never evicts the active radar', () => {
    expect(addOverlay(buildOverlays(10), buildOverlay('new'), 'R0').evictedOverlay.radarId).toBe('R1');
  });

  test('evicts a displaced overlay first, as the oldest', () => {
    expect(addOverlay(buildOverlays(10), buildOverlay('new'), 'A').evictedOverlay.radarId).toBe('R0');
  });

  test('changes nothing for a radar that is shown', () => {
    const overlays = buildOverlays(10);

    expect(addOverlay(overlays, buildOverlay('R1'), 'A')).toEqual({ overlays, evictedOverlay: null });
  });

  test('shows a hidden overlay without reordering it', () => {
    const { overlays } = addOverlay([buildOverlay('R0', false), buildOverlay('R1')], buildOverlay('R0'), 'A');

    expect(overlays).toEqual(buildOverlays(2));
  });

  test('returns a displaced overlay to the map in place of the next oldest', () => {
    const { overlays, evictedOverlay } = addOverlay(buildOverlays(10), buildOverlay('R0'), 'A');

    expect(listOverlays(overlays, 'A')).toContainEqual({ radarId: 'R0', state: 'shown' });
    expect(evictedOverlay.radarId).toBe('R1');
  });
});

describe('findRemovedRadarIds', () => {
  test('finds the previous active radar if it is not stored', () => {
    expect(
      findRemovedRadarIds(listOverlays(buildOverlays(2), 'A'), listOverlays(buildOverlays(2), 'R0')),
    ).toEqual(['A']);
  });

  test('ignores an overlay that was already hidden', () => {
    expect(findRemovedRadarIds(listOverlays([buildOverlay('R0', false)], null), [])).toEqual([]);
  });
});

describe('selectNearbyRadars', () => {
  test('fills the free slots with the nearest radars that are not listed', () => {
    const overlays = listOverlays([...buildOverlays(6), buildOverlay('IDR49', false)], 'IDR02');

    expect(selectNearbyRadars(overlays, MELBOURNE_RADAR).map(({ name }) => name)).toEqual([
      'Bairnsdale',
      'Rainbow (Wimmera)',
    ]);
  });

  test('selects none when an overlay is displaced', () => {
    expect(selectNearbyRadars(listOverlays(buildOverlays(10), 'IDR02'), MELBOURNE_RADAR)).toEqual([]);
  });
});

test.each([
  ['active', 'IDR04', 256],
  ['shown', 'IDR71', 128],
])(
  'with a 256 km fallback and a 128 km preference, the %s overlay %s has %d km',
  (state, radarId, expectedKm) => {
    expect(getOverlayProduct({ radarId, state }, NEWCASTLE, 128).rangeKm).toBe(expectedKm);
  },
);
