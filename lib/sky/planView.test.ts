import { getDestination, MELBOURNE_RADAR } from '@/tests/support/geography';
import { buildGrid, buildSampler } from '@/tests/support/grids';

import { getNextPlanViewMode, hasUncoveredArea, selectPlanScale } from './planView';

test.each([-45, -90])('a pitch of %d° expands the plan view', (pitchDeg) => {
  expect(getNextPlanViewMode('compact', pitchDeg)).toBe('lowered');
});

test('raising a lowered device collapses the plan view', () => {
  expect(getNextPlanViewMode('lowered', -10)).toBe('compact');
});

test.each(['compact', 'lowered'])('the mode "%s" holds between the two thresholds', (mode) => {
  expect([-27, -19].map((pitchDeg) => getNextPlanViewMode(mode, pitchDeg))).toEqual([mode, mode]);
});

test('a plan view that was tapped open stays open while the device is raised', () => {
  expect(getNextPlanViewMode('tapped', 20)).toBe('tapped');
});

test('lowering and then raising the device closes a plan view that was tapped open', () => {
  expect([-50, 10].reduce(getNextPlanViewMode, 'tapped')).toBe('compact');
});

test.each([
  [0, 60],
  [50, 60],
  [51, 120],
  [150, 240],
  [600, 240],
])('rain at %d km selects a radius of %d km', (distanceKm, expectedRadiusKm) => {
  expect(selectPlanScale(distanceKm).radiusKm).toBe(expectedRadiusKm);
});

test('a plan view has an uncovered area once its rim leaves the range circle', () => {
  const sampler = buildSampler(buildGrid(), { vantage: getDestination(MELBOURNE_RADAR, 180, 60) });

  expect([60, 70].map((radiusKm) => hasUncoveredArea(sampler, radiusKm))).toEqual([false, true]);
});
