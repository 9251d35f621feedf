import { assertWithinLimits, sumByteCounts } from '@/lib/archive/archive-limits';
import { createZipEncoder } from '@/lib/archive/zip-encoder';
import { getLocalDate } from '@/lib/local-date';
import type { FileWriter } from '@/services/file-store';
import type { BackupContext } from '../utils/backup-context';
import type { Omission } from '../utils/omission';
import { type ProgressReporter, scaleProgress } from '../utils/progress';
import { assertFreeSpace } from '../utils/storage-space';
import { type ArchiveFile, listArchiveFiles } from './archive-files';
import { createExportFileName, getUnsharedPath } from './export-files';
import { planExport } from './plan-export';

const PLANNING_PROGRESS_FRACTION = 0.1;

export type ExportResult = {
  fileName: string;
  exportedAt: string;
  pageCount: number;
  omissions: readonly Omission[];
};

async function writeArchive(
  files: readonly ArchiveFile[],
  date: Date,
  writer: FileWriter,
  reportProgress: ProgressReporter,
): Promise<void> {
  const paths = files.map(({ path }) => path);
  const encoder = createZipEncoder(paths, date);
  const checksums = new Map<string, number>();
  const writtenFiles: { byteCount: number }[] = [];

  for (const [index, file] of files.entries()) {
    await reportProgress(index / files.length);
    const content = file.readContent(checksums);
    const { chunks, checksum } = await encoder.encodeFile(file.path, content);
    for (const chunk of chunks) writer.appendBytes(chunk);
    checksums.set(file.path, checksum);
    writtenFiles.push({ byteCount: content.length });
  }
  // The earlier check had only estimates for the JSON files.
  assertWithinLimits(writtenFiles);
}

/** Writes the whole journal to a new archive. A failure or a cancellation leaves no file. */
export async function exportJournal(
  context: BackupContext,
  reportProgress: ProgressReporter,
): Promise<ExportResult> {
  const { fileStore, clock } = context;
  const exportedAt = clock.getTimestamp();
  const reportPlanning = scaleProgress(reportProgress, 0, PLANNING_PROGRESS_FRACTION);
  const reportWriting = scaleProgress(reportProgress, PLANNING_PROGRESS_FRACTION, 1);

  const plan = await planExport(context, reportPlanning);
  const files = listArchiveFiles(context, plan, exportedAt);
  assertWithinLimits(files);
  assertFreeSpace(fileStore, sumByteCounts(files));

  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const localDate = getLocalDate({ createdAt: exportedAt, utcOffsetMinutes });
  const fileName = createExportFileName(localDate);
  const writer = fileStore.openWriter(getUnsharedPath(fileName));
  try {
    await writeArchive(files, localDate, writer, reportWriting);
    writer.commit();
  } catch (error) {
    writer.abort();
    throw error;
  }
  return { fileName, exportedAt, pageCount: plan.pages.length, omissions: plan.omissions };
}
