import { useEffect, useState } from 'react';
import { extractColors } from '@/lib/snapshot/extract-colors';
import { useServices } from '@/services/services';

const SAMPLE_EDGE_PX = 240;

/** Returns the colours drawn in a snapshot: none while it loads, or when it cannot be read. */
export function useSnapshotColors(snapshotPath: string): string[] {
  const { fileStore, imageProcessor } = useServices();
  const [result, setResult] = useState<{ snapshotPath: string; colors: string[] }>();

  useEffect(() => {
    async function readColors(): Promise<string[]> {
      const bytes = fileStore.readBytes(snapshotPath);
      return extractColors(await imageProcessor.readPixels(bytes, SAMPLE_EDGE_PX, 'nearest'));
    }

    // Decoding blocks the JavaScript thread, so the form renders first.
    const timeoutId = setTimeout(async () => {
      setResult({ snapshotPath, colors: await readColors().catch(() => []) });
    });
    return () => clearTimeout(timeoutId);
  }, [fileStore, imageProcessor, snapshotPath]);

  return result?.snapshotPath === snapshotPath ? result.colors : [];
}
