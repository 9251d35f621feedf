import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useAnnouncement } from '@/hooks/use-announcement';
import { formatElapsedTime } from '@/lib/timer';
import { useSessionStore } from '../canvas-context';
import { StatusPill } from '../controls/status-pill';
import { TrackingHint } from '../live/tracking-hint';

const MARKER_NOTICE_TIMEOUT_MS = 1800;

function PauseNotice() {
  const { t } = useTranslation();
  const durationSec = useSessionStore((state) => state.durationSec);
  const label =
    durationSec === undefined
      ? t('canvas.paused')
      : t('canvas.pausedAt', { time: formatElapsedTime(durationSec) });
  useAnnouncement(label);

  return <StatusPill icon="pause" label={label} />;
}

function MarkerNotice() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  useAnnouncement(t('canvas.markerAdded'));

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(false), MARKER_NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible && <StatusPill icon="flag" label={t('canvas.markerAdded')} />;
}

/** Short messages over the top of the stage. Touches pass through them. */
export function SessionNotices() {
  const isPaused = useSessionStore((state) => state.isPaused);
  const newMarkerCount = useSessionStore((state) => state.newMarkerCount);

  return (
    <View style={styles.notices}>
      <TrackingHint />
      {isPaused && <PauseNotice />}
      {newMarkerCount > 0 && <MarkerNotice key={newMarkerCount} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notices: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    gap: theme.spacing[2],
    padding: theme.spacing[2],
    pointerEvents: 'none',
  },
}));
