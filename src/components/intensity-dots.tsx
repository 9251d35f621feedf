import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { INTENSITY_LEVELS } from '@/models/limits';

/** Decorative: the element that holds the dots carries the intensity in its label. */
export function IntensityDots({ intensity }: { intensity: number }) {
  return (
    <View style={styles.row}>
      {INTENSITY_LEVELS.map((level) => (
        <View key={level} style={[styles.dot, level <= intensity && styles.filledDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  dot: {
    width: theme.spacing[2],
    height: theme.spacing[2],
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.textSecondary,
  },
  filledDot: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accent },
}));
