import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from './typography';

type ScreenTitleProps = PropsWithChildren<{
  title: string;
  /** A label above the title. */
  overline?: string;
  subtitle?: string;
  /** Tab screens that are lists use 'display'. */
  variant?: 'title' | 'display';
}>;

/** A screen's heading. Its children are icon buttons beside the title. */
export function ScreenTitle({
  title,
  overline,
  subtitle,
  variant = 'title',
  children,
}: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      {overline !== undefined && (
        <Typography variant="label" color="textSecondary">
          {overline}
        </Typography>
      )}
      <View style={styles.titleRow}>
        <Typography role="heading" variant={variant}>
          {title}
        </Typography>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {subtitle !== undefined && <Typography color="textSecondary">{subtitle}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.spacing[1] },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', marginRight: -theme.spacing[2] },
}));
