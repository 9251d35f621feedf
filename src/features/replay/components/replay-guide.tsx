import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { PaperView } from '@/components/paper-view';
import { TransformedSheet } from '@/components/transformed-sheet';
import { getDrawInPaths } from '@/lib/replay/draw-in-paths';
import { type GuideGeometry, UNITS_PER_PAPER_WIDTH } from '@/models/guide-geometry';
import { usePlaybackValue } from '../hooks/use-playback-value';
import type { PlaybackState, PlaybackStore } from '../playback-store';
import { ReplayPath } from './replay-path';

const OVERSAMPLING = 1.5;

const selectTransform = ({ frame }: PlaybackState) => frame.guideState.transform;
const selectDrawnFraction = ({ frame }: PlaybackState) => frame.drawnFraction;
const selectOpacity = ({ frame: { guideState } }: PlaybackState) =>
  guideState.hidden ? 0 : guideState.opacity;

type ReplayGuideProps = { store: PlaybackStore; geometry: GuideGeometry; paperAspect: number };

/** The sheet and its guide. Movement, opacity and the draw-in cause no React render. */
export function ReplayGuide({ store, geometry, paperAspect }: ReplayGuideProps) {
  const { t } = useTranslation();
  const paths = useMemo(() => getDrawInPaths(geometry), [geometry]);
  const isHidden = useStore(store, ({ frame }) => frame.guideState.hidden);
  const elementCount = useStore(
    store,
    ({ frame }) => frame.guideState.visibleElementCount ?? geometry.elements.length,
  );
  const transform = usePlaybackValue(store, selectTransform);
  const drawnFraction = usePlaybackValue(store, selectDrawnFraction);
  const opacity = usePlaybackValue(store, selectOpacity);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const width = UNITS_PER_PAPER_WIDTH;
  const height = width / paperAspect;

  return (
    <PaperView
      accessible
      role="img"
      aria-label={t(isHidden ? 'replay.guideHidden' : 'replay.guideShown')}
      paperAspect={paperAspect}
    >
      <Animated.View testID="replay-guide" style={[StyleSheet.absoluteFill, opacityStyle]}>
        <TransformedSheet transform={transform} oversampling={OVERSAMPLING}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          >
            {paths
              .filter((path) => path.elementIndex < elementCount)
              .map((path) => (
                <ReplayPath key={path.key} path={path} drawnFraction={drawnFraction} />
              ))}
          </Svg>
        </TransformedSheet>
      </Animated.View>
    </PaperView>
  );
}
