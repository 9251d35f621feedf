import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useColorLabel } from '@/hooks/use-color-label';
import { SWATCHES } from '@/models/swatches';
import { SpringPressable } from '../spring-pressable';
import { Typography } from '../typography';
import { ColorCircle } from './color-circle';

type SwatchGridProps = { selectedColors: string[]; onToggle(color: string): void };

/** The named swatches, followed by the user's own colours. */
export function SwatchGrid({ selectedColors, onToggle }: SwatchGridProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getColorLabel = useColorLabel();
  // Fixed at mount, so that a deselected custom colour can be selected again.
  const [colors] = useState(() =>
    Array.from(new Set([...SWATCHES.map((swatch) => swatch.color), ...selectedColors])),
  );

  return (
    <View role="group" aria-label={t('reflectionFields.colors.swatches')} style={styles.grid}>
      {colors.map((color) => (
        <SpringPressable
          key={color}
          role="checkbox"
          aria-label={getColorLabel(color)}
          aria-checked={selectedColors.includes(color)}
          onPress={() => onToggle(color)}
          containerStyle={styles.cell(fontScale)}
          style={styles.swatch}
        >
          <ColorCircle color={color} isSelected={selectedColors.includes(color)} />
          <Typography
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {getColorLabel(color)}
          </Typography>
        </SpringPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: theme.spacing[3],
    marginHorizontal: -theme.spacing[2],
  },
  cell: (fontScale: number) => ({ width: '16.66%', minWidth: theme.sizes.touchTarget * fontScale }),
  swatch: { alignItems: 'center', gap: theme.spacing[1] },
}));
