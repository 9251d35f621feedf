import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { PlaybackStore } from '../playback-store';

/** Describes the latest event, on one line so that the picture above keeps its size. */
export function ReplayCaption({ store }: { store: PlaybackStore }) {
  const { t } = useTranslation();
  const captionKey = useStore(store, (state) => state.frame.captionKey);
  const caption = t(`replay.captions.${captionKey}`);
  useAnnouncement(caption);

  return (
    <Typography
      variant="caption"
      color="textSecondary"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {caption}
    </Typography>
  );
}
