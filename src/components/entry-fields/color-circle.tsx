import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../icon';

type ColorCircleProps = { color: string; isSelected?: boolean };

export function ColorCircle({ color, isSelected = false }: ColorCircleProps) {
  return (
    <View style={[styles.circle, { backgroundColor: color }]}>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  checkmark: {
    padding: theme.spacing[1],
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.background,
  },
}));
