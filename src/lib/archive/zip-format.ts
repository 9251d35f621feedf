// Record layouts from PKWARE's APPNOTE.TXT, section 4.3. `size` excludes variable-length fields.

export const LOCAL_HEADER = {
  signature: 0x04034b50,
  size: 30,
  offsets: { checksum: 14, nameLength: 26, extraLength: 28 },
};

export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  size: 46,
  offsets: {
    flags: 8,
    method: 10,
    checksum: 16,
    compressedByteCount: 20,
    byteCount: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    headerOffset: 42,
  },
};

export const END_RECORD = {
  signature: 0x06054b50,
  size: 22,
  offsets: { directoryByteCount: 12, directoryOffset: 16 },
};

export const ZIP64_END_LOCATOR = { signature: 0x07064b50, size: 20, offsets: { recordOffset: 8 } };

export const ZIP64_END_RECORD = {
  size: 56,
  offsets: { directoryByteCount: 40, directoryOffset: 48 },
};

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

/** Random access to a file. `readBytes` returns fewer than `length` bytes only at its end. */
export type ByteSource = {
  byteCount: number;
  readBytes(offset: number, length: number): Uint8Array;
};

export type ZipEntry = {
  /** As stored, so it may contain backslashes or ".." segments. */
  name: string;
  method: number;
  isEncrypted: boolean;
  /** CRC-32 of the uncompressed content. */
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
};

/** Reads little-endian unsigned integers. Each function throws `RangeError` outside `bytes`. */
export function createFieldReader(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const getUint16 = (offset: number) => view.getUint16(offset, true);
  const getUint32 = (offset: number) => view.getUint32(offset, true);
  const getUint64 = (offset: number) => getUint32(offset) + getUint32(offset + 4) * 2 ** 32;
  return { getUint16, getUint32, getUint64 };
}

export function readRange(source: ByteSource, offset: number, length: number): Uint8Array {
  if (offset + length > source.byteCount) {
    throw new RangeError(`offset ${offset} and length ${length} exceed ${source.byteCount} bytes`);
  }
  return source.readBytes(offset, length);
}
