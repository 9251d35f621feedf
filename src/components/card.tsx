import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet as NativeStyleSheet, View, type ViewProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

export function Card({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useUnistyles().theme;

  return (
    <View style={[styles.card, style]} {...viewProps}>
      <LinearGradient
        colors={[colors.cardHighlight, colors.cardBackground]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.5, y: 0.7 }}
        style={NativeStyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    padding: theme.spacing[4],
    gap: theme.spacing[2],
    borderRadius: theme.radii.medium,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.cardBackground,
    overflow: 'hidden',
  },
}));
