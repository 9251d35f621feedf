import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import { createSeries, FULL_TURN } from '../math';

type Profile = (fraction: number) => number;

export function getRepeatCount(
  extent: number,
  spacing: number,
  minimum: number,
  maximum: number,
): number {
  return clampNumber(Math.round(extent / spacing), minimum, maximum);
}

/** Returns a size profile that rises from `minimum` to a single off-centre peak of 1. */
export function createEnvelope(minimum: number, random: Random): Profile {
  const peak = 0.5 + random.getSign() * random.getNumber(0.08, 0.4);
  const halfPeriod = Math.max(peak, 1 - peak);
  return (fraction) =>
    interpolateNumber(minimum, 1, 0.5 + 0.5 * Math.cos((Math.PI * (fraction - peak)) / halfPeriod));
}

/** Returns the integral of a slowly changing profile from 0, by Simpson's rule. */
export function createIntegral(getValue: Profile): Profile {
  return (fraction) =>
    (fraction / 6) * (getValue(0) + 4 * getValue(fraction / 2) + getValue(fraction));
}

/** Returns smooth noise in [-1, 1], with about `cycleCount` peaks between fractions 0 and 1. */
export function createNoise(cycleCount: number, random: Random): Profile {
  const lowFrequency = FULL_TURN * cycleCount * random.getNumber(0.6, 0.9);
  const highFrequency = FULL_TURN * cycleCount * random.getNumber(1.2, 1.6);
  const lowPhase = random.getNumber(0, FULL_TURN);
  const highPhase = random.getNumber(0, FULL_TURN);
  return (fraction) =>
    0.65 * Math.sin(lowFrequency * fraction + lowPhase) +
    0.35 * Math.sin(highFrequency * fraction + highPhase);
}

/** Returns ascending fractions from 0 to 1, with uneven gaps that widen towards one end. */
export function createGradedFractions(
  count: number,
  irregularity: number,
  random: Random,
): number[] {
  const grading = random.getSign() * random.getNumber(0.1, 0.35);
  const jitter = (0.05 + 0.17 * irregularity) / (count - 1);
  return createSeries(count, (fraction, index) => {
    if (index === 0 || index === count - 1) return fraction;
    return fraction + grading * fraction * (1 - fraction) + random.getNumber(-jitter, jitter);
  });
}

/** Returns the radius, about 1, of an asymmetric outline with `lobeCount` bulges at each angle. */
export function createOutline(
  lobeCount: number,
  distortion: number,
  random: Random,
): (angle: number) => number {
  const lobePhase = random.getNumber(0, FULL_TURN);
  const skewPhase = random.getNumber(0, FULL_TURN);
  // At a distortion of 1, the outline is just flat between its lobes.
  const amplitude = distortion / (lobeCount ** 2 + 1);
  return (angle) =>
    1 +
    amplitude *
      (Math.sin(lobeCount * angle + lobePhase) +
        0.7 * Math.sin((lobeCount - 1) * angle + skewPhase));
}
