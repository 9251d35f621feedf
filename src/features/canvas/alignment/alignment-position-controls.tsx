import type { Point } from '@/models/geometry';
import { useCanvas } from '../canvas-context';
import { TransformButtons } from '../controls/transform-buttons';
import { applyTransformStep, type StepSizes, type TransformStep } from '../stage/guide-transform';
import { getPaperDirection } from '../stage/sheet-projection';

/** Each step moves the edge of an A4 sheet by about a millimetre. */
const FINE_STEP_SIZES: StepSizes = { distance: 0.005, scaleFactor: 1.01, radians: Math.PI / 360 };

export function AlignmentPositionControls() {
  const { initialDraft, alignmentStore, stageStore } = useCanvas();
  const { updateOverlayTransform, saveAlignment, resetAlignment } = alignmentStore.getState();

  function mapDirection(screenDirection: Point): Point {
    return getPaperDirection(stageStore.getState(), initialDraft.page.paperAspect, screenDirection);
  }

  function applyStep(step: TransformStep): void {
    const { overlayTransform } = alignmentStore.getState();
    updateOverlayTransform(
      applyTransformStep(overlayTransform, step, mapDirection, FINE_STEP_SIZES),
    );
    saveAlignment();
  }

  return <TransformButtons onStep={applyStep} onReset={resetAlignment} />;
}
