import type { Point, Quad, Size } from '@/models/geometry';

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

/** Returns the corners of an axis-aligned rectangle, clockwise from `topLeft`. */
export function createRectangleQuad(topLeft: Point, size: Size): Quad {
  const right = topLeft.x + size.width;
  const bottom = topLeft.y + size.height;
  return [
    topLeft,
    { x: right, y: topLeft.y },
    { x: right, y: bottom },
    { x: topLeft.x, y: bottom },
  ];
}

/** Returns the sheet's corners in paper coordinates, clockwise from the top left. */
export function getPaperQuad(paperAspect: number): Quad {
  const height = 1 / paperAspect;
  return createRectangleQuad({ x: -0.5, y: -height / 2 }, { width: 1, height });
}

/** Returns the largest size with the given width ÷ height `aspect` that fits in `bounds`. */
export function fitAspect(aspect: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspect);
  return { width, height: width / aspect };
}
