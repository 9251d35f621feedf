import { useTranslation } from 'react-i18next';
import { useHaptics } from '@/hooks/use-haptics';
import { useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import { ToolButton } from '../controls/tool-button';
import { ToolPanel } from '../controls/tool-panel';
import { TurnSheetButton } from '../live/turn-sheet-button';
import { AlignmentSliders } from './alignment-sliders';

export function AlignmentControls() {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { alignmentStore, liveStore } = useCanvas();
  const mode = useSessionStore((state) => state.mode);
  const openPanel = useControlsStore((state) => state.openPanel);
  const isSettingPoints = useControlsStore((state) => state.panel === 'referencePoints');

  function handleAutoAlignPress(): void {
    playHaptic('selection');
    alignmentStore.getState().resetAlignment();
    if (mode === 'live') liveStore.getState().redetectSheet();
  }

  return (
    <ToolPanel
      hint={t(`alignment.hints.${isSettingPoints ? 'referencePoints' : mode}`)}
      finishLabel={t('alignment.finish')}
      tools={
        <>
          <ToolButton
            icon="scan-outline"
            label={t('alignment.autoAlign')}
            onPress={handleAutoAlignPress}
          />
          <ToolButton
            icon={isSettingPoints ? 'pin' : 'pin-outline'}
            label={t('alignment.setPoints')}
            isChecked={isSettingPoints}
            onPress={() => openPanel(isSettingPoints ? 'alignment' : 'referencePoints')}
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
      <AlignmentSliders />
    </ToolPanel>
  );
}
