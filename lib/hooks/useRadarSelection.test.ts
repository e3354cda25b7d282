import { act, renderHook } from '@testing-library/react-native';

import { getRadar } from '@/lib/radar/catalogue';
import { useVantageStore } from '@/lib/stores/vantageStore';
import { getDestination } from '@/tests/support/geography';

import { useRadarSelection } from './useRadarSelection';

/** The Wollongong radar is 69.6 km from Sydney's on this bearing, so the boundary is at 34.8 km. */
const BEARING_DEG = 206.2;

/** Moves the device to each of `distancesKm` from Sydney's radar, and returns the active radar id at each. */
async function recordRadarIds(distancesKm) {
  const { result } = await renderHook(useRadarSelection);
  const radarIds = [];
  for (const distanceKm of distancesKm) {
    const lastDevicePosition = getDestination(getRadar('IDR71'), BEARING_DEG, distanceKm);
    await act(() => useVantageStore.setState({ lastDevicePosition }));
    radarIds.push(result.current.activeProduct.radar.id);
  }
  return radarIds;
}

describe('a drive in 1 km steps', () => {
  const distancesKm = Array.from({ length: 70 }, (_, distanceKm) => distanceKm);

  test('changes radar once', async () => {
    const radarIds = await recordRadarIds(distancesKm);

    expect(radarIds.lastIndexOf('IDR71')).toBe(radarIds.indexOf('IDR03') - 1);
  });

  test('changes radar within 6 km of the boundary', async () => {
    const changeKm = (await recordRadarIds(distancesKm)).indexOf('IDR03');

    expect(changeKm).toBeGreaterThanOrEqual(35);
    expect(changeKm).toBeLessThanOrEqual(40);
  });
});

test('position noise on the boundary does not alternate the radars', async () => {
  expect(new Set(await recordRadarIds([0, 33, 36, 33, 37]))).toEqual(new Set(['IDR71']));
});
