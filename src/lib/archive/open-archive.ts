import type { ZodType } from 'zod';
import { MANIFEST_PATH, manifestSchema, manifestVersionSchema } from '@/models/archive';
import { FORMAT_VERSION } from '@/models/records';
import { selectArchiveEntries } from './archive-entries';
import { ArchiveError } from './archive-error';
import { assertWithinLimits } from './archive-limits';
import { readZipContent } from './zip-content';
import { readZipDirectory } from './zip-directory';
import { type ByteSource, DEFLATE_METHOD, STORE_METHOD, type ZipEntry } from './zip-format';

export type Archive = ReturnType<typeof openArchive>;

function assertSupportedEncoding({ name, method, isEncrypted }: ZipEntry): void {
  if (isEncrypted) throw new ArchiveError('unsupportedEncoding', `${name} is encrypted`);
  if (method !== STORE_METHOD && method !== DEFLATE_METHOD) {
    throw new ArchiveError('unsupportedEncoding', `${name} has compression method ${method}`);
  }
}

/** Reads only the central directory and the manifest. Throws `ArchiveError`. */
export function openArchive(source: ByteSource) {
  const entries: ReadonlyMap<string, ZipEntry> = selectArchiveEntries(readZipDirectory(source));
  entries.forEach(assertSupportedEncoding);
  assertWithinLimits(Array.from(entries.values()));

  /** Returns `null` for a file that is missing or damaged. */
  function readFile(path: string): Uint8Array | null {
    const entry = entries.get(path);
    try {
      return entry ? readZipContent(source, entry) : null;
    } catch {
      return null;
    }
  }

  /** Also returns `null` for a file that is not UTF-8 JSON matching `schema`. Accepts a BOM. */
  function readJson<Value>(path: string, schema: ZodType<Value>): Value | null {
    const content = readFile(path);
    if (!content) return null;
    try {
      return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content)));
    } catch {
      return null;
    }
  }

  const version = readJson(MANIFEST_PATH, manifestVersionSchema)?.formatVersion;
  if (version !== undefined && version > FORMAT_VERSION) {
    const message = `formatVersion must be at most ${FORMAT_VERSION}, received ${version}`;
    throw new ArchiveError('newerFormat', message);
  }
  const manifest = readJson(MANIFEST_PATH, manifestSchema);
  if (!manifest) throw new ArchiveError('damaged', `${MANIFEST_PATH} is invalid`);

  return { exportedAt: manifest.exportedAt, entries, readFile, readJson };
}
