import { IDENTITY_TRANSFORM, type Point } from '@/models/geometry';
import { useCanvas } from '../canvas-context';
import { applyTransformStep, type TransformStep } from '../stage/guide-transform';
import { getPaperDirection } from '../stage/sheet-projection';

/** Returns the functions that position the guide without a gesture. */
export function useGuidePosition() {
  const { initialDraft, sessionStore, stageStore } = useCanvas();
  const { setTransform, saveDraft } = sessionStore.getState();

  function mapDirection(screenDirection: Point): Point {
    return getPaperDirection(stageStore.getState(), initialDraft.page.paperAspect, screenDirection);
  }

  function applyStep(step: TransformStep): void {
    const { transform } = sessionStore.getState().guideState;
    setTransform(applyTransformStep(transform, step, mapDirection));
    saveDraft();
  }

  function resetPosition(): void {
    setTransform(IDENTITY_TRANSFORM);
    saveDraft();
  }

  return { applyStep, resetPosition };
}
