import { useLayoutEffect } from 'react';
import { PaperView } from '@/components/paper-view';
import { PAPER_COLORS, SPACING } from '@/styles/tokens';
import { useCanvas } from '../canvas-context';
import { GuideOverlay } from './guide-overlay';
import { VIEWPORT_CORNERS } from './stage-store';
import { useGuideGestureTarget } from './use-guide-gesture-target';
import { Viewport } from './viewport';

export function StaticStage() {
  const { initialDraft, stageStore } = useCanvas();
  const { paperAspect } = initialDraft.page;
  const gestureTarget = useGuideGestureTarget();

  useLayoutEffect(() => stageStore.setState({ sheetCorners: VIEWPORT_CORNERS }), [stageStore]);

  return (
    <Viewport aspect={paperAspect} margin={SPACING[3]} gestureTarget={gestureTarget}>
      <PaperView paperAspect={paperAspect}>
        <GuideOverlay color={PAPER_COLORS.guideStroke} />
      </PaperView>
    </Viewport>
  );
}
