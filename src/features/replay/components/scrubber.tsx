import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { SliderControl } from '@/components/slider-control';
import { Typography } from '@/components/typography';
import type { Timeline } from '@/lib/replay/timeline';
import { formatElapsedTime } from '@/lib/timer';
import type { PlaybackStore } from '../playback-store';
import { ScrubberTrack } from './scrubber-track';

/** A screen reader crosses the track in at most this many actions. */
const ACCESSIBILITY_STEP_COUNT = 20;

export function Scrubber({ store, timeline }: { store: PlaybackStore; timeline: Timeline }) {
  const { t } = useTranslation();
  const { updateScrub, endScrub } = store.getState();
  const positionSec = useStore(store, (state) => millisecondsToSeconds(state.positionMs));
  const durationSec = millisecondsToSeconds(timeline.durationMs);
  const position = formatElapsedTime(positionSec);
  const duration = formatElapsedTime(durationSec);

  return (
    <View>
      <SliderControl
        accessibilityLabel={t('replay.position')}
        valueText={t('common.valueOfMaximum', { value: position, maximum: duration })}
        value={secondsToMilliseconds(positionSec)}
        minimum={0}
        maximum={timeline.durationMs}
        step={1}
        accessibilityStep={secondsToMilliseconds(Math.ceil(durationSec / ACCESSIBILITY_STEP_COUNT))}
        onChange={updateScrub}
        onChangeEnd={endScrub}
      >
        <ScrubberTrack store={store} timeline={timeline} />
      </SliderControl>
      <View aria-hidden style={styles.times}>
        <Typography variant="label" color="textSecondary">
          {position}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {duration}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -theme.spacing[1],
    paddingHorizontal: theme.spacing[3],
    pointerEvents: 'none',
  },
}));
