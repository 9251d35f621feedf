import { memo, useMemo } from 'react';
import { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { AnimatedPath } from '@/components/animated-path';
import { type GuidePath, getGuidePaths, REGION_OPACITY } from '@/lib/guide/guide-paths';
import type { GuideGeometry } from '@/models/guide-geometry';

export type GuideStroke = {
  color: string;
  /** Multiplies stroke widths. */
  strokeScale?: number;
};

type ProjectedPathProps = GuideStroke & {
  paths: SharedValue<GuidePath[]>;
  pathTestID: string;
  index: number;
  kind: GuidePath['kind'];
};

function ProjectedPath({
  paths,
  pathTestID,
  index,
  kind,
  color,
  strokeScale = 1,
}: ProjectedPathProps) {
  const animatedProps = useAnimatedProps(() => {
    const { pathData, strokeWidth } = paths.get()[index];
    return { d: pathData, strokeWidth: strokeWidth * strokeScale };
  });

  return (
    <AnimatedPath
      testID={pathTestID}
      animatedProps={animatedProps}
      fill={kind === 'stroke' ? 'none' : color}
      fillOpacity={kind === 'region' ? REGION_OPACITY : 1}
      stroke={kind === 'stroke' ? color : 'none'}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type ProjectedGuideProps = GuideStroke & {
  geometry: GuideGeometry;
  /** The result of `getGuidePaths` for `geometry`, in viewport points. */
  paths: SharedValue<GuidePath[]>;
  pathTestID: string;
  visibleElementCount: number | null;
};

/** Fills the viewport with a guide whose shapes follow `paths` without a React render. */
export const ProjectedGuide = memo(function ProjectedGuide({
  geometry,
  visibleElementCount,
  ...pathProps
}: ProjectedGuideProps) {
  // The order and kinds of the paths are the same under every projection.
  const paperPaths = useMemo(() => getGuidePaths(geometry, (point) => point), [geometry]);
  const elementCount = visibleElementCount ?? geometry.elements.length;

  return (
    <Svg width="100%" height="100%">
      {paperPaths.map(
        ({ key, kind, elementIndex }, index) =>
          elementIndex < elementCount && (
            <ProjectedPath key={key} index={index} kind={kind} {...pathProps} />
          ),
      )}
    </Svg>
  );
});
