import { getThumbnailPath, THUMBNAIL_EDGE_PX } from '@/db/snapshot-files';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

type ThumbnailServices = Pick<Services, 'fileStore' | 'imageProcessor'>;
type ThumbnailRequest = { snapshotPath: string; shouldOverwrite: boolean; signal: AbortSignal };

/** Decoding blocks the JavaScript thread, so touches and rendering get this long before each job. */
const JOB_DELAY_MS = 32;

const lastJobs = new WeakMap<FileStore, Promise<unknown>>();

async function writeThumbnail(
  { fileStore, imageProcessor }: ThumbnailServices,
  { snapshotPath, shouldOverwrite }: ThumbnailRequest,
): Promise<void> {
  const thumbnailPath = getThumbnailPath(snapshotPath);
  if (!shouldOverwrite && fileStore.hasFile(thumbnailPath)) return;

  const snapshot = fileStore.readBytes(snapshotPath);
  const thumbnail = await imageProcessor.resizeImage(snapshot, THUMBNAIL_EDGE_PX);
  // The snapshot may have been deleted in the meantime.
  if (fileStore.hasFile(snapshotPath)) fileStore.writeFile(thumbnailPath, thumbnail);
}

/** Regenerates a thumbnail after every earlier request, unless its signal aborts first. */
export function enqueueThumbnail(
  services: ThumbnailServices,
  request: ThumbnailRequest,
): Promise<void> {
  async function runJob(): Promise<void> {
    if (request.signal.aborted) return;
    await new Promise((resolve) => setTimeout(resolve, JOB_DELAY_MS));
    if (!request.signal.aborted) await writeThumbnail(services, request);
  }

  const previousJob = lastJobs.get(services.fileStore) ?? Promise.resolve();
  const job = previousJob.then(runJob, runJob);
  lastJobs.set(services.fileStore, job);
  return job;
}
