import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A read-only row of a layer's colours. */
export function SwatchRow({ colors }: { colors: readonly string[] }) {
  const { t } = useTranslation();
  const label = t('pageDetail.colors', { count: colors.length, colors: colors.join(', ') });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from(new Set(colors), (color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing[2], paddingVertical: theme.spacing[1] },
  swatch: {
    width: theme.spacing[5],
    height: theme.spacing[5],
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));
