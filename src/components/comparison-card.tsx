import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './card';
import { SpringPressable } from './spring-pressable';
import { Typography } from './typography';

/** At the default text size. Cards that cannot have this width side by side are stacked. */
const MIN_CARD_WIDTH_PT = 128;

type ComparisonCardProps = PropsWithChildren<{
  title: string;
  /** The content as a screen reader speaks it. When it is empty, the card shows `placeholder`. */
  contentLabels: string[];
  placeholder?: string;
  /** Makes the card a button. */
  action?: { label: string; onPress(): void };
}>;

/** One of the cards that share a row equally. */
export function ComparisonCard({
  title,
  contentLabels,
  placeholder,
  action,
  children,
}: ComparisonCardProps) {
  const { fontScale } = useWindowDimensions();
  const isEmpty = contentLabels.length === 0;
  const accessibilityLabel = [title, ...contentLabels, isEmpty && placeholder, action?.label]
    .filter(Boolean)
    .join(', ');

  const card = (
    <Card style={[styles.card, action && styles.editableCard]}>
      <View style={styles.header}>
        <Typography variant="label" color="textSecondary">
          {title}
        </Typography>
        <Typography variant="caption" color="accentText">
          {action?.label}
        </Typography>
      </View>
      {isEmpty ? (
        <Typography variant="caption" color="textSecondary">
          {placeholder}
        </Typography>
      ) : (
        children
      )}
    </Card>
  );

  return action ? (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={action.onPress}
      containerStyle={styles.cell(fontScale)}
      style={styles.button}
    >
      {card}
    </SpringPressable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.cell(fontScale)}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (fontScale: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CARD_WIDTH_PT * fontScale,
  }),
  button: { flexGrow: 1 },
  card: { flexGrow: 1, paddingHorizontal: theme.spacing[3] },
  editableCard: { borderColor: theme.colors.accent },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: theme.text.caption.lineHeight,
  },
}));
