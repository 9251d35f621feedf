import type { FileStore } from '@/services/file-store';

/** Left free, so that the journal can still be saved afterwards. */
const RESERVED_BYTE_COUNT = 20_000_000;

export class InsufficientSpaceError extends Error {
  readonly missingByteCount: number;

  constructor(missingByteCount: number) {
    super(`free space is ${missingByteCount} bytes less than required`);
    this.name = 'InsufficientSpaceError';
    this.missingByteCount = missingByteCount;
  }
}

export function assertFreeSpace(fileStore: FileStore, requiredByteCount: number): void {
  const missingByteCount = requiredByteCount + RESERVED_BYTE_COUNT - fileStore.getFreeByteCount();
  if (missingByteCount > 0) throw new InsufficientSpaceError(missingByteCount);
}

/** Returns 0 for a file that is missing or cannot be opened. */
export function getFileByteCount(fileStore: FileStore, path: string): number {
  if (!fileStore.hasFile(path)) return 0;
  try {
    const reader = fileStore.openReader(path);
    reader.close();
    return reader.byteCount;
  } catch {
    return 0;
  }
}
