import { getRadar } from '@/lib/radar/catalogue';
import { selectProduct } from '@/lib/radar/selectRadar';
import { DEFAULT_POSITION, getDestination, getTown } from '@/tests/support/geography';

import { INITIAL_MAP_CAMERA, reduceMapCamera } from './mapCamera';
import { AUSTRALIA_REGION, toMapCoordinate } from './mapRegion';

const RADAR = getRadar('IDR02');
const PERTH = getTown('Perth');
const MOVED_VANTAGE = getDestination(DEFAULT_POSITION, 0, 6);
const PANNED_REGION = { latitude: -20, longitude: 140, latitudeDelta: 3, longitudeDelta: 3 };

const PAN_ACTIONS = [{ type: 'release' }, { type: 'updateRegion', region: PANNED_REGION }];
const FOCUS_ACTION = { type: 'focus', centre: PERTH, radiusKm: 128 };

function buildTargetAction({ vantage = DEFAULT_POSITION, rangeKm = 128, isMapVisible = true } = {}) {
  return { type: 'updateTarget', target: { vantage, product: selectProduct(RADAR, rangeKm) }, isMapVisible };
}

const reduceRegion = (...actions) => actions.reduce(reduceMapCamera, INITIAL_MAP_CAMERA).region;
/** Applies `actions` to a camera that follows the default target. */
const getRegionAfter = (...actions) => reduceRegion(buildTargetAction(), ...actions);
const getEastLongitude = (region) => region.longitude + region.longitudeDelta / 2;

describe('without a vantage point', () => {
  const targetAction = buildTargetAction({ vantage: null });

  test('the region is all of Australia', () => {
    expect(reduceRegion(targetAction)).toBe(AUSTRALIA_REGION);
  });

  test('follow keeps a panned region', () => {
    expect(reduceRegion(targetAction, ...PAN_ACTIONS, { type: 'follow' })).toBe(PANNED_REGION);
  });

  test('the first vantage point centres the region', () => {
    expect(reduceRegion(targetAction, buildTargetAction())).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
  });
});

describe('a following camera', () => {
  test.each([128, 256])('includes the coverage of a %d km product', (rangeKm) => {
    const region = getRegionAfter(buildTargetAction({ rangeKm }));

    expect(getEastLongitude(region)).toBeGreaterThan(getDestination(RADAR, 90, rangeKm).lon);
  });

  test('ignores a move under 5 km', () => {
    const region = getRegionAfter(buildTargetAction({ vantage: getDestination(DEFAULT_POSITION, 0, 4) }));

    expect(region).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
  });

  test('follows short moves that total over 5 km', () => {
    const region = getRegionAfter(
      buildTargetAction({ vantage: getDestination(DEFAULT_POSITION, 0, 3) }),
      buildTargetAction({ vantage: MOVED_VANTAGE }),
    );

    expect(region).toMatchObject(toMapCoordinate(MOVED_VANTAGE));
  });

  test('ignores the region at which an animation ended', () => {
    const region = getRegionAfter({ type: 'updateRegion', region: PANNED_REGION });

    expect(region).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
  });
});

describe('a panned camera', () => {
  test('ignores a move while the map is visible', () => {
    expect(getRegionAfter(...PAN_ACTIONS, buildTargetAction({ vantage: MOVED_VANTAGE }))).toBe(PANNED_REGION);
  });

  test('keeps its region while the map is hidden and the target is unchanged', () => {
    expect(getRegionAfter(...PAN_ACTIONS, buildTargetAction({ isMapVisible: false }))).toBe(PANNED_REGION);
  });

  test('follows a move while the map is hidden', () => {
    const region = getRegionAfter(
      ...PAN_ACTIONS,
      buildTargetAction({ vantage: MOVED_VANTAGE, isMapVisible: false }),
    );

    expect(region).toMatchObject(toMapCoordinate(MOVED_VANTAGE));
  });

  test('follows a product change while the map is hidden', () => {
    const region = getRegionAfter(...PAN_ACTIONS, buildTargetAction({ rangeKm: 256, isMapVisible: false }));

    expect(region).toMatchObject(toMapCoordinate(DEFAULT_POSITION));
  });

  test('returns to the latest vantage point on follow', () => {
    const region = getRegionAfter(...PAN_ACTIONS, buildTargetAction({ vantage: MOVED_VANTAGE }), {
      type: 'follow',
    });

    expect(region).toMatchObject(toMapCoordinate(MOVED_VANTAGE));
  });
});

describe('a focused camera', () => {
  test('includes radiusKm around the centre', () => {
    expect(getEastLongitude(getRegionAfter(FOCUS_ACTION))).toBeGreaterThan(
      getDestination(PERTH, 90, 128).lon,
    );
  });

  test('ignores a move while the map is visible', () => {
    const region = getRegionAfter(FOCUS_ACTION, buildTargetAction({ vantage: MOVED_VANTAGE }));

    expect(region).toMatchObject(toMapCoordinate(PERTH));
  });

  test('ignores a first target that arrives before the map is visible', () => {
    const region = reduceRegion(FOCUS_ACTION, buildTargetAction({ isMapVisible: false }));

    expect(region).toMatchObject(toMapCoordinate(PERTH));
  });
});
