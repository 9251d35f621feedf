import { useTranslation } from 'react-i18next';
import { useHaptics } from '@/hooks/use-haptics';
import { useAlignmentStore, useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import { ToolButton } from '../controls/tool-button';
import { ToolPanel } from '../controls/tool-panel';
import { TurnSheetButton } from '../live/turn-sheet-button';
import { OverlayOpacitySlider, OverlayTransformSliders } from './alignment-sliders';

export function AlignmentControls() {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { alignmentStore, liveStore } = useCanvas();
  const mode = useSessionStore((state) => state.mode);
  const openPanel = useControlsStore((state) => state.openPanel);
  const hasManualPoints = useAlignmentStore((state) => state.hasManualReferencePoints);

  function handleAutoAlignPress(): void {
    playHaptic('selection');
    alignmentStore.getState().resetAlignment();
    if (mode === 'live') liveStore.getState().redetectSheet();
  }

  return (
    <ToolPanel
      hint={t(`alignment.hints.${mode}.${hasManualPoints ? 'manualPoints' : 'defaultPoints'}`)}
      finishLabel={t('alignment.finish')}
      tools={
        <>
          <ToolButton
            icon="scan-outline"
            label={t('alignment.autoAlign')}
            onPress={handleAutoAlignPress}
          />
          <ToolButton
            icon="location-outline"
            label={t('alignment.points.open')}
            onPress={() => openPanel('referencePoints')}
          />
          {mode === 'live' && <TurnSheetButton />}
          <ToolButton
            icon="move-outline"
            label={t('alignment.fineTune')}
            onPress={() => openPanel('alignmentPosition')}
          />
        </>
      }
    >
      <OverlayOpacitySlider />
      <OverlayTransformSliders />
    </ToolPanel>
  );
}

export function ReferencePointControls() {
  const { t } = useTranslation();

  return (
    <ToolPanel hint={t('alignment.points.hint')} finishLabel={t('alignment.points.finish')}>
      <OverlayOpacitySlider />
    </ToolPanel>
  );
}
