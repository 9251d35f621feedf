import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/themes';
import { Typography } from './typography';

type SectionProps = PropsWithChildren<{
  label: string;
  /** A count or value, shown opposite the label. */
  detail?: string;
  detailColor?: ColorName;
}>;

export function Section({ label, detail, detailColor = 'textSecondary', children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Typography role="heading" variant="label" color="textSecondary">
          {label}
        </Typography>
        {detail !== undefined && (
          <Typography variant="label" color={detailColor}>
            {detail}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing[2] },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
  },
}));
