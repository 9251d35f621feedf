import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { applyGuideTransform, applyTransform } from '@/lib/geometry/transform';
import { type GuidePath, getGuidePaths, REGION_OPACITY } from '@/lib/guide/guide-paths';
import { IDENTITY_TRANSFORM, type Point, type Transform } from '@/models/geometry';
import { type GuideTransform, INITIAL_GUIDE_STATE } from '@/models/guide';
import { type GuideGeometry, UNITS_PER_PAPER_WIDTH } from '@/models/guide-geometry';
import { PAPER_COLORS } from '@/styles/tokens';

/** Elements take the colours of their kind in turn. */
export type GuidePalette = {
  strokeColors: readonly string[];
  regionColors: readonly string[];
  regionOpacity: number;
};

export const DEFAULT_GUIDE_PALETTE: GuidePalette = {
  strokeColors: [PAPER_COLORS.guideStroke],
  regionColors: [PAPER_COLORS.guideStroke],
  regionOpacity: REGION_OPACITY,
};

type GuideAppearance = {
  palette?: GuidePalette;
  /** Multiplies stroke widths. Small previews need heavier strokes to stay legible. */
  strokeScale?: number;
};

/** Draws one projected shape. It must be inside an `Svg`. */
export function GuidePathView({
  path,
  palette = DEFAULT_GUIDE_PALETTE,
  strokeScale = 1,
}: GuideAppearance & { path: GuidePath }) {
  const colors = path.kind === 'region' ? palette.regionColors : palette.strokeColors;
  const color = colors[path.elementIndex % colors.length];

  if (path.kind !== 'stroke') {
    const fillOpacity = path.kind === 'region' ? palette.regionOpacity : 1;
    return <Path d={path.pathData} fill={color} fillOpacity={fillOpacity} />;
  }
  return (
    <Path
      d={path.pathData}
      fill="none"
      stroke={color}
      strokeWidth={path.strokeWidth * strokeScale}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

type GuideViewProps = GuideAppearance & {
  geometry: GuideGeometry;
  paperAspect: number;
  transform?: GuideTransform;
  alignTransform?: Transform;
};

/** Draws a guide, without a paper fill, over a parent that has the shape of the sheet. */
export const GuideView = memo(function GuideView({
  geometry,
  paperAspect,
  transform = INITIAL_GUIDE_STATE.transform,
  alignTransform = IDENTITY_TRANSFORM,
  ...appearance
}: GuideViewProps) {
  const width = UNITS_PER_PAPER_WIDTH;
  const height = width / paperAspect;

  function projectPoint(point: Point): Point {
    const { x, y } = applyTransform(alignTransform, applyGuideTransform(transform, point));
    return { x: x * width + width / 2, y: y * width + height / 2 };
  }

  return (
    <Svg
      testID="guide"
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      {getGuidePaths(geometry, projectPoint).map((path) => (
        <GuidePathView key={path.key} path={path} {...appearance} />
      ))}
    </Svg>
  );
});
