import { addOverlay, listOverlays } from './overlays';

const buildOverlay = (radarId, visible = true) => ({ radarId, visible, addedAt: '2027-01-15T00:00:00.000Z' });
const buildOverlays = (overlayCount) =>
  Array.from({ length: overlayCount }, (_, index) => buildOverlay(`R${index}`));
const getRadarIds = (overlays) => overlays.map((overlay) => overlay.radarId);

describe('listOverlays', () => {
  test('lists the active radar and the newest nine others', () => {
    const overlays = buildOverlays(10);

    expect(getRadarIds(listOverlays(overlays, 'active'))).toEqual([
      'active',
      ...getRadarIds(overlays.slice(1)),
    ]);
  });

  test('lists ten overlays when there is no active radar', () => {
    expect(listOverlays(buildOverlays(10), null)).toHaveLength(10);
  });

  test('shows a hidden overlay whose radar becomes active', () => {
    expect(listOverlays([buildOverlay('R0', false)], 'R0')).toEqual([
      { radarId: 'R0', visible: true, isActive: true },
    ]);
  });
});

describe('addOverlay', () => {
  test('evicts nothing below the limit', () => {
    expect(addOverlay(buildOverlays(8), buildOverlay('new'), 'active').evictedOverlay).toBeNull();
  });

  test('counts an active radar that is not stored towards the limit', () => {
    expect(addOverlay(buildOverlays(9), buildOverlay('new'), 'active').evictedOverlay.radarId).toBe('R0');
  });

  test('never evicts the active radar', () => {
    expect(addOverlay(buildOverlays(10), buildOverlay('new'), 'R0').evictedOverlay.radarId).toBe('R1');
  });

  test('evicts the overlay that leaves the map, not an older one that was already off it', () => {
    expect(addOverlay(buildOverlays(10), buildOverlay('new'), 'active').evictedOverlay.radarId).toBe('R1');
  });

  test('changes nothing for a radar that is shown', () => {
    const overlays = buildOverlays(9);

    expect(addOverlay(overlays, buildOverlay('R0'), 'active')).toEqual({ overlays, evictedOverlay: null });
  });

  test('shows a hidden overlay without reordering it', () => {
    const { overlays } = addOverlay(
      [buildOverlay('R0', false), buildOverlay('R1')],
      buildOverlay('R0'),
      'active',
    );

    expect(overlays).toEqual(buildOverlays(2));
  });

  test('lists again a stored overlay that the active radar had displaced', () => {
    const { overlays } = addOverlay(buildOverlays(10), buildOverlay('R0'), 'active');

    expect(getRadarIds(listOverlays(overlays, 'active'))).toContain('R0');
  });
});
