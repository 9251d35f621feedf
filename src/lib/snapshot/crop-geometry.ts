import { clampNumber } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import { createRectangleQuad, mapQuad } from '@/lib/geometry/quad';
import { getSheetShape } from '@/lib/tracking/sheet-shape';
import type { Quad, Size } from '@/models/geometry';
import { MAX_SNAPSHOT_EDGE_PX } from '@/models/limits';
import { limitImageSize } from './image-size';

/*
 * `corners` are fractions of an image's width and height. They run clockwise from the corner that
 * becomes the snapshot's top left.
 */

export const WHOLE_IMAGE_CORNERS = createRectangleQuad({ x: 0, y: 0 }, { width: 1, height: 1 });

/** The relative error of a sheet's measured aspect that comes from the position of its corners. */
const CORNER_ASPECT_ERROR = 0.01;
/** The relative error of the focal length that `getSheetShape` assumes. */
const FOCAL_LENGTH_ERROR = 0.3;
/** The foreshortening at a tilt of 60°. Corners that imply more do not outline a rectangle. */
const MAX_FORESHORTENING = 2;

export function convertToPixels(corners: Quad, { width, height }: Size): Quad {
  return mapQuad(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Returns the longer of each pair of opposite sides, in pixels. */
function measureSides(corners: Quad, imageSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = convertToPixels(corners, imageSize);
  return {
    width: Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight)),
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  };
}

/** Returns the pixel rectangle around `corners`, the size to scale it to, and the corners in it. */
export function getCropRegion(corners: Quad, photoSize: Size) {
  const pixelCorners = convertToPixels(corners, photoSize);
  const xValues = pixelCorners.map(({ x }) => x);
  const yValues = pixelCorners.map(({ y }) => y);
  const originX = Math.max(0, Math.floor(Math.min(...xValues)));
  const originY = Math.max(0, Math.floor(Math.min(...yValues)));
  const width = Math.min(photoSize.width, Math.ceil(Math.max(...xValues))) - originX;
  const height = Math.min(photoSize.height, Math.ceil(Math.max(...yValues))) - originY;

  return {
    rectangle: { originX, originY, width, height },
    size: limitImageSize({ width, height }, MAX_SNAPSHOT_EDGE_PX),
    corners: mapQuad(pixelCorners, ({ x, y }) => ({
      x: (x - originX) / width,
      y: (y - originY) / height,
    })),
  };
}

/**
 * Returns the width ÷ height of the sheet at `corners` in an uncropped photo, without perspective.
 * A result within the measurement error of `paperAspect` becomes exactly `paperAspect`.
 */
export function measureSheetAspect(corners: Quad, photoSize: Size, paperAspect: number): number {
  const shape = getSheetShape(convertToPixels(corners, photoSize), photoSize);
  const tiltSensitivity = Math.abs(shape.directions[0].z ** 2 - shape.directions[1].z ** 2);
  const tolerance = CORNER_ASPECT_ERROR + FOCAL_LENGTH_ERROR * tiltSensitivity;
  if (Math.abs(shape.logAspect - Math.log(paperAspect)) <= tolerance) return paperAspect;

  const { width, height } = measureSides(corners, photoSize);
  const apparentAspect = width / height;
  return clampNumber(
    Math.exp(shape.logAspect),
    apparentAspect / MAX_FORESHORTENING,
    apparentAspect * MAX_FORESHORTENING,
  );
}

/** Returns the size with `sheetAspect` that preserves the detail of the sheet's nearest side. */
export function getSnapshotSize(corners: Quad, imageSize: Size, sheetAspect: number): Size {
  const sides = measureSides(corners, imageSize);
  const width = Math.max(sides.width, sides.height * sheetAspect);
  return limitImageSize({ width, height: width / sheetAspect }, MAX_SNAPSHOT_EDGE_PX);
}
