import { strToU8 } from 'fflate';
import { getCropRegion } from '@/lib/snapshot/crop-geometry';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const FRAME_SIZE = { width: 24, height: 32 };

/** Decodes nothing: every photo is a blank 12-megapixel image. Each method is a mock. */
export function createTestImageProcessor() {
  return {
    cropPhoto: jest.fn(async (_uri, photoCorners) => {
      const { size, corners } = getCropRegion(photoCorners, PHOTO_SIZE);
      return { uri: 'file:///cache/cropped.jpg', bytes: strToU8('cropped'), size, corners };
    }),
    straightenImage: jest.fn(async () => strToU8('snapshot')),
    resizeImage: jest.fn(async () => strToU8('thumbnail')),
    readPixels: jest.fn(async () => ({
      ...FRAME_SIZE,
      data: new Uint8Array(FRAME_SIZE.width * FRAME_SIZE.height * 4).fill(255),
    })),
    deleteCachedPhotos: jest.fn(),
  };
}
