import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { ComparisonCard } from '../comparison-card';
import { IntensityDots } from '../intensity-dots';
import { Typography } from '../typography';

/** At this ratio the longest built-in feeling fits on one line of a half-width card. */
const FONT_SIZE_PER_WINDOW_WIDTH = 0.048;

type FeelingCardProps = {
  title: string;
  feelingIds: string[];
  intensity: number | undefined;
  /** Shown when there is no feeling and no intensity. */
  placeholder?: string;
  /** Makes the card a button. */
  onPress?(): void;
};

/** The feelings and intensity of one moment. */
export function FeelingCard({
  title,
  feelingIds,
  intensity,
  placeholder,
  onPress,
}: FeelingCardProps) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();
  const { width } = useWindowDimensions();
  const { isCompactWidth } = useCompactLayout();
  const isEmpty = feelingIds.length === 0 && intensity === undefined;
  const actionLabel = t(isEmpty ? 'reflectionFields.choose' : 'reflectionFields.change');
  const intensityLabels = intensity ? [t('entry.intensity', { value: intensity })] : [];

  return (
    <ComparisonCard
      title={title}
      contentLabels={[...feelingIds.map(getFeelingLabel), ...intensityLabels]}
      placeholder={placeholder}
      action={onPress && { label: actionLabel, onPress }}
    >
      <View style={styles.feelings}>
        {feelingIds.map((feelingId) => (
          <Typography
            key={feelingId}
            variant="subheading"
            style={!isCompactWidth && styles.feeling(width)}
          >
            {getFeelingLabel(feelingId)}
          </Typography>
        ))}
      </View>
      {intensity !== undefined && <IntensityDots intensity={intensity} />}
    </ComparisonCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  feelings: { flexGrow: 1 },
  feeling: (windowWidth: number) => ({
    fontSize: Math.min(theme.text.subheading.fontSize, windowWidth * FONT_SIZE_PER_WINDOW_WIDTH),
  }),
}));
