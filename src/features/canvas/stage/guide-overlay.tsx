import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyGuideTransform } from '@/lib/geometry/transform';
import { getGuidePaths, type PointProjection } from '@/lib/guide/guide-paths';
import type { GuideTransform } from '@/models/guide';
import { useCanvas, useSessionStore } from '../canvas-context';
import { type GuideStroke, ProjectedGuide } from './projected-guide';
import { useProjectedValue } from './use-projected-value';

/** The draft's guide, on the sheet. */
export function GuideOverlay(stroke: GuideStroke) {
  const { t } = useTranslation();
  const { geometry } = useCanvas().initialDraft;
  const opacity = useSessionStore(({ guideState }) => (guideState.hidden ? 0 : guideState.opacity));
  const visibleElementCount = useSessionStore((state) => state.guideState.visibleElementCount);

  const projectPaths = useCallback(
    (projectPoint: PointProjection, transform: GuideTransform) =>
      getGuidePaths(geometry, (point) => projectPoint(applyGuideTransform(transform, point))),
    [geometry],
  );
  const paths = useProjectedValue(projectPaths);

  // Opacity is on the view, because an SVG group with opacity allocates a bitmap on each redraw.
  return (
    <View
      accessible
      role="img"
      aria-label={t('canvas.guide')}
      aria-hidden={opacity === 0}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      <ProjectedGuide
        pathTestID="guide-path"
        geometry={geometry}
        paths={paths}
        visibleElementCount={visibleElementCount}
        {...stroke}
      />
    </View>
  );
}
