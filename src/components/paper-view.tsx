import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** A sheet of paper as wide as its parent. Guides and snapshots go inside, and are clipped to it. */
export function PaperView({
  paperAspect,
  style,
  ...viewProps
}: ViewProps & { paperAspect: number }) {
  return <View style={[styles.paper, { aspectRatio: paperAspect }, style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  paper: {
    width: '100%',
    borderRadius: theme.radii.small,
    backgroundColor: theme.colors.paperBackground,
    boxShadow: `0 1px 6px ${theme.colors.shadow}`,
    overflow: 'hidden',
  },
}));
