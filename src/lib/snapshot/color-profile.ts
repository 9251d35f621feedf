const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP0 = 0xffe0;
const APP2 = 0xffe2;
const MARKER_BYTE_COUNT = 2;
/** A segment starts with its marker and its length. */
const SEGMENT_HEADER_BYTE_COUNT = 4;
const PROFILE_SIGNATURE = 'ICC_PROFILE';

type Segment = { marker: number; bytes: Uint8Array };

/** Returns the segments that precede a JPEG's pixel data, and none for another format. */
function listSegments(image: Uint8Array): Segment[] {
  const view = new DataView(image.buffer, image.byteOffset, image.length);
  if (view.getUint16(0) !== START_OF_IMAGE) return [];

  const segments: Segment[] = [];
  let offset = MARKER_BYTE_COUNT;
  while (view.getUint16(offset) !== START_OF_SCAN) {
    const endOffset = offset + MARKER_BYTE_COUNT + view.getUint16(offset + MARKER_BYTE_COUNT);
    segments.push({ marker: view.getUint16(offset), bytes: image.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return segments;
}

function isProfileSegment({ marker, bytes }: Segment): boolean {
  const signature = bytes.subarray(SEGMENT_HEADER_BYTE_COUNT).subarray(0, PROFILE_SIGNATURE.length);
  return marker === APP2 && String.fromCharCode(...signature) === PROFILE_SIGNATURE;
}

/** Returns the JPEG `target` with the ICC profile of `source`, unless it has one of its own. */
export function copyColorProfile(source: Uint8Array, target: Uint8Array): Uint8Array {
  const targetSegments = listSegments(target);
  if (targetSegments.some(isProfileSegment)) return target;

  const profile = listSegments(source)
    .filter(isProfileSegment)
    .flatMap(({ bytes }) => Array.from(bytes));
  // A JFIF header must stay the first segment.
  const [{ marker, bytes }] = targetSegments;
  const profileOffset = MARKER_BYTE_COUNT + (marker === APP0 ? bytes.length : 0);

  const result = new Uint8Array(target.length + profile.length);
  result.set(target.subarray(0, profileOffset));
  result.set(profile, profileOffset);
  result.set(target.subarray(profileOffset), profileOffset + profile.length);
  return result;
}
