import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanvas } from '../canvas-context';
import { ToolButton } from '../controls/tool-button';
import { ToolPanel } from '../controls/tool-panel';
import { CORNER_EDITING_SCALE_RANGE, getCornerEditingScale } from './frame-zoom';
import { TurnSheetButton } from './turn-sheet-button';
import { ZoomSlider } from './zoom-slider';

/** Makes the current corners manual, and zooms out while it is mounted. */
export function CornerControls() {
  const { t } = useTranslation();
  const { liveStore, controlsStore } = useCanvas();

  useEffect(() => {
    const live = liveStore.getState();
    live.setManualCorners(live.sheetCorners);
    live.saveManualCorners();
    live.setZoomScale(getCornerEditingScale(live.sheetCorners));
    return live.resetZoom;
  }, [liveStore]);

  function handleAutomaticPress(): void {
    liveStore.getState().redetectSheet();
    controlsStore.getState().closePanel();
  }

  return (
    <ToolPanel
      hint={t('live.corners.hint')}
      finishLabel={t('live.corners.finish')}
      tools={
        <>
          <ToolButton
            icon="scan-outline"
            label={t('live.corners.automatic')}
            onPress={handleAutomaticPress}
          />
          <TurnSheetButton />
        </>
      }
    >
      <ZoomSlider {...CORNER_EDITING_SCALE_RANGE} />
    </ToolPanel>
  );
}
