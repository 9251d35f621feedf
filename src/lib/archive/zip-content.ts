import { buf as computeSignedCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import {
  type ByteSource,
  createFieldReader,
  LOCAL_HEADER,
  readRange,
  STORE_METHOD,
  type ZipEntry,
} from './zip-format';

/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_SIZE = 16_384;
/** Deflate adds a few bytes per block to data that it cannot compress. */
const MAX_DEFLATE_OVERHEAD_BYTE_COUNT = 2_000_000;

/** Stops with a `RangeError` as soon as the output exceeds the declared `byteCount`. */
function inflateContent(source: ByteSource, contentOffset: number, entry: ZipEntry): Uint8Array {
  const { byteCount, compressedByteCount } = entry;
  const inputLength = Math.min(compressedByteCount, byteCount + MAX_DEFLATE_OVERHEAD_BYTE_COUNT);
  const input = readRange(source, contentOffset, inputLength);
  const content = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    content.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });

  for (let offset = 0; offset < input.length; offset += INFLATE_CHUNK_SIZE) {
    const endOffset = offset + INFLATE_CHUNK_SIZE;
    inflater.push(input.subarray(offset, endOffset), endOffset >= input.length);
  }
  return content;
}

/** Returns the content of a stored or deflated entry. Throws unless it matches its checksum. */
export function readZipContent(source: ByteSource, entry: ZipEntry): Uint8Array {
  const { size, offsets } = LOCAL_HEADER;
  const { getUint16 } = createFieldReader(readRange(source, entry.headerOffset, size));
  const contentOffset =
    entry.headerOffset + size + getUint16(offsets.nameLength) + getUint16(offsets.extraLength);
  const content =
    entry.method === STORE_METHOD
      ? readRange(source, contentOffset, entry.byteCount)
      : inflateContent(source, contentOffset, entry);

  const checksum = computeSignedCrc32(content) >>> 0;
  if (checksum !== entry.checksum) {
    throw new Error(`checksum of ${entry.name} must be ${entry.checksum}, received ${checksum}`);
  }
  return content;
}
