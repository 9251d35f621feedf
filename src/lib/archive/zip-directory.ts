import { ArchiveError } from './archive-error';
import {
  type ByteSource,
  CENTRAL_HEADER,
  createFieldReader,
  END_RECORD,
  LOCAL_HEADER,
  readRange,
  ZIP64_END_LOCATOR,
  ZIP64_END_RECORD,
  type ZipEntry,
} from './zip-format';

const MAX_COMMENT_BYTE_COUNT = 0xffff;
/** Fits the largest archive, with the directory and `__MACOSX` entries that a ZIP tool adds. */
const MAX_DIRECTORY_BYTE_COUNT = 48_000_000;
const ENCRYPTED_FLAG = 1;
const EXTRA_FIELD_HEADER_SIZE = 4;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_VALUE_SIZE = 8;
/** The Zip64 extra field has a value for each of these that holds the placeholder, in order. */
const ZIP64_FIELD_NAMES = ['byteCount', 'compressedByteCount', 'headerOffset'] as const;

function startsWithLocalHeader(source: ByteSource): boolean {
  if (source.byteCount < LOCAL_HEADER.size) return false;
  const header = createFieldReader(readRange(source, 0, LOCAL_HEADER.size));
  return header.getUint32(0) === LOCAL_HEADER.signature;
}

function readZip64DirectoryRange(source: ByteSource, recordOffset: number) {
  const record = createFieldReader(readRange(source, recordOffset, ZIP64_END_RECORD.size));
  return {
    offset: record.getUint64(ZIP64_END_RECORD.offsets.directoryOffset),
    byteCount: record.getUint64(ZIP64_END_RECORD.offsets.directoryByteCount),
  };
}

/** Searches backwards for the end record, because a comment of any length may follow it. */
function findDirectoryRange(source: ByteSource) {
  const maxTailLength = ZIP64_END_LOCATOR.size + END_RECORD.size + MAX_COMMENT_BYTE_COUNT;
  const tailLength = Math.min(source.byteCount, maxTailLength);
  const tail = createFieldReader(readRange(source, source.byteCount - tailLength, tailLength));

  for (let offset = tailLength - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset) !== END_RECORD.signature) continue;

    const locatorOffset = offset - ZIP64_END_LOCATOR.size;
    if (locatorOffset >= 0 && tail.getUint32(locatorOffset) === ZIP64_END_LOCATOR.signature) {
      const recordOffset = tail.getUint64(locatorOffset + ZIP64_END_LOCATOR.offsets.recordOffset);
      return readZip64DirectoryRange(source, recordOffset);
    }
    return {
      offset: tail.getUint32(offset + END_RECORD.offsets.directoryOffset),
      byteCount: tail.getUint32(offset + END_RECORD.offsets.directoryByteCount),
    };
  }
  const code = startsWithLocalHeader(source) ? 'damaged' : 'notAnExport';
  throw new ArchiveError(code, 'source has no end of central directory record');
}

function findExtraField(extraFields: Uint8Array, id: number): Uint8Array | null {
  const { getUint16 } = createFieldReader(extraFields);
  let offset = 0;
  while (offset + EXTRA_FIELD_HEADER_SIZE <= extraFields.length) {
    const dataOffset = offset + EXTRA_FIELD_HEADER_SIZE;
    const endOffset = dataOffset + getUint16(offset + 2);
    if (getUint16(offset) === id) return extraFields.subarray(dataOffset, endOffset);
    offset = endOffset;
  }
  return null;
}

function applyZip64Values(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const zip64Field = findExtraField(extraFields, ZIP64_EXTRA_FIELD_ID);
  if (!zip64Field) return entry;

  const { getUint64 } = createFieldReader(zip64Field);
  const values = ZIP64_FIELD_NAMES.filter((name) => entry[name] === ZIP64_PLACEHOLDER).map(
    (name, index) => [name, getUint64(index * ZIP64_VALUE_SIZE)],
  );
  return { ...entry, ...Object.fromEntries(values) };
}

/** Parses the header at the start of `bytes`. */
function parseCentralHeader(bytes: Uint8Array) {
  const { signature, size, offsets } = CENTRAL_HEADER;
  const { getUint16, getUint32 } = createFieldReader(bytes);
  if (getUint32(0) !== signature) {
    throw new RangeError(`signature must be ${signature}, received ${getUint32(0)}`);
  }

  const extraOffset = size + getUint16(offsets.nameLength);
  const commentOffset = extraOffset + getUint16(offsets.extraLength);
  const entry = {
    name: new TextDecoder().decode(bytes.subarray(size, extraOffset)),
    method: getUint16(offsets.method),
    isEncrypted: (getUint16(offsets.flags) & ENCRYPTED_FLAG) !== 0,
    checksum: getUint32(offsets.checksum),
    byteCount: getUint32(offsets.byteCount),
    compressedByteCount: getUint32(offsets.compressedByteCount),
    headerOffset: getUint32(offsets.headerOffset),
  };
  return {
    entry: applyZip64Values(entry, bytes.subarray(extraOffset, commentOffset)),
    headerSize: commentOffset + getUint16(offsets.commentLength),
  };
}

/** Ignores the end record's entry count, which overflows in tools that write no Zip64 records. */
function parseDirectory(directory: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < directory.length) {
    const { entry, headerSize } = parseCentralHeader(directory.subarray(offset));
    entries.push(entry);
    offset += headerSize;
  }
  return entries;
}

/**
 * Lists a ZIP file's entries from its central directory, which has their sizes and checksums even
 * when the local headers defer them to data descriptors. Throws `ArchiveError`.
 */
export function readZipDirectory(source: ByteSource): ZipEntry[] {
  try {
    const { offset, byteCount } = findDirectoryRange(source);
    if (byteCount > MAX_DIRECTORY_BYTE_COUNT && byteCount < source.byteCount) {
      throw new ArchiveError('tooLarge', `central directory has ${byteCount} bytes`);
    }
    return parseDirectory(readRange(source, offset, byteCount));
  } catch (error) {
    throw error instanceof RangeError ? new ArchiveError('damaged', error.message) : error;
  }
}
