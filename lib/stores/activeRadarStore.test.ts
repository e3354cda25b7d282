import { getRadar } from '@/lib/radar/catalogue';
import { getDestination } from '@/tests/support/geography';

import { useActiveRadarStore } from './activeRadarStore';
import { recordDevicePosition } from './vantageStore';

/** The Wollongong radar is 69.6 km from Sydney's on this bearing, so the boundary is at 34.8 km. */
const BEARING_DEG = 206.2;

function selectRadarAtDistance(distanceKm) {
  const point = getDestination(getRadar('IDR71'), BEARING_DEG, distanceKm);
  recordDevicePosition({ ...point, accuracyM: 10, updatedAt: new Date().toISOString() });
  return useActiveRadarStore.getState().radar.id;
}

test('a drive in 1 km steps changes radar once, within 6 km of the boundary', () => {
  const radarIds = Array.from({ length: 70 }, (_, distanceKm) => selectRadarAtDistance(distanceKm));

  const changeKm = radarIds.indexOf('IDR03');
  expect(radarIds.lastIndexOf('IDR71')).toBe(changeKm - 1);
  expect(changeKm).toBeGreaterThanOrEqual(35);
  expect(changeKm).toBeLessThanOrEqual(40);
});

test('position noise on the boundary does not alternate the radars', () => {
  selectRadarAtDistance(0);

  expect([33, 36, 33, 37].map(selectRadarAtDistance)).toEqual(['IDR71', 'IDR71', 'IDR71', 'IDR71']);
});
