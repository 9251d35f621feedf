import { clampNumber } from '@/lib/geometry/number';
import { mapQuad } from '@/lib/geometry/quad';
import type { Quad } from '@/models/geometry';

/** Scales the camera frame about its centre, then moves it by fractions of the viewport. */
export type FrameZoom = { scale: number; tx: number; ty: number };

export const IDENTITY_ZOOM: FrameZoom = { scale: 1, tx: 0, ty: 0 };
export const MAGNIFICATION_RANGE = { minimum: 1, maximum: 4 };
export const CORNER_EDITING_SCALE_RANGE = { minimum: 0.25, maximum: 1 };

const DEFAULT_CORNER_EDITING_SCALE = 0.65;
/** From the viewport's centre, as a fraction of it. The rest is room for a corner's handle. */
const MAX_CORNER_OFFSET = 0.45;

/** Keeps the viewport covered by a magnified frame, and a reduced frame at its centre. */
export function clampZoom({ scale, tx, ty }: FrameZoom): FrameZoom {
  if (scale <= 1) return { scale, tx: 0, ty: 0 };
  const limit = (scale - 1) / 2;
  return { scale, tx: clampNumber(tx, -limit, limit), ty: clampNumber(ty, -limit, limit) };
}

/** Changes the scale about the viewport's centre. */
export function rescaleZoom(zoom: FrameZoom, scale: number): FrameZoom {
  const factor = scale / zoom.scale;
  return { scale, tx: zoom.tx * factor, ty: zoom.ty * factor };
}

/** Converts fractions of the camera frame to fractions of the viewport. */
export function mapFrameToViewport(corners: Quad, { scale, tx, ty }: FrameZoom): Quad {
  return mapQuad(corners, ({ x, y }) => ({
    x: (x - 0.5) * scale + tx + 0.5,
    y: (y - 0.5) * scale + ty + 0.5,
  }));
}

export function mapViewportToFrame(corners: Quad, { scale, tx, ty }: FrameZoom): Quad {
  return mapFrameToViewport(corners, { scale: 1 / scale, tx: -tx / scale, ty: -ty / scale });
}

/** Returns a scale that shows space around the frame, and each of `frameCorners`. */
export function getCornerEditingScale(frameCorners: Quad): number {
  const offsets = frameCorners.flatMap(({ x, y }) => [Math.abs(x - 0.5), Math.abs(y - 0.5)]);
  return clampNumber(
    MAX_CORNER_OFFSET / Math.max(...offsets),
    CORNER_EDITING_SCALE_RANGE.minimum,
    DEFAULT_CORNER_EDITING_SCALE,
  );
}
