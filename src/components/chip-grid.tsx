import { Children } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { clampNumber } from '@/lib/geometry/number';
import { SIZES } from '@/styles/tokens';

/** The width of a column that fits the longest built-in word at the default text size. */
const MIN_COLUMN_WIDTH_PT = 104;

type ChipGridProps = ViewProps & { columnCount: number };

/** Lays out chips in equal columns, with fewer columns on a narrow screen or with large text. */
export function ChipGrid({ columnCount, children, ...viewProps }: ChipGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
  const maxColumnCount = Math.floor(contentWidth / (MIN_COLUMN_WIDTH_PT * fontScale));
  const fittingColumnCount = clampNumber(maxColumnCount, 1, columnCount);

  return (
    <View style={styles.grid} {...viewProps}>
      {Children.map(children, (child) => (
        <View style={styles.cell(fittingColumnCount)}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -theme.spacing[1] },
  cell: (columnCount: number) => ({
    // Rounded down, so that rounding never wraps a row's last cell.
    width: `${Math.floor(10_000 / columnCount) / 100}%`,
    padding: theme.spacing[1],
  }),
}));
