import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createMemoryFileReader } from '../../../dev/services/memory-file-store';
import { formatTestId } from '../../../test/services/storage-services';
import { openArchive } from './open-archive';

const MANIFEST = '{"formatVersion":1,"exportedAt":"2027-01-07T21:40:00.000Z"}';

// Each holds only the manifest. They are from Info-ZIP with -fz and -P, and Python's zipfile.
const ZIP64_ARCHIVE =
  'UEsDBC0AAAAAAOy1J14LOed7//////////8OABQAb25pb25za2luLmpzb24BABAAPAAAAAAAAAA8AAAAAAAAAHsiZm9ybWF0VmVyc2lvbiI6MSwiZXhwb3J0ZWRBdCI6IjIwMjctMDEtMDdUMjE6NDA6MDAuMDAwWiJ9ClBLAQIeAy0AAAAAAOy1J14LOed7PAAAAP////8OAAwAAAAAAAEAAACkgQAAAABvbmlvbnNraW4uanNvbgEACAA8AAAAAAAAAFBLBgYsAAAAAAAAAB4DLQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABIAAAAAAAAAHwAAAAAAAAAUEsGBwAAAADEAAAAAAAAAAEAAABQSwUGAAAAAAEAAQBIAAAA/////wAA';
const ENCRYPTED_ARCHIVE =
  'UEsDBAoACQAAAOy1J14LOed7SAAAADwAAAAOAAAAb25pb25za2luLmpzb27yO5S1gCbudj324p1rXCnGF9c5+1KKC1QDPGlS0PG+so6liCcZegLkuu442gB2ywn3yTd83ng7Sjn4i4+99J5P8ENYuEklsA1QSwcICznne0gAAAA8AAAAUEsBAh4DCgAJAAAA7LUnXgs553tIAAAAPAAAAA4AAAAAAAAAAQAAAKSBAAAAAG9uaW9uc2tpbi5qc29uUEsFBgAAAAABAAEAPAAAAIQAAAAAAA==';
const BZIP2_ARCHIVE =
  'UEsDBC4AAAAMAOu1J14LOed7YAAAADwAAAAOAAAAb25pb25za2luLmpzb25CWmg5MUFZJlNZw0NvDAAAHV+AABAQB3SQIAAFECcj3EogAEFT0yJ6mTT1ABsUKAAAAAPVfJvvmgWgdo20BBkBJsJFEgA+aJL3sejgzKqs5UCbPEnr+LuSKcKEhhobeGBQSwECLgMuAAAADADrtSdeCznne2AAAAA8AAAADgAAAAAAAAAAAAAApIEAAAAAb25pb25za2luLmpzb25QSwUGAAAAAAEAAQA8AAAAjAAAAAAA';

function decodeBase64(text) {
  return new Uint8Array(Buffer.from(text, 'base64'));
}

function zipTexts(texts) {
  const files = Object.entries(texts).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(files));
}

function zipWithManifest(texts = {}) {
  return zipTexts({ 'onionskin.json': MANIFEST, ...texts });
}

/** Overwrites the uncompressed size in the last entry's central header. */
function declareByteCount(bytes, byteCount) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(buffer);
}

function openBytes(bytes) {
  return openArchive(createMemoryFileReader(bytes));
}

function getRefusalCode(bytes) {
  try {
    openBytes(bytes);
    return null;
  } catch (error) {
    if (error.name !== 'ArchiveError') throw error;
    return error.code;
  }
}

it('reads Zip64 records', () => {
  expect(openBytes(decodeBase64(ZIP64_ARCHIVE)).exportedAt).toBe('2027-01-07T21:40:00.000Z');
});

it('ignores the files that the format does not define', () => {
  const pagePath = `pages/${formatTestId(1)}.json`;
  const bytes = zipWithManifest({ '/': '', 'Thumbs.db': '', 'pages/a.txt': '', [pagePath]: '' });

  expect(Array.from(openBytes(bytes).entries.keys())).toEqual(['onionskin.json', pagePath]);
});

it.each([
  ['an empty file', 'notAnExport', new Uint8Array()],
  ['a text file', 'notAnExport', strToU8(MANIFEST)],
  ["another app's archive", 'notAnExport', zipTexts({ 'Journal.json': '{}' })],
  ['two exports', 'multipleExports', zipWithManifest({ 'old/onionskin.json': MANIFEST })],
  ['a truncated file', 'damaged', zipWithManifest().slice(0, -1)],
  ['an invalid manifest', 'damaged', zipTexts({ 'onionskin.json': '{}' })],
  ['a newer format', 'newerFormat', zipTexts({ 'onionskin.json': '{"formatVersion":2}' })],
  ['a parent path', 'unsafePath', zipWithManifest({ 'pages/../../a.json': '' })],
  ['a parent path with backslashes', 'unsafePath', zipWithManifest({ '..\\a.json': '' })],
  ['an absolute path', 'unsafePath', zipWithManifest({ '/a.json': '' })],
  ['a drive letter', 'unsafePath', zipWithManifest({ 'C:\\a.json': '' })],
  ['a password', 'unsupportedEncoding', decodeBase64(ENCRYPTED_ARCHIVE)],
  ['bzip2', 'unsupportedEncoding', decodeBase64(BZIP2_ARCHIVE)],
  ['an oversized file', 'tooLarge', declareByteCount(zipWithManifest(), 32_000_001)],
])('refuses %s as %s', (_, expectedCode, bytes) => {
  expect(getRefusalCode(bytes)).toBe(expectedCode);
});

it('treats a file that inflates past its declared size as damaged', () => {
  const bytes = declareByteCount(zipWithManifest({ 'index.json': ' '.repeat(1_000_000) }), 10);

  expect(openBytes(bytes).readFile('index.json')).toBeNull();
});

it('never returns wrong content after a change to any one byte', () => {
  const content = '["a", "list", "of", "words"]';
  const bytes = zipWithManifest({ 'prompts.json': content });

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      const corruptBytes = bytes.slice();
      corruptBytes[offset] ^= mask;
      fc.pre(getRefusalCode(corruptBytes) === null);

      const result = openBytes(corruptBytes).readFile('prompts.json');
      expect([null, content]).toContain(result && new TextDecoder().decode(result));
    }),
    { numRuns: 500 },
  );
});
