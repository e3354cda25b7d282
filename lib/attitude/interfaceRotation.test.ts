import { inferInterfaceRotationDeg } from './interfaceRotation';

test.each([
  ['portrait', [0, 0.5, -0.87], 0],
  ['portrait', [0, -4.9, 8.5], 180],
  ['landscape', [0.5, 0, -0.87], 90],
  ['landscape', [-0.5, 0, 0.87], -90],
])('a %s screen with an up vector of %j has a rotation of %d°', (screenShape, up, expectedDeg) => {
  expect(inferInterfaceRotationDeg(screenShape, up)).toBe(expectedDeg);
});

test.each([
  ['a nearly flat device', 'portrait', [0, -1.7, 9.7]],
  ['a portrait screen that is held sideways', 'portrait', [1, 0.1, 0]],
  ['a landscape screen that is held upright', 'landscape', [0.1, 1, 0]],
  ['a zero vector', 'portrait', [0, 0, 0]],
  ['a non-finite vector', 'landscape', [NaN, 0, 0]],
])('%s gives no rotation', (_description, screenShape, up) => {
  expect(inferInterfaceRotationDeg(screenShape, up)).toBeNull();
});
