import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/use-announcement';
import { Typography } from '../typography';

type HintAnchorProps = PropsWithChildren<{
  hint: string | undefined;
  /** 'cover' stays visible when `children` are at the top edge of a scroll view. */
  placement?: 'above' | 'cover';
}>;

/** Shows `hint` as a tooltip of `children`. It takes no space in the layout, and no touches. */
export function HintAnchor({ hint, placement = 'above', children }: HintAnchorProps) {
  const isAbove = placement === 'above';
  useAnnouncement(hint);

  return (
    <View>
      {children}
      {hint !== undefined && (
        <View style={[styles.tooltip, styles[placement]]}>
          <View style={[styles.body, !isAbove && styles.coveringBody]}>
            <Typography
              role="alert"
              variant={isAbove ? 'caption' : 'footnote'}
              color="background"
              isCentered
            >
              {hint}
            </Typography>
          </View>
          {isAbove && <View style={styles.arrow} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tooltip: { position: 'absolute', pointerEvents: 'none' },
  above: {
    bottom: '100%',
    left: -theme.spacing[4],
    right: -theme.spacing[4],
    marginBottom: -theme.spacing[2],
    alignItems: 'center',
  },
  cover: { bottom: 0, left: -theme.spacing[1], right: -theme.spacing[1], minHeight: '100%' },
  body: {
    paddingHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.radii.medium,
    backgroundColor: theme.colors.textPrimary,
  },
  coveringBody: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: theme.spacing[1] },
  arrow: {
    width: theme.spacing[2],
    height: theme.spacing[2],
    marginTop: -theme.spacing[1],
    backgroundColor: theme.colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
}));
