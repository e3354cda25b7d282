import { NEWCASTLE, SYDNEY, WOLLONGONG } from '@/tests/support/feeds';
import { getTown } from '@/tests/support/geography';

import { selectActiveRadar } from './radarSelection';

const SYDNEY_CITY = { lat: -33.87, lon: 151.21 };
const AUTOMATIC = { radarOverrideId: null, rangePreference: 128 };
const FAILOVER = { preferredRadarId: 'IDR71', fallbackRadarId: 'IDR03', isOutageConfirmed: true };

test('there is no active product without a point or an override', () => {
  expect(selectActiveRadar(null, AUTOMATIC, null).activeProduct).toBeNull();
});

test('the candidates are the nearest radar, one that covers at the chosen range, and one at 256 km', () => {
  expect(selectActiveRadar(SYDNEY_CITY, AUTOMATIC, null).candidates).toEqual([SYDNEY, WOLLONGONG, NEWCASTLE]);
});

test('a point that no other radar covers has no alternative', () => {
  expect(selectActiveRadar(getTown('Norfolk Island'), AUTOMATIC, null).candidates).toHaveLength(1);
});

test('a failover makes the fallback radar active', () => {
  expect(selectActiveRadar(SYDNEY_CITY, AUTOMATIC, FAILOVER)).toMatchObject({
    activeProduct: WOLLONGONG,
    unavailableRadar: SYDNEY.radar,
  });
});

test('a failover without a confirmed outage names no unavailable radar', () => {
  const failover = { ...FAILOVER, isOutageConfirmed: false };

  expect(selectActiveRadar(SYDNEY_CITY, AUTOMATIC, failover).unavailableRadar).toBeNull();
});

test('the fallback radar follows a change of range', () => {
  const { activeProduct } = selectActiveRadar(SYDNEY_CITY, { ...AUTOMATIC, rangePreference: 256 }, FAILOVER);

  expect(activeProduct.productId).toBe('IDR032');
});

test.each([
  ['an override', { ...AUTOMATIC, radarOverrideId: 'IDR71' }, FAILOVER],
  ['another nearest radar', AUTOMATIC, { ...FAILOVER, preferredRadarId: 'IDR40' }],
  ['a point that the fallback does not cover', AUTOMATIC, { ...FAILOVER, fallbackRadarId: 'IDR02' }],
])('a failover does not apply to %s', (_condition, preferences, failover) => {
  expect(selectActiveRadar(SYDNEY_CITY, preferences, failover)).toMatchObject({
    activeProduct: SYDNEY,
    unavailableRadar: null,
  });
});
