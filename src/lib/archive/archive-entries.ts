import {
  FEELINGS_PATH,
  INDEX_PATH,
  MANIFEST_PATH,
  PAGE_PATH_PATTERN,
  PROMPTS_PATH,
  SETTINGS_PATH,
} from '@/models/archive';
import { layerSchema } from '@/models/layer';
import { ArchiveError } from './archive-error';
import type { ZipEntry } from './zip-format';

const FIXED_PATHS = [MANIFEST_PATH, INDEX_PATH, FEELINGS_PATH, PROMPTS_PATH, SETTINGS_PATH];
const ABSOLUTE_PATH_PATTERN = /^([a-z]:)?\//i;

/** Omits directory entries. Some Windows tools separate a path's segments with backslashes. */
function indexFilesByPath(entries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const path = entry.name.replaceAll('\\', '/');
    if (path.endsWith('/')) continue;
    if (ABSOLUTE_PATH_PATTERN.test(path) || path.split('/').includes('..')) {
      throw new ArchiveError('unsafePath', `path ${path} leaves the archive`);
    }
    entriesByPath.set(path, entry);
  }
  return entriesByPath;
}

/** Returns the manifest's directory with a trailing slash, or '' for the top level. */
function findRootPrefix(paths: readonly string[]): string {
  const manifestPaths = paths.filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPaths.length !== 1) {
    throw new ArchiveError(
      manifestPaths.length === 0 ? 'notAnExport' : 'multipleExports',
      `archive must have one ${MANIFEST_PATH}, found ${manifestPaths.length}`,
    );
  }
  return manifestPaths[0].slice(0, -MANIFEST_PATH.length);
}

function isFormatPath(path: string): boolean {
  return (
    FIXED_PATHS.includes(path) ||
    PAGE_PATH_PATTERN.test(path) ||
    layerSchema.shape.snapshotPath.safeParse(path).success
  );
}

/** Returns the entries that the export format defines, by their path from the manifest. */
export function selectArchiveEntries(zipEntries: readonly ZipEntry[]): Map<string, ZipEntry> {
  const files = indexFilesByPath(zipEntries);
  const rootPrefix = findRootPrefix(Array.from(files.keys()));
  const entries = new Map<string, ZipEntry>();
  for (const [fullPath, entry] of files) {
    const path = fullPath.slice(rootPrefix.length);
    if (fullPath.startsWith(rootPrefix) && isFormatPath(path)) entries.set(path, entry);
  }
  return entries;
}
