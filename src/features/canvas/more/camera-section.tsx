import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useServices } from '@/services/services';
import { useCanvas, useControlsStore, useLiveStore } from '../canvas-context';
import { ToolButton, ToolRow } from '../controls/tool-button';
import { TurnSheetButton } from '../live/turn-sheet-button';

const INITIAL_MAGNIFICATION = 2;

function CameraTools() {
  const { t } = useTranslation();
  const { canLockFocus } = useServices().camera;
  const { sessionStore, liveStore, controlsStore } = useCanvas();
  const { toggleTorch, toggleFocusLock, setZoomScale } = liveStore.getState();
  const isTorchEnabled = useLiveStore((state) => state.isTorchEnabled);
  const isFocusLocked = useLiveStore((state) => state.isFocusLocked);

  function handleMagnifyPress(): void {
    const { guideState, toggleLocked } = sessionStore.getState();
    if (!guideState.locked) toggleLocked();
    if (liveStore.getState().zoom.scale === 1) setZoomScale(INITIAL_MAGNIFICATION);
    controlsStore.getState().openPanel('magnification');
  }

  return (
    <ToolRow>
      <ToolButton
        icon={isTorchEnabled ? 'flashlight' : 'flashlight-outline'}
        label={t('live.tools.torch')}
        isChecked={isTorchEnabled}
        onPress={toggleTorch}
      />
      {canLockFocus && (
        <ToolButton
          icon={isFocusLocked ? 'aperture' : 'aperture-outline'}
          label={t('live.tools.holdFocus')}
          isChecked={isFocusLocked}
          onPress={toggleFocusLock}
        />
      )}
      <ToolButton
        icon="search-outline"
        label={t('live.tools.magnify')}
        onPress={handleMagnifyPress}
      />
      <TurnSheetButton />
    </ToolRow>
  );
}

export function CameraSection() {
  const { t } = useTranslation();
  const openPanel = useControlsStore((state) => state.openPanel);
  const openSheet = useControlsStore((state) => state.openSheet);
  const hasManualCorners = useLiveStore((state) => state.hasManualCorners);

  return (
    <Section label={t('live.camera')}>
      <RowGroup>
        <View style={styles.tools}>
          <CameraTools />
        </View>
        <ListRow
          icon="crop-outline"
          label={t('live.corners.title')}
          value={hasManualCorners ? t('live.status.manual') : t('live.corners.automatic')}
          onPress={() => openPanel('corners')}
        />
        <ListRow
          icon="color-palette-outline"
          label={t('live.appearance.title')}
          onPress={() => openPanel('guideAppearance')}
        />
        <ListRow
          icon="help-circle-outline"
          label={t('live.setup.open')}
          onPress={() => openSheet('cameraSetup')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  tools: { padding: theme.spacing[1] },
}));
