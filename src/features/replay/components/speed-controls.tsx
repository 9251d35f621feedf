import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { ChoiceGroup } from '@/components/choice-group';
import { PLAYBACK_SPEEDS, type PlaybackStore } from '../playback-store';

export function SpeedControls({ store }: { store: PlaybackStore }) {
  const { t } = useTranslation();
  const speed = useStore(store, (state) => state.speed);
  const isSkipEnabled = useStore(store, (state) => state.isSkipEnabled);
  const { setSpeed, toggleSkip } = store.getState();

  return (
    <ChipRow style={styles.row}>
      <ChoiceGroup
        accessibilityLabel={t('replay.speed')}
        options={PLAYBACK_SPEEDS.map((value) => ({
          value,
          label: t('replay.speedValue', { value }),
        }))}
        selectedValue={speed}
        onSelect={setSpeed}
      />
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
