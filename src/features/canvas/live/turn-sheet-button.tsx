import { useTranslation } from 'react-i18next';
import { useCanvas } from '../canvas-context';
import { ToolButton } from '../controls/tool-button';

export function TurnSheetButton() {
  const { t } = useTranslation();
  const { liveStore, controlsStore } = useCanvas();

  function handlePress(): void {
    liveStore.getState().turnSheet();
    controlsStore.getState().closeSheet();
  }

  return (
    <ToolButton icon="refresh-outline" label={t('live.tools.turnSheet')} onPress={handlePress} />
  );
}
