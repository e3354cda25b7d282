/** A column-major 3 × 3 matrix. It is a plain array because Skia truncates typed-array uniforms. */
export type Matrix3 = [number, number, number, number, number, number, number, number, number];

/** Returns an identity matrix, for use as the `out` parameter of a gl-matrix function. */
export function createMatrix3(): Matrix3 {
  return [1, 0, 0, 0, 1, 0, 0, 0, 1];
}
