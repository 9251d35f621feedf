import { CornerHandles } from '@/components/corner-handles';
import type { Quad } from '@/models/geometry';
import { useCanvas, useStageStore } from '../canvas-context';
import { mapViewportToFrame } from './frame-zoom';

export function ManualCornerHandles() {
  const { liveStore } = useCanvas();
  const { viewportSize, sheetCorners } = useStageStore((state) => state);

  function handleChange(viewportCorners: Quad): void {
    const { zoom, setManualCorners } = liveStore.getState();
    setManualCorners(mapViewportToFrame(viewportCorners, zoom));
  }

  return (
    <CornerHandles
      size={viewportSize}
      corners={sheetCorners}
      onChange={handleChange}
      onChangeEnd={liveStore.getState().saveManualCorners}
    />
  );
}
