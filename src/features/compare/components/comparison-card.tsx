import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { Typography } from '@/components/typography';

/** Equals that of `FeelingCard`, so that the two share a row equally. */
const MIN_CARD_WIDTH = 128;

type ComparisonCardProps = PropsWithChildren<{ title: string; message?: string }>;

export function ComparisonCard({ title, message, children }: ComparisonCardProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.cell(fontScale)}>
      <Card style={styles.card}>
        <Typography variant="label" color="textSecondary">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {message}
          </Typography>
        )}
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (fontScale: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CARD_WIDTH * fontScale,
  }),
  card: { flexGrow: 1, paddingHorizontal: theme.spacing[3] },
}));
