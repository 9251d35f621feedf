import { memo, useEffect, useState } from 'react';
import { PageThumbnail } from '@/components/page-preview/page-thumbnail';
import type { LayerEntry } from '@/db/keys';
import type { Size } from '@/models/geometry';
import { useJournalStore } from '@/store/stores';
import { enqueueFrameTask } from './frame-queue';

type TileDrawingProps = { entry: LayerEntry; size: Size };

/** Shows the layer by itself, whatever its settings in the page's stack, cropped to cover `size`. */
const LayerDrawing = memo(function LayerDrawing({ entry, size }: TileDrawingProps) {
  const layer = useJournalStore((state) => state.readLayer(entry.id));
  const paperAspect = useJournalStore((state) => state.readPage(entry.pageId)?.paperAspect);
  if (!layer || !paperAspect) return null;

  const width = Math.max(size.width, size.height * paperAspect);
  return (
    <PageThumbnail
      layers={[{ ...layer, isVisible: true, stackOpacity: 1 }]}
      paperAspect={paperAspect}
      size={{ width, height: width / paperAspect }}
    />
  );
});

/**
 * Draws a few tiles in each frame, so that a row scrolls into view without waiting for all seven.
 * A deferred React render would restart on each scroll event, and draw nothing until scrolling ends.
 */
export function TileDrawing({ entry, size }: TileDrawingProps) {
  const [drawnLayerId, setDrawnLayerId] = useState<string | null>(null);
  useEffect(() => enqueueFrameTask(() => setDrawnLayerId(entry.id)), [entry.id]);

  return drawnLayerId === entry.id ? <LayerDrawing entry={entry} size={size} /> : null;
}
