import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHaptics } from '@/hooks/use-haptics';
import { MAX_TOOLBAR_FONT_SCALE, SIZES } from '@/styles/tokens';
import { useCanvas, useSessionStore } from '../canvas-context';

/** Steps through the guide's elements while it is revealed one stroke at a time. */
export function StrokeStepper({ visibleCount }: { visibleCount: number }) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const setVisibleElementCount = useSessionStore((state) => state.setVisibleElementCount);
  const totalCount = useCanvas().initialDraft.geometry.elements.length;
  const stepNumbers = Array.from({ length: totalCount }, (_, index) => index + 1);
  const progressText = t('strokeReveal.progress', { visibleCount, totalCount });

  useAnnouncement(progressText);

  function showElements(elementCount: number): void {
    playHaptic('selection');
    setVisibleElementCount(elementCount);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        size={SIZES.canvasTouchTarget}
        accessibilityLabel={t('strokeReveal.previous')}
        isDisabled={visibleCount <= 1}
        onPress={() => showElements(visibleCount - 1)}
      />
      <View style={styles.progress}>
        <Typography
          variant="label"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        >
          {progressText}
        </Typography>
        <View style={styles.segments}>
          {stepNumbers.map((stepNumber) => (
            <View
              key={stepNumber}
              style={[styles.segment, stepNumber <= visibleCount && styles.visibleSegment]}
            />
          ))}
        </View>
      </View>
      <IconButton
        icon="arrow-forward"
        color="accentText"
        size={SIZES.canvasTouchTarget}
        accessibilityLabel={t('strokeReveal.next')}
        isDisabled={visibleCount >= totalCount}
        onPress={() => showElements(visibleCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    marginHorizontal: theme.spacing[3],
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.border,
  },
  progress: { flex: 1, gap: theme.spacing[2] },
  segments: { flexDirection: 'row', gap: theme.spacing[1] },
  segment: {
    flex: 1,
    height: theme.spacing[1],
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.border,
  },
  visibleSegment: { backgroundColor: theme.colors.accent },
}));
