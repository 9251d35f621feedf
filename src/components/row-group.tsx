import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './card';

/** A card of list rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { padding: 0, gap: 0 },
  dividedRow: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.colors.border },
}));
