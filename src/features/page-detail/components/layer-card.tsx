import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { OutlinedLabels } from '@/components/outlined-labels';
import { SwatchRow } from '@/components/swatch-row';
import { Typography } from '@/components/typography';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { formatDurationText } from '@/i18n/duration-text';
import type { Layer } from '@/models/layer';
import { DeleteLayerButton } from './delete-layer-button';
import { LayerCardHeader } from './layer-card-header';
import { LayerFeelings } from './layer-feelings';

/** The details move below the swatches when less than this width, in points, is left. */
const MIN_DETAIL_TEXT_WIDTH = 180;

type LayerCardProps = { layer: Layer; layerNumber: number; isOnlyLayer: boolean };

export function LayerCard({ layer, layerNumber, isOnlyLayer }: LayerCardProps) {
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
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing[3],
    rowGap: theme.spacing[1],
  },
  detailText: { flexGrow: 1, flexBasis: MIN_DETAIL_TEXT_WIDTH },
}));
