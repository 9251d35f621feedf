import { useLayoutEffect } from 'react';
import { PaperView } from '@/components/paper-view';
import { PAPER_COLORS, SPACING } from '@/styles/tokens';
import { PreviousLayerOverlay } from '../alignment/previous-layer-overlay';
import { useCanvas } from '../canvas-context';
import { GuideOverlay } from './guide-overlay';
import { VIEWPORT_CORNERS } from './stage-store';
import { Viewport } from './viewport';

export function StaticStage() {
  const { initialDraft, previousLayer, stageStore } = useCanvas();
  const { paperAspect } = initialDraft.page;

  useLayoutEffect(() => stageStore.setState({ sheetCorners: VIEWPORT_CORNERS }), [stageStore]);

  return (
    <Viewport aspect={paperAspect} margin={SPACING[3]}>
      <PaperView paperAspect={paperAspect}>
        {previousLayer && <PreviousLayerOverlay layer={previousLayer} />}
        <GuideOverlay color={PAPER_COLORS.guideStroke} />
      </PaperView>
    </Viewport>
  );
}
