import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useColorLabel } from '@/hooks/use-color-label';

type SwatchRowProps = {
  colors: readonly string[];
  /** Set inside an element whose own label names the colours. */
  isDecorative?: boolean;
};

/** A read-only row of a layer's colours. */
export function SwatchRow({ colors, isDecorative = false }: SwatchRowProps) {
  const { t } = useTranslation();
  const getColorLabel = useColorLabel();
  const colorNames = colors.map(getColorLabel).join(', ');
  const label = t('pageDetail.colors', { count: colors.length, colors: colorNames });

  return (
    <View accessible role="img" aria-label={label} aria-hidden={isDecorative} style={styles.row}>
      {Array.from(new Set(colors), (color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing[2],
    paddingVertical: theme.spacing[1],
  },
  swatch: {
    width: theme.spacing[5],
    height: theme.spacing[5],
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));
