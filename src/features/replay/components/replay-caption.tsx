import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { PlaybackStore } from '../playback-store';

const NO_BREAK_SPACE = '\u00a0';

/** Describes the latest event, always on one line, so that the picture above keeps its size. */
export function ReplayCaption({ store }: { store: PlaybackStore }) {
  const { t } = useTranslation();
  const captionKey = useStore(store, (state) => state.frame.captionKey);
  const caption = captionKey ? t(`replay.captions.${captionKey}`) : undefined;
  useAnnouncement(caption);

  return (
    <Typography
      variant="caption"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.caption}
    >
      {caption ?? NO_BREAK_SPACE}
    </Typography>
  );
}

const styles = StyleSheet.create((theme) => ({
  caption: { marginBottom: theme.spacing[3] },
}));
