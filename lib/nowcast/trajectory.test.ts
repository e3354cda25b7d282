import { EASTWARD_FIELD, STATIONARY_FIELD } from '@/tests/support/storms';

import { traceTrajectory } from './trajectory';

const CENTRE = { column: 128, row: 128 };

test('the trajectory runs upwind', () => {
  expect(traceTrajectory(EASTWARD_FIELD, CENTRE, 1)[2]).toMatchObject({ column: 118, row: 128 });
});

test('each step adds 0.75 km and a tenth of its length to the spread', () => {
  expect(traceTrajectory(EASTWARD_FIELD, CENTRE, 1)[2].spreadCells).toBe(2.5);
});

test('the spread is half as many cells when a cell is 2 km', () => {
  expect(traceTrajectory(STATIONARY_FIELD, CENTRE, 2)[2].spreadCells).toBe(0.75);
});
