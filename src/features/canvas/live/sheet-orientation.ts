import { createRectangleQuad, fitAspect, mapQuad } from '@/lib/geometry/quad';
import { getMaxCornerDistance, matchCornerOrder } from '@/lib/tracking/corners';
import { getSheetShape } from '@/lib/tracking/sheet-shape';
import type { Quad } from '@/models/geometry';
import { CAMERA_FRAME_ASPECT } from '@/services/camera/camera';

// Every quad in this file is in fractions of the camera frame.

/** The share of the frame's width or height that the page fills before a sheet is found. */
const DEFAULT_SHEET_EXTENT = 0.86;
/** Sides that differ by less than about 10% count as equal, so that neither is the long side. */
const SQUARE_LOG_ASPECT_TOLERANCE = 0.1;

/** Returns an upright page in the middle of the frame. */
export function getDefaultSheetCorners(paperAspect: number): Quad {
  const bounds = { width: DEFAULT_SHEET_EXTENT, height: DEFAULT_SHEET_EXTENT };
  const size = fitAspect(paperAspect / CAMERA_FRAME_ASPECT, bounds);
  return createRectangleQuad({ x: (1 - size.width) / 2, y: (1 - size.height) / 2 }, size);
}

/** Turns the page clockwise on the same sheet. */
function turnCorners(corners: Quad, quarterTurnCount: number): Quad {
  return mapQuad(corners, (_, index) => corners[(index + quarterTurnCount) % 4]);
}

/** Returns 1 for landscape, -1 for portrait and 0 for a square. */
function getAspectSign(logAspect: number): number {
  return Math.abs(logAspect) < SQUARE_LOG_ASPECT_TOLERANCE ? 0 : Math.sign(logAspect);
}

function isPageAcrossSheet(corners: Quad, paperAspect: number): boolean {
  const frameSize = { width: CAMERA_FRAME_ASPECT, height: 1 };
  const frameCorners = mapQuad(corners, ({ x, y }) => ({ x: x * frameSize.width, y }));
  const { logAspect } = getSheetShape(frameCorners, frameSize);
  return getAspectSign(logAspect) * getAspectSign(Math.log(paperAspect)) < 0;
}

/**
 * Returns the order of `corners` that maps the page's long side to the sheet's long side, and
 * otherwise lies nearest to `reference`.
 */
export function orientSheetCorners(corners: Quad, reference: Quad, paperAspect: number): Quad {
  const nearestOrder = matchCornerOrder(corners, reference);
  if (!isPageAcrossSheet(nearestOrder, paperAspect)) return nearestOrder;

  const clockwiseOrder = turnCorners(nearestOrder, 1);
  const anticlockwiseOrder = turnCorners(nearestOrder, 3);
  const isClockwiseNearer =
    getMaxCornerDistance(clockwiseOrder, reference) <=
    getMaxCornerDistance(anticlockwiseOrder, reference);
  return isClockwiseNearer ? clockwiseOrder : anticlockwiseOrder;
}

/** Turns the page clockwise: by a quarter turn where it then fits the sheet, or by a half turn. */
export function turnSheetCorners(corners: Quad, paperAspect: number): Quad {
  const quarterTurn = turnCorners(corners, 1);
  return isPageAcrossSheet(quarterTurn, paperAspect) ? turnCorners(corners, 2) : quarterTurn;
}
