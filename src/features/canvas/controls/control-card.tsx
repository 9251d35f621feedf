import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';

/** The card under the stage. */
export function ControlCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: 0,
    margin: theme.spacing[2],
    padding: theme.spacing[1],
    borderRadius: theme.radii.large,
  },
}));
