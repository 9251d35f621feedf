import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from './typography';

/** A wrapping row of small read-only pills, for feelings or tags. */
export function OutlinedLabels({ labels }: { labels: readonly string[] }) {
  return (
    <View style={styles.row}>
      {Array.from(new Set(labels), (label) => (
        <View key={label} style={styles.pill}>
          <Typography variant="caption">{label}</Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[1] },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: theme.radii.medium,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));
