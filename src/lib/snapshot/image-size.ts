import type { Size } from '@/models/geometry';

/** Admits a 108-megapixel photo, which takes 432 MB decoded and as much again to turn upright. */
export const MAX_PHOTO_MEGAPIXELS = 110;

export function isPhotoTooLarge({ width, height }: Size): boolean {
  return width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000;
}

/** Scales `size` down, never up, to a long edge of `maxEdgePx`. Returns whole pixels, at least 1. */
export function limitImageSize({ width, height }: Size, maxEdgePx: number): Size {
  const scale = Math.min(1, maxEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
