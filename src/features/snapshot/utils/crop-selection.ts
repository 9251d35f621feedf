import { mapQuad } from '@/lib/geometry/quad';
import type { Quad, Size } from '@/models/geometry';

export type CropSelection = {
  /** Clockwise quarter turns of the photo on screen, from 0 to 3. */
  turnCount: number;
  /** Fractions of the turned photo, clockwise from the top left. */
  corners: Quad;
};

/** Turns each point clockwise with the unit square. */
function rotatePoints(corners: Quad, turnCount: number): Quad {
  let points = corners;
  for (let turn = 0; turn < turnCount; turn++) {
    points = mapQuad(points, ({ x, y }) => ({ x: 1 - y, y: x }));
  }
  return points;
}

/** Turns `corners` clockwise with their photo, and starts them at the new top left. */
export function rotateCorners(corners: Quad, turnCount: number): Quad {
  const points = rotatePoints(corners, turnCount);
  return mapQuad(points, (_, index) => points[(index + 4 - turnCount) % 4]);
}

export function rotateSelection({ turnCount, corners }: CropSelection): CropSelection {
  return { turnCount: (turnCount + 1) % 4, corners: rotateCorners(corners, 1) };
}

export function rotateSize(size: Size, turnCount: number): Size {
  return turnCount % 2 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the selected corners in the unturned photo, from the snapshot's top left. */
export function getPhotoCorners({ turnCount, corners }: CropSelection): Quad {
  return rotatePoints(corners, (4 - turnCount) % 4);
}
