import { useTranslation } from 'react-i18next';
import { DragHandle } from '@/components/drag-handle';
import { clampNumber } from '@/lib/geometry/number';
import { applyTransform } from '@/lib/geometry/transform';
import type { Point, Size } from '@/models/geometry';
import { useAlignmentStore, useCanvas, useStageStore } from '../canvas-context';
import { createSheetProjection, unprojectViewportPoint } from '../stage/sheet-projection';

const REFERENCE_INDEXES = [0, 1] as const;

function clampPoint({ x, y }: Point, { width, height }: Size): Point {
  return { x: clampNumber(x, 0, width), y: clampNumber(y, 0, height) };
}

/** A handle on each reference point. It moves the previous layer too, unless `isSettingPoints`. */
export function AlignmentHandles({ isSettingPoints }: { isSettingPoints: boolean }) {
  const { t } = useTranslation();
  const { paperAspect } = useCanvas().initialDraft.page;
  const stage = useStageStore((state) => state);
  const alignment = useAlignmentStore((state) => state);
  const projectPoint = createSheetProjection(stage, paperAspect);
  const movePoint = isSettingPoints ? alignment.setReferencePoint : alignment.alignReferencePoint;

  function getPaperPoint(position: Point): Point {
    return unprojectViewportPoint(stage, paperAspect, clampPoint(position, stage.viewportSize));
  }

  return REFERENCE_INDEXES.map((index) => {
    const pagePoint = alignment.referencePoints[index];
    const position = projectPoint(applyTransform(alignment.overlayTransform, pagePoint));

    return (
      <DragHandle
        key={index}
        accessibilityLabel={t('alignment.referencePoint', { number: index + 1 })}
        // A point that is out of view must be reachable, to be set again.
        position={isSettingPoints ? clampPoint(position, stage.viewportSize) : position}
        onMove={(nextPosition) => movePoint(index, getPaperPoint(nextPosition))}
        onMoveEnd={alignment.saveAlignment}
      />
    );
  });
}
