import { type SnapshotImages, THUMBNAIL_EDGE_PX } from '@/db/snapshot-files';
import { clampNumber } from '@/lib/geometry/number';
import { isConvexClockwise } from '@/lib/geometry/polygon';
import { mapQuad } from '@/lib/geometry/quad';
import {
  getSnapshotSize,
  measureSheetAspect,
  WHOLE_IMAGE_CORNERS,
} from '@/lib/snapshot/crop-geometry';
import { detectPaper } from '@/lib/tracking/detect-paper';
import type { Quad, Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import type { ImageProcessor } from '@/services/images/image-processor';

/** The size at which `detectPaper` works without downsampling in JavaScript. */
const DETECTION_EDGE_PX = 320;

export type Photo = {
  originalUri: string;
  previewUri: string;
  previewSize: Size;
  /** Fractions of the photo, or `null` when no sheet was detected. */
  sheetCorners: Quad | null;
};

function detectSheetCorners(frame: RgbaFrame): Quad | null {
  const pixelCorners = detectPaper(frame);
  if (!pixelCorners) return null;

  const corners = mapQuad(pixelCorners, ({ x, y }) => ({
    x: clampNumber(x / frame.width, 0, 1),
    y: clampNumber(y / frame.height, 0, 1),
  }));
  return isConvexClockwise(corners) ? corners : null;
}

export async function loadPhoto(imageProcessor: ImageProcessor, uri: string): Promise<Photo> {
  const preview = await imageProcessor.cropPhoto(uri, WHOLE_IMAGE_CORNERS);
  const frame = await imageProcessor.readPixels(preview.bytes, DETECTION_EDGE_PX, 'average');
  return {
    originalUri: uri,
    previewUri: preview.uri,
    previewSize: preview.size,
    sheetCorners: detectSheetCorners(frame),
  };
}

/** Crops the original, not the preview, so that a small sheet in a large photo stays sharp. */
export async function createSnapshotImages(
  imageProcessor: ImageProcessor,
  photo: Photo,
  corners: Quad,
  paperAspect: number,
): Promise<SnapshotImages> {
  const sheetAspect = measureSheetAspect(corners, photo.previewSize, paperAspect);
  const region = await imageProcessor.cropPhoto(photo.originalUri, corners);
  const size = getSnapshotSize(region.corners, region.size, sheetAspect);
  const snapshot = await imageProcessor.straightenImage(region.bytes, region.corners, size);
  return { snapshot, thumbnail: await imageProcessor.resizeImage(snapshot, THUMBNAIL_EDGE_PX) };
}
