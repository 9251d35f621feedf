import { interpolatePoint } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import { SCENE_SIZE_PX } from './layout';

/** A position in desk coordinates. A list starts at 0 ms and repeats after its last keyframe. */
type Keyframe = Point & { atMs: number };

/** The hand enters, draws, covers the bottom-right corner from about 11 s to 14 s, and leaves. */
const PEN_TIP_KEYFRAMES: Keyframe[] = [
  { atMs: 0, x: 1.3, y: 1.3 },
  { atMs: 1000, x: 1.3, y: 1.3 },
  { atMs: 3000, x: 0.7, y: 0.52 },
  { atMs: 6000, x: 0.62, y: 0.36 },
  { atMs: 9000, x: 0.4, y: 0.6 },
  { atMs: 11_000, x: 0.62, y: 0.74 },
  { atMs: 14_000, x: 0.7, y: 0.8 },
  { atMs: 17_000, x: 0.26, y: 0.78 },
  { atMs: 20_000, x: 1.3, y: 1.3 },
];

/** The sheet is out of view from 6 s to 12 s. */
const SHEET_REMOVAL_KEYFRAMES: Keyframe[] = [
  { atMs: 0, x: 0, y: 0 },
  { atMs: 5000, x: 0, y: 0 },
  { atMs: 6000, x: -1.4, y: 0.1 },
  { atMs: 12_000, x: -1.4, y: 0.1 },
  { atMs: 13_000, x: 0, y: 0 },
  { atMs: 20_000, x: 0, y: 0 },
];

function interpolateKeyframes(keyframes: Keyframe[], elapsedMs: number): Point {
  const cycleMs = elapsedMs % keyframes[keyframes.length - 1].atMs;
  const endIndex = keyframes.findIndex(({ atMs }) => atMs > cycleMs);
  const start = keyframes[endIndex - 1];
  const end = keyframes[endIndex];
  const fraction = (cycleMs - start.atMs) / (end.atMs - start.atMs);
  const easedFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
  return interpolatePoint(start, end, easedFraction);
}

function getSineWave(elapsedMs: number, periodMs: number): number {
  return Math.sin((2 * Math.PI * elapsedMs) / periodMs);
}

export function getPenTipPosition(elapsedMs: number): Point {
  const { x, y } = interpolateKeyframes(PEN_TIP_KEYFRAMES, elapsedMs);
  return {
    x: x + 0.025 * getSineWave(elapsedMs, 1700),
    y: y + 0.015 * getSineWave(elapsedMs, 1300),
  };
}

export function getSheetRemovalOffset(elapsedMs: number): Point {
  return interpolateKeyframes(SHEET_REMOVAL_KEYFRAMES, elapsedMs);
}

/** Returns the motion of a hand-held phone, as a transform of scene pixels. */
export function getCameraMotion(elapsedMs: number): DOMMatrix {
  const centerX = SCENE_SIZE_PX.width / 2;
  const centerY = SCENE_SIZE_PX.height / 2;
  const offsetXPx = 9 * getSineWave(elapsedMs, 7300) + 1.5 * getSineWave(elapsedMs, 2300);
  const offsetYPx = 8 * getSineWave(elapsedMs, 9100) + 1.5 * getSineWave(elapsedMs, 1900);
  const rotationDegrees = 0.8 * getSineWave(elapsedMs, 11_300);
  const scale = 1 + 0.008 * getSineWave(elapsedMs, 8300);
  return new DOMMatrix()
    .translate(centerX + offsetXPx, centerY + offsetYPx)
    .rotate(rotationDegrees)
    .scale(scale)
    .translate(-centerX, -centerY);
}
