import { sampleVelocity } from './motionField';

/** `u` is the block's column and `v` its row. Block centres are at cells 16, 48, … 240. */
const FIELD = Array.from({ length: 64 }, (_, index) => ({ u: index % 8, v: Math.floor(index / 8) }));

test('sampleVelocity interpolates between block centres', () => {
  expect(sampleVelocity(FIELD, { column: 24, row: 64 })).toEqual({ u: 0.25, v: 1.5 });
});

test('sampleVelocity clamps outside the block centres', () => {
  expect(sampleVelocity(FIELD, { column: -50, row: 250 })).toEqual({ u: 0, v: 7 });
});
