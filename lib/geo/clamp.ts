export function clamp(value: number, min: number, max: number): number {
  'worklet';
  if (value < min) return min;
  return value > max ? max : value;
}
