import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { PLAYBACK_SPEEDS, type PlaybackStore } from '../playback-store';

export function SpeedControls({ store }: { store: PlaybackStore }) {
  const { t } = useTranslation();
  const speed = useStore(store, (state) => state.speed);
  const isSkipEnabled = useStore(store, (state) => state.isSkipEnabled);
  const { setSpeed, toggleSkip } = store.getState();

  return (
    <ChipRow style={styles.row}>
      {PLAYBACK_SPEEDS.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={t('replay.speedValue', { value })}
          isSelected={value === speed}
          onPress={() => setSpeed(value)}
        />
      ))}
      <Chip
        role="checkbox"
        label={t('replay.skipStill')}
        isSelected={isSkipEnabled}
        onPress={toggleSkip}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
