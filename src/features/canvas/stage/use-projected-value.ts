import { useCallback, useLayoutEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { PointProjection } from '@/lib/guide/guide-paths';
import type { GuideTransform } from '@/models/guide';
import { useCanvas } from '../canvas-context';
import { createSheetProjection } from './sheet-projection';

/**
 * Returns a shared value that is computed again whenever the sheet or the guide moves. Animated
 * props and styles that read it follow gestures and poses without a React render.
 *
 * `computeValue` runs on the JavaScript thread, and must be memoised.
 */
export function useProjectedValue<Value>(
  computeValue: (projectPoint: PointProjection, guideTransform: GuideTransform) => Value,
): SharedValue<Value> {
  const { initialDraft, sessionStore, stageStore } = useCanvas();
  const { paperAspect } = initialDraft.page;

  const getCurrentValue = useCallback(() => {
    const projectPoint = createSheetProjection(stageStore.getState(), paperAspect);
    return computeValue(projectPoint, sessionStore.getState().guideState.transform);
  }, [computeValue, paperAspect, sessionStore, stageStore]);

  const sharedValue = useSharedValue(getCurrentValue);

  useLayoutEffect(() => {
    const updateValue = () => sharedValue.set(getCurrentValue());
    updateValue();
    const unsubscribeFromStage = stageStore.subscribe(updateValue);
    const unsubscribeFromSession = sessionStore.subscribe((state, previousState) => {
      if (state.guideState.transform !== previousState.guideState.transform) updateValue();
    });
    return () => {
      unsubscribeFromStage();
      unsubscribeFromSession();
    };
  }, [getCurrentValue, sessionStore, sharedValue, stageStore]);

  return sharedValue;
}
