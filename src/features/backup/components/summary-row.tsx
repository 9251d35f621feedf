import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';

/** A read-only row of a `RowGroup`. */
export function SummaryRow({ label, value }: { label: string; value: string | number }) {
  const { t } = useTranslation();
  const valueText = typeof value === 'number' ? t('backup.summary.number', { value }) : value;

  return (
    <View accessible role="group" aria-label={`${label}, ${valueText}`} style={styles.row}>
      <Typography color="textSecondary">{label}</Typography>
      <Typography>{valueText}</Typography>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[3],
  },
}));
