import type { Quad, Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';

/** An upright image of at most `MAX_SNAPSHOT_EDGE_PX`, without EXIF data. */
type CroppedPhoto = {
  /** A temporary file that holds `bytes`. */
  uri: string;
  bytes: Uint8Array;
  size: Size;
  /** The requested corners, as fractions of `size`. */
  corners: Quad;
};

export type PhotoCropper = {
  /** Crops a photo to the rectangle around `corners`, which are fractions of the upright photo. */
  cropPhoto(uri: string, corners: Quad): Promise<CroppedPhoto>;
  /** Deletes the temporary file of every `CroppedPhoto`. */
  deleteCachedPhotos(): void;
};

/** 'average' gives smooth edges. 'nearest' leaves a thin line's colour unmixed with the paper's. */
export type Sampling = 'average' | 'nearest';

/** Takes encoded images, and draws their transparent areas white. */
export type ImageRenderer = {
  /** Returns a JPEG of `size`, filled with the part of the image between the fractional `corners`. */
  straightenImage(bytes: Uint8Array, corners: Quad, size: Size): Promise<Uint8Array>;
  /** Returns a JPEG whose long edge is at most `maxEdgePx`. */
  resizeImage(bytes: Uint8Array, maxEdgePx: number): Promise<Uint8Array>;
  readPixels(bytes: Uint8Array, maxEdgePx: number, sampling: Sampling): Promise<RgbaFrame>;
};

/** A method rejects when its image cannot be decoded. */
export type ImageProcessor = PhotoCropper & ImageRenderer;
