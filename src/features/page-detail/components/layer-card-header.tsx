import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';
import { useDateFormat } from '@/hooks/use-date-format';
import { getLocalDate } from '@/lib/local-date';
import type { Layer } from '@/models/layer';

type LayerCardHeaderProps = PropsWithChildren<{ layer: Layer; layerNumber: number }>;

/** A layer's number, date and time. Its children are icon buttons at the end of the row. */
export function LayerCardHeader({ layer, layerNumber, children }: LayerCardHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, formatRecordDate } = useDateFormat();
  const layerName = t('entry.layerNumber', { number: layerNumber });
  const time = formatDate(getLocalDate(layer), 'time');
  const heading = `${layerName} · ${formatRecordDate(layer)}, ${time}`;

  return (
    <View style={styles.header}>
      <Typography role="heading" variant="label" color="textSecondary">
        {heading}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // The buttons' touch targets extend into the card's padding.
    marginVertical: -theme.spacing[2],
    marginRight: -theme.spacing[3],
  },
  actions: { flexDirection: 'row' },
}));
