import { useTranslation } from 'react-i18next';
import { useHaptics } from '@/hooks/use-haptics';
import { useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import { ToolButton, ToolRow } from './tool-button';

export function Toolbar() {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { toggleMirrored, toggleLocked, toggleHidden, addMarker } =
    useCanvas().sessionStore.getState();
  const isMirrored = useSessionStore((state) => state.guideState.transform.mirrored);
  const isLocked = useSessionStore((state) => state.guideState.locked);
  const isHidden = useSessionStore((state) => state.guideState.hidden);
  const openSheet = useControlsStore((state) => state.openSheet);

  function handleLockPress(): void {
    playHaptic('impact');
    toggleLocked();
  }

  function handleMarkerPress(): void {
    playHaptic('selection');
    addMarker();
  }

  return (
    <ToolRow>
      <ToolButton
        icon="swap-horizontal-outline"
        label={isMirrored ? t('canvas.tools.mirrored') : t('canvas.tools.mirror')}
        accessibilityLabel={t('canvas.tools.mirror')}
        isChecked={isMirrored}
        isDisabled={isLocked}
        onPress={toggleMirrored}
      />
      <ToolButton
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={isLocked ? t('canvas.tools.locked') : t('canvas.tools.lock')}
        accessibilityLabel={t('canvas.tools.lock')}
        isChecked={isLocked}
        onPress={handleLockPress}
      />
      <ToolButton
        icon={isHidden ? 'eye-off' : 'eye-off-outline'}
        label={isHidden ? t('canvas.tools.hidden') : t('canvas.tools.hide')}
        accessibilityLabel={t('canvas.tools.hide')}
        isChecked={isHidden}
        onPress={toggleHidden}
      />
      <ToolButton
        icon="flag-outline"
        label={t('canvas.tools.marker')}
        onPress={handleMarkerPress}
      />
      <ToolButton
        icon="ellipsis-horizontal"
        label={t('canvas.tools.more')}
        onPress={() => openSheet('more')}
      />
    </ToolRow>
  );
}
