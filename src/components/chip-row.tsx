import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Lays out chips or buttons in a row that wraps. */
export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing[2] },
}));
