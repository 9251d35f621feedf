import { ArchiveError } from './archive-error';

// jszip writes no Zip64 records, so an archive must stay under 65,535 entries and 4 GiB.
export const MAX_FILE_COUNT = 65_000;
export const MAX_TOTAL_BYTE_COUNT = 4_200_000_000;
/** One file at a time is held in memory. */
export const MAX_FILE_BYTE_COUNT = 32_000_000;

export function sumByteCounts(files: readonly { byteCount: number }[]): number {
  return files.reduce((total, { byteCount }) => total + byteCount, 0);
}

function assertAtMost(name: string, value: number, maximum: number): void {
  if (value > maximum) {
    throw new ArchiveError('tooLarge', `${name} must be at most ${maximum}, received ${value}`);
  }
}

/** Export and restore apply the same limits, so every archive that is written can be read. */
export function assertWithinLimits(files: readonly { byteCount: number }[]): void {
  assertAtMost('file count', files.length, MAX_FILE_COUNT);
  assertAtMost('total byteCount', sumByteCounts(files), MAX_TOTAL_BYTE_COUNT);
  for (const { byteCount } of files) assertAtMost('byteCount', byteCount, MAX_FILE_BYTE_COUNT);
}
