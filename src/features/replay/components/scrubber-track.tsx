import { memo } from 'react';
import { StyleSheet as NativeStyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SliderFill, SliderThumb, TRACK_HEIGHT } from '@/components/slider-control';
import { getMarkerTicks, getPauseGaps } from '@/lib/replay/scrubber-marks';
import type { Timeline } from '@/lib/replay/timeline';
import { usePlaybackValue } from '../hooks/use-playback-value';
import type { PlaybackState, PlaybackStore } from '../playback-store';

const TICK_WIDTH = 2;
const GAP_DASH_PATTERN = [1.5, 3.5];
const PROGRESS_STYLE = { position: 'absolute', height: '100%', justifyContent: 'center' } as const;

const selectPositionMs = (state: PlaybackState) => state.positionMs;

function PauseGaps({ timeline }: { timeline: Timeline }) {
  const { colors } = useUnistyles().theme;

  return (
    <Svg width="100%" height="100%" style={NativeStyleSheet.absoluteFill}>
      {getPauseGaps(timeline).map(({ startPercent, endPercent }) => {
        const line = { x1: `${startPercent}%`, x2: `${endPercent}%`, y1: '50%', y2: '50%' };
        return (
          <G key={startPercent} testID="pause-gap" strokeWidth={TRACK_HEIGHT}>
            <Line {...line} stroke={colors.background} />
            <Line {...line} stroke={colors.textSecondary} strokeDasharray={GAP_DASH_PATTERN} />
          </G>
        );
      })}
    </Svg>
  );
}

type ScrubberTrackProps = { store: PlaybackStore; timeline: Timeline };

/** The fill, pause gaps, marker ticks and thumb. It renders once, and follows the position. */
export const ScrubberTrack = memo(function ScrubberTrack({ store, timeline }: ScrubberTrackProps) {
  const { durationMs } = timeline;
  const positionMs = usePlaybackValue(store, selectPositionMs);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${(100 * positionMs.get()) / durationMs}%`,
  }));

  return (
    <>
      <Animated.View style={[PROGRESS_STYLE, widthStyle]}>
        <SliderFill position="100%" />
      </Animated.View>
      <PauseGaps timeline={timeline} />
      {getMarkerTicks(timeline).map((percent) => (
        <View key={percent} testID="marker-tick" style={[styles.tick, { left: `${percent}%` }]} />
      ))}
      <Animated.View style={[PROGRESS_STYLE, widthStyle]}>
        <SliderThumb position="100%" />
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  tick: {
    position: 'absolute',
    bottom: theme.spacing[3],
    width: TICK_WIDTH,
    height: theme.spacing[3],
    marginLeft: -TICK_WIDTH / 2,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.accentText,
  },
}));
