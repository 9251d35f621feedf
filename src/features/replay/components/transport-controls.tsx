import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { IconButton } from '@/components/icon-button';
import type { PlaybackStore } from '../playback-store';

const PLAY_BUTTON_SIZE = 64;

type TransportControlsProps = { store: PlaybackStore; hasMarkers: boolean };

export function TransportControls({ store, hasMarkers }: TransportControlsProps) {
  const { t } = useTranslation();
  const isPlaying = useStore(store, (state) => state.isPlaying);
  const { startPlayback, pausePlayback, seekPreviousMarker, seekNextMarker } = store.getState();

  return (
    <View style={styles.row}>
      <IconButton
        icon="play-skip-back"
        accessibilityLabel={t(hasMarkers ? 'replay.previousMarker' : 'replay.goToStart')}
        onPress={seekPreviousMarker}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="textOnAccent"
        fill="accent"
        size={PLAY_BUTTON_SIZE}
        accessibilityLabel={t(isPlaying ? 'replay.pause' : 'replay.play')}
        onPress={isPlaying ? pausePlayback : startPlayback}
      />
      <IconButton
        icon="play-skip-forward"
        accessibilityLabel={t(hasMarkers ? 'replay.nextMarker' : 'replay.goToEnd')}
        onPress={seekNextMarker}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[6],
  },
}));
