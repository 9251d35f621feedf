import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { Card } from '../card';
import { IntensityDots } from '../intensity-dots';
import { SpringPressable } from '../spring-pressable';
import { Typography } from '../typography';

/** At the default text size. Cards that cannot have this width side by side are stacked. */
const MIN_CARD_WIDTH = 128;
/** At this ratio the longest built-in feeling fits on one line of a half-width card. */
const FONT_SIZE_PER_WINDOW_WIDTH = 0.048;

type FeelingCardProps = {
  title: string;
  feelingIds: string[];
  intensity: number | undefined;
  /** Makes the card a button. */
  onPress?(): void;
};

/** The feelings and intensity of one moment. Cards share a row equally. */
export function FeelingCard({ title, feelingIds, intensity, onPress }: FeelingCardProps) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();
  const { width, fontScale } = useWindowDimensions();
  const isEmpty = feelingIds.length === 0 && intensity === undefined;
  const actionLabel = onPress && t(isEmpty ? 'reflectionFields.choose' : 'reflectionFields.change');
  const intensityLabel = intensity && t('entry.intensity', { value: intensity });
  const accessibilityLabel = [
    title,
    ...feelingIds.map(getFeelingLabel),
    intensityLabel,
    actionLabel,
  ]
    .filter(Boolean)
    .join(', ');

  const card = (
    <Card style={[styles.card, onPress && styles.editableCard]}>
      <View style={styles.header}>
        <Typography variant="label" color="textSecondary">
          {title}
        </Typography>
        <Typography variant="caption" color="accentText">
          {actionLabel}
        </Typography>
      </View>
      <View style={styles.feelings}>
        {feelingIds.map((feelingId) => (
          <Typography key={feelingId} variant="subheading" style={styles.feeling(width)}>
            {getFeelingLabel(feelingId)}
          </Typography>
        ))}
        {isEmpty && (
          <Typography variant="caption" color="textSecondary">
            {t('reflectionFields.nowPlaceholder')}
          </Typography>
        )}
      </View>
      {intensity !== undefined && <IntensityDots intensity={intensity} />}
    </Card>
  );

  return onPress ? (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      containerStyle={styles.cell(fontScale)}
    >
      {card}
    </SpringPressable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.cell(fontScale)}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (fontScale: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CARD_WIDTH * fontScale,
  }),
  card: { flexGrow: 1, paddingHorizontal: theme.spacing[3] },
  editableCard: { borderColor: theme.colors.accent },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: theme.text.caption.lineHeight,
  },
  feelings: { flexGrow: 1 },
  feeling: (windowWidth: number) => ({
    fontSize: Math.min(theme.text.subheading.fontSize, windowWidth * FONT_SIZE_PER_WINDOW_WIDTH),
  }),
}));
