import { clampNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import { moveCamera, type Scene } from './scene';

export const SEQUENCE_DURATION_S = 4;

export type Sequence = {
  getScene(timeS: number): Scene;
  /** The time at which the sheet is at rest again after a bump or an absence. */
  recoveryStartS?: number;
};

/** Eases from 0 at `startS` to 1 at `endS`. */
export function getProgress(timeS: number, startS: number, endS: number): number {
  const fraction = clampNumber((timeS - startS) / (endS - startS), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns a function of time: a slow sway, a faster correction and a small tremor. */
export function createOscillation(amplitude: number, random: Random): (timeS: number) => number {
  const waves = [
    { frequencyHz: random.getNumber(0.2, 0.5), gain: 1 },
    { frequencyHz: random.getNumber(1, 2), gain: 0.25 },
    { frequencyHz: random.getNumber(4, 7), gain: 0.05 },
  ].map((wave) => ({ ...wave, phase: random.getNumber(0, 1) }));
  return (timeS) =>
    waves.reduce(
      (sum, { frequencyHz, gain, phase }) =>
        sum + amplitude * gain * Math.sin(2 * Math.PI * (frequencyHz * timeS + phase)),
      0,
    );
}

/** A `strength` of 1 is a phone held in one hand. */
export function addCameraShake(
  getScene: Sequence['getScene'],
  strength: number,
  random: Random,
): Sequence {
  const oscillations = [0.07, 0.07, 0.08, 0.05, 0.04].map((amplitude) =>
    createOscillation(amplitude * strength, random),
  );
  return {
    getScene(timeS) {
      const [x, y, distance, tilt, roll] = oscillations.map((getValue) => getValue(timeS));
      return moveCamera(getScene(timeS), { x, y, distance, tilt, roll });
    },
  };
}
