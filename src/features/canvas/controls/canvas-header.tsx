import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import { MAX_TOOLBAR_FONT_SCALE, SIZES } from '@/styles/tokens';
import { useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import { TrackingStatusChip } from '../live/tracking-status-chip';

export function CanvasHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { exitEntry } = useEntryNavigation();
  const { layer } = useCanvas().initialDraft;
  const isFolded = useControlsStore((state) => state.panel === 'folded');
  const isPaused = useSessionStore((state) => state.isPaused);
  const togglePaused = useSessionStore((state) => state.togglePaused);
  const saveDraft = useSessionStore((state) => state.saveDraft);

  // The focus checks ignore a second press that arrives before the double-tap guard is mounted.
  function closeCanvas(): void {
    if (navigation.isFocused()) exitEntry(layer.pageId);
  }

  function openReflection(): void {
    if (!navigation.isFocused()) return;
    saveDraft({ draftStep: 'reflection' });
    navigation.navigate('Reflection', { layerId: layer.id });
  }

  useAndroidBack(useIsFocused(), closeCanvas);

  if (isFolded) {
    return (
      <View style={[styles.header, styles.foldedHeader]}>
        <TrackingStatusChip />
      </View>
    );
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        fill="cardBackground"
        size={SIZES.canvasTouchTarget}
        accessibilityLabel={t('canvas.close')}
        onPress={closeCanvas}
      />
      <View style={styles.status}>
        <TrackingStatusChip />
      </View>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        color={isPaused ? 'accentText' : 'textPrimary'}
        fill="cardBackground"
        size={SIZES.canvasTouchTarget}
        accessibilityLabel={isPaused ? t('canvas.resume') : t('canvas.pause')}
        onPress={togglePaused}
      />
      <Button
        label={t('common.done')}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        onPress={openReflection}
        style={styles.doneButton}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing[2],
    paddingBottom: theme.spacing[2],
  },
  foldedHeader: { justifyContent: 'center' },
  status: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  doneButton: { minWidth: '24%', marginLeft: 6 },
}));
