export const RADIANS_PER_DEGREE = Math.PI / 180;

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  'worklet';
  const factor = 10 ** decimalCount;
  // Adding 0 turns -0 into 0, which is the value that JSON stores.
  return Math.round(value * factor) / factor + 0;
}

/** Returns the equivalent angle from -π to π. */
export function normalizeAngle(radians: number): number {
  return Math.atan2(Math.sin(radians), Math.cos(radians));
}
