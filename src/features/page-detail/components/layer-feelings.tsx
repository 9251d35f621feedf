import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { IntensityDots } from '@/components/intensity-dots';
import { Typography } from '@/components/typography';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import type { Layer } from '@/models/layer';

type FeelingStateProps = {
  phase: 'before' | 'after';
  feelingIds: readonly string[];
  intensity: number | undefined;
};

function FeelingState({ phase, feelingIds, intensity }: FeelingStateProps) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();
  const hasFeelings = feelingIds.length > 0;
  const hasIntensity = intensity !== undefined;
  if (!hasFeelings && !hasIntensity) return null;

  const feelingsText = feelingIds.map(getFeelingLabel).join(', ');
  const description = [feelingsText, hasIntensity && t('entry.intensity', { value: intensity })]
    .filter(Boolean)
    .join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={t(`pageDetail.${phase}`, { description })}
      style={styles.row}
    >
      {phase === 'after' && <Icon name="arrow-forward" size={16} color="textSecondary" />}
      {hasFeelings && <Typography variant="subheading">{feelingsText}</Typography>}
      {hasIntensity && <IntensityDots intensity={intensity} />}
    </View>
  );
}

/** The feelings and intensity of the check-in, followed by those of the reflection, if any. */
export function LayerFeelings({ layer }: { layer: Layer }) {
  return (
    <View style={styles.row}>
      <FeelingState
        phase="before"
        feelingIds={layer.feelingsBefore}
        intensity={layer.intensityBefore}
      />
      <FeelingState
        phase="after"
        feelingIds={layer.feelingsAfter}
        intensity={layer.intensityAfter}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing[2],
    rowGap: theme.spacing[1],
    maxWidth: '100%',
  },
}));
