import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from './typography';

type EmptyStateProps = PropsWithChildren<{
  title: string;
  message: string;
  illustration?: ReactNode;
}>;

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({ title, message, illustration, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: theme.spacing[2],
    width: '100%',
    maxWidth: 320,
    paddingVertical: theme.spacing[6],
  },
  illustration: { alignItems: 'center', marginBottom: theme.spacing[4] },
  actions: { gap: theme.spacing[2], marginTop: theme.spacing[4] },
}));
