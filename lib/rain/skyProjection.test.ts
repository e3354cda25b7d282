import { getFocalLength } from './skyProjection';

test('a phone crops the sides of the camera image, so its long side sets the focal length', () => {
  expect(getFocalLength({ width: 390, height: 844 })).toBe(633);
});

test('a square viewport crops the ends of the camera image, so its short side sets the focal length', () => {
  expect(getFocalLength({ width: 900, height: 900 })).toBe(900);
});

test('rotating the viewport keeps the focal length', () => {
  expect(getFocalLength({ width: 844, height: 390 })).toBe(633);
});
