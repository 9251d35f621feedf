import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Typography } from '../typography';

/** Shows `hint` as a tooltip above `children`. It takes no space in the layout, and no touches. */
export function HintAnchor({ hint, children }: PropsWithChildren<{ hint: string | undefined }>) {
  useAnnouncement(hint);

  return (
    <View>
      {children}
      {hint !== undefined && (
        <View style={styles.tooltip}>
          <View style={styles.body}>
            <Typography role="alert" variant="caption" color="background" isCentered>
              {hint}
            </Typography>
          </View>
          <View style={styles.arrow} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    left: -theme.spacing[4],
    right: -theme.spacing[4],
    marginBottom: -theme.spacing[2],
    alignItems: 'center',
    pointerEvents: 'none',
  },
  body: {
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radii.medium,
    backgroundColor: theme.colors.textPrimary,
  },
  arrow: {
    width: theme.spacing[2],
    height: theme.spacing[2],
    marginTop: -theme.spacing[1],
    backgroundColor: theme.colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
}));
