import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { OutlinedLabels } from '@/components/outlined-labels';
import { SwatchRow } from '@/components/swatch-row';
import { Typography } from '@/components/typography';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { formatDurationText } from '@/i18n/duration-text';
import { DeleteLayerButton } from './delete-layer-button';
import { LayerCardHeader } from './layer-card-header';
import { LayerFeelings } from './layer-feelings';
import { LayerOpacitySlider, type LayerOpacitySliderProps } from './layer-opacity-slider';
import { LayerVisibilityButton } from './layer-visibility-button';

/** The details move below the swatches when less than this width, in points, is left. */
const MIN_DETAIL_TEXT_WIDTH = 180;

type LayerCardProps = LayerOpacitySliderProps & { isOnlyLayer: boolean };

export const LayerCard = memo(function LayerCard({ isOnlyLayer, ...sliderProps }: LayerCardProps) {
  const { layer, layerNumber } = sliderProps;
  const { t } = useTranslation();
  const { getMaterialLabel } = useEntryLabels();
  const { note, reflection, durationSec, shift, colors, tags } = layer;
  const details = [
    durationSec !== undefined && formatDurationText(durationSec, t),
    ...layer.materials.map(getMaterialLabel),
    t(`entry.intentions.${layer.intention}`),
    shift !== 'none' && t(`entry.shifts.${shift}`),
    t(`entry.modes.${layer.mode}`),
  ].filter(Boolean);

  return (
    <Card>
      <LayerCardHeader layer={layer} layerNumber={layerNumber}>
        <LayerVisibilityButton layer={layer} layerNumber={layerNumber} />
        <DeleteLayerButton layer={layer} layerNumber={layerNumber} isOnlyLayer={isOnlyLayer} />
      </LayerCardHeader>
      <LayerFeelings layer={layer} />
      {note !== undefined && (
        <Typography color="textSecondary" accessibilityHint={t('pageDetail.noteHint')}>
          {note}
        </Typography>
      )}
      {reflection !== undefined && (
        <Typography accessibilityHint={t('pageDetail.reflectionHint')}>{reflection}</Typography>
      )}
      <View style={styles.detailRow}>
        {colors.length > 0 && <SwatchRow colors={colors} />}
        <Typography variant="caption" color="textSecondary" style={styles.detailText}>
          {details.join(' · ')}
        </Typography>
      </View>
      {tags.length > 0 && <OutlinedLabels labels={tags.map((tag) => `#${tag}`)} />}
      {layer.isVisible ? (
        <LayerOpacitySlider {...sliderProps} />
      ) : (
        <View style={styles.hiddenNotice}>
          <Typography variant="label" color="textSecondary">
            {t('pageDetail.hidden')}
          </Typography>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create((theme) => ({
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing[3],
    rowGap: theme.spacing[1],
  },
  hiddenNotice: { justifyContent: 'center', minHeight: theme.sizes.touchTarget },
  detailText: { flexGrow: 1, flexBasis: MIN_DETAIL_TEXT_WIDTH },
}));
