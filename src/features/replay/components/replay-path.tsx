import { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { AnimatedPath } from '@/components/animated-path';
import { clampNumber } from '@/lib/geometry/number';
import { REGION_OPACITY } from '@/lib/guide/guide-paths';
import type { DrawInPath } from '@/lib/replay/draw-in-paths';
import { PAPER_COLORS } from '@/styles/tokens';

type ReplayPathProps = { path: DrawInPath; drawnFraction: SharedValue<number> };

/** One shape of the guide. During its part of the draw-in, a stroke grows and a fill fades in. */
export function ReplayPath({ path, drawnFraction }: ReplayPathProps) {
  const { kind, pathData, strokeWidth, dashLength, startFraction, endFraction } = path;
  const fillOpacity = kind === 'region' ? REGION_OPACITY : 1;

  const animatedProps = useAnimatedProps(() => {
    const exactProgress = (drawnFraction.get() - startFraction) / (endFraction - startFraction);
    const progress = clampNumber(exactProgress, 0, 1);
    return {
      fillOpacity: fillOpacity * progress,
      strokeDashoffset: dashLength * (1 - progress),
      // A dash of zero length would still draw its round cap.
      strokeOpacity: progress > 0 ? 1 : 0,
    };
  });

  if (kind !== 'stroke') {
    return (
      <AnimatedPath animatedProps={animatedProps} d={pathData} fill={PAPER_COLORS.guideStroke} />
    );
  }
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      d={pathData}
      fill="none"
      stroke={PAPER_COLORS.guideStroke}
      strokeWidth={strokeWidth}
      strokeDasharray={[dashLength, dashLength]}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
