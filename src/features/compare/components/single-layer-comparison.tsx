import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChipRow } from '@/components/chip-row';
import { Section } from '@/components/section';
import { SwatchRow } from '@/components/swatch-row';
import { Typography } from '@/components/typography';
import type { Layer } from '@/models/layer';
import { DatedPicture } from './dated-picture';
import { PHASES, PhaseCard } from './phase-card';

/** Leaves the feelings in view below the picture. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

type SingleLayerComparisonProps = { layer: Layer; paperAspect: number };

/** The before and after of a page's only layer. */
export function SingleLayerComparison({ layer, paperAspect }: SingleLayerComparisonProps) {
  const { t } = useTranslation();
  const maxPictureHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;

  return (
    <>
      <View style={[styles.picture, { maxWidth: maxPictureHeight * paperAspect }]}>
        <DatedPicture layer={layer} paperAspect={paperAspect} />
      </View>
      <ChipRow>
        {PHASES.map((phase) => (
          <PhaseCard key={phase} title={t(`compare.${phase}`)} layer={layer} phase={phase} />
        ))}
      </ChipRow>
      {layer.colors.length > 0 && (
        <Section label={t('compare.colors')}>
          <SwatchRow colors={layer.colors} />
        </Section>
      )}
      <Typography variant="caption" color="textSecondary">
        {t('compare.singleLayerHint')}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  picture: { alignSelf: 'center', width: '100%', gap: theme.spacing[2] },
}));
