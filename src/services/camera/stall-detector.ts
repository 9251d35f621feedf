import type { RgbaFrame } from '@/models/tracking';

/** About 4 s of reads. Frames are counted, so time spent in the background has no effect. */
const MAX_IDENTICAL_FRAME_COUNT = 60;
/** 61 pixels, a prime, so that the samples do not line up in columns. */
const SAMPLE_STRIDE_BYTES = 61 * 4;
const BLACK_FRAME_CHECKSUM = 0;

function computeChecksum({ data }: RgbaFrame): number {
  let checksum = 0;
  for (let offset = 0; offset < data.length; offset += SAMPLE_STRIDE_BYTES) {
    checksum = (checksum * 31 + data[offset] + data[offset + 1] + data[offset + 2]) | 0;
  }
  return checksum;
}

/**
 * Detects a texture that the camera does not update, for which expo-gl raises no error. Such a
 * texture is black or holds its last image, whereas sensor noise makes live frames differ.
 */
export function createStallDetector() {
  let previousChecksum = BLACK_FRAME_CHECKSUM;
  let identicalFrameCount = 0;
  let hasReceivedImage = false;

  return {
    assertNotStalled(frame: RgbaFrame) {
      const checksum = computeChecksum(frame);
      const isBlack = checksum === BLACK_FRAME_CHECKSUM;
      hasReceivedImage ||= !isBlack;
      const isLensCovered = isBlack && hasReceivedImage;
      const isRepeated = checksum === previousChecksum && !isLensCovered;
      identicalFrameCount = isRepeated ? identicalFrameCount + 1 : 0;
      previousChecksum = checksum;

      if (identicalFrameCount >= MAX_IDENTICAL_FRAME_COUNT) {
        const state = isBlack ? 'black' : 'unchanged';
        throw new Error(`The camera texture was ${state} for ${identicalFrameCount} frames`);
      }
    },
  };
}
