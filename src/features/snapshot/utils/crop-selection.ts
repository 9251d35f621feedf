import { mapQuad } from '@/lib/geometry/quad';
import { measureSheetAspect, WHOLE_IMAGE_CORNERS } from '@/lib/snapshot/crop-geometry';
import type { Quad, Size } from '@/models/geometry';

export type CropSelection = {
  /** Clockwise quarter turns of the photo on screen, from 0 to 3. */
  turnCount: number;
  /** Fractions of the turned photo, clockwise from the top left. */
  corners: Quad;
};

/** A sheet whose sides have a lower ratio counts as square. */
const MIN_OBLONG_RATIO = 1.1;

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

function hasOppositeOrientation(sheetAspect: number, paperAspect: number): boolean {
  return (
    Math.max(sheetAspect, paperAspect) > MIN_OBLONG_RATIO &&
    Math.min(sheetAspect, paperAspect) < 1 / MIN_OBLONG_RATIO
  );
}

/**
 * Selects the detected sheet, in the orientation of its page. A phone that points straight down
 * cannot sense its own orientation, so photos of a sheet are often sideways.
 */
export function createInitialSelection(
  sheetCorners: Quad | null,
  photoSize: Size,
  paperAspect: number,
): CropSelection {
  if (!sheetCorners) return { turnCount: 0, corners: WHOLE_IMAGE_CORNERS };

  const selection = { turnCount: 0, corners: sheetCorners };
  const sheetAspect = measureSheetAspect(sheetCorners, photoSize, paperAspect);
  return hasOppositeOrientation(sheetAspect, paperAspect) ? rotateSelection(selection) : selection;
}

export function rotateSize(size: Size, turnCount: number): Size {
  return turnCount % 2 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the selected corners in the unturned photo, from the snapshot's top left. */
export function getPhotoCorners({ turnCount, corners }: CropSelection): Quad {
  return rotatePoints(corners, (4 - turnCount) % 4);
}
