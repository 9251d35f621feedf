import { useMemo } from 'react';
import type { TransformTarget } from '@/lib/geometry/touch-transform';
import { useCanvas, useSessionStore } from '../canvas-context';
import { GUIDE_SCALE_RANGE } from './guide-transform';
import { getPaperPoint } from './sheet-projection';

/** Returns the guide as the target of the stage's gesture, or `null` while it is locked or hidden. */
export function useGuideGestureTarget(): TransformTarget | null {
  const { initialDraft, sessionStore, stageStore } = useCanvas();
  const { paperAspect } = initialDraft.page;
  const isMovable = useSessionStore(({ guideState }) => !guideState.locked && !guideState.hidden);

  const target = useMemo(
    (): TransformTarget => ({
      scaleRange: GUIDE_SCALE_RANGE,
      mapTouch: (touch) => getPaperPoint(stageStore.getState(), paperAspect, touch),
      getTransform: () => sessionStore.getState().guideState.transform,
      onChange: sessionStore.getState().setTransform,
      onChangeEnd: sessionStore.getState().saveDraft,
    }),
    [paperAspect, sessionStore, stageStore],
  );

  return isMovable ? target : null;
}
