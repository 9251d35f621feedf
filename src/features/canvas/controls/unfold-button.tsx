import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import { useHaptics } from '@/hooks/use-haptics';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Needs a long press, which a brushing hand does not make. A screen reader activates it as usual. */
export function UnfoldButton({ onUnfold }: { onUnfold(): void }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();

  function unfoldControls(): void {
    playHaptic('impact');
    onUnfold();
  }

  return (
    <SpringPressable
      aria-label={t('canvas.controls.show')}
      onLongPress={unfoldControls}
      // TalkBack sends the `activate` action, and VoiceOver calls `onAccessibilityTap`.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={unfoldControls}
      onAccessibilityTap={unfoldControls}
      containerStyle={styles.container}
      style={styles.button}
    >
      <Icon name="contract-outline" size={20} color="textSecondary" />
      <Typography color="textSecondary">{t('canvas.controls.holdToShow')}</Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { alignSelf: 'center', margin: theme.spacing[2] },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    minHeight: theme.sizes.canvasTouchTarget,
    paddingHorizontal: theme.spacing[5],
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.cardBackground,
  },
}));
