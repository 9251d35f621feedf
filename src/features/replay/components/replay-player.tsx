import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { AspectFit } from '@/components/aspect-fit';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { createTimeline } from '@/lib/replay/timeline';
import type { GuideGeometry } from '@/models/guide-geometry';
import type { TraceEvent } from '@/models/trace-event';
import { createPlaybackStore } from '../playback-store';
import { PlaybackLoop } from './playback-loop';
import { ReplayCaption } from './replay-caption';
import { ReplayGuide } from './replay-guide';
import { Scrubber } from './scrubber';
import { SpeedControls } from './speed-controls';
import { TransportControls } from './transport-controls';

/** With less room than this, in points, the screen scrolls. */
const MIN_PICTURE_HEIGHT = 220;

type ReplayPlayerProps = {
  /** Read once, on mount. Must not be empty. */
  events: readonly TraceEvent[];
  geometry: GuideGeometry;
  paperAspect: number;
};

export function ReplayPlayer({ events, geometry, paperAspect }: ReplayPlayerProps) {
  const isMotionReduced = useIsMotionReduced();
  const [timeline] = useState(() => createTimeline(events));
  const [store] = useState(() => createPlaybackStore(timeline, isMotionReduced));
  const isPlaying = useStore(store, (state) => state.isPlaying);

  return (
    <>
      {isPlaying && <PlaybackLoop store={store} />}
      <AspectFit aspect={paperAspect} style={styles.picture}>
        <ReplayGuide store={store} geometry={geometry} paperAspect={paperAspect} />
      </AspectFit>
      <View>
        <ReplayCaption store={store} />
        <Scrubber store={store} timeline={timeline} />
        <TransportControls store={store} hasMarkers={timeline.markerTimesMs.length > 0} />
      </View>
      <SpeedControls store={store} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { minHeight: MIN_PICTURE_HEIGHT },
});
