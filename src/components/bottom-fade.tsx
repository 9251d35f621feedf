import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet as NativeStyleSheet, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** Fades scrolling content into the footer or tab bar below it. */
export function BottomFade() {
  const { colors } = useUnistyles().theme;

  return (
    <View style={styles.fade}>
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        style={NativeStyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: theme.spacing[4],
    pointerEvents: 'none',
  },
}));
