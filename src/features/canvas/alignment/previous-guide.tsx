import { useCallback } from 'react';
import { applyGuideTransform, applyTransform } from '@/lib/geometry/transform';
import { getGuidePaths, type PointProjection } from '@/lib/guide/guide-paths';
import { INITIAL_GUIDE_STATE } from '@/models/guide';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { useAlignmentStore } from '../canvas-context';
import { ProjectedGuide } from '../stage/projected-guide';
import { useProjectedValue } from '../stage/use-projected-value';

export function PreviousGuide({ layer }: { layer: Layer }) {
  const { id, alignTransform } = layer;
  const geometry = useJournalStore((state) => state.readGeometry(id));
  const { transform } = useJournalStore(
    (state) => state.readGuideParams(id) ?? INITIAL_GUIDE_STATE,
  );
  const overlayTransform = useAlignmentStore((state) => state.overlayTransform);

  const projectPaths = useCallback(
    (projectPoint: PointProjection) => {
      if (!geometry) return [];
      return getGuidePaths(geometry, (point) => {
        const pagePoint = applyTransform(alignTransform, applyGuideTransform(transform, point));
        return projectPoint(applyTransform(overlayTransform, pagePoint));
      });
    },
    [geometry, transform, alignTransform, overlayTransform],
  );
  const paths = useProjectedValue(projectPaths);
  if (!geometry) return null;

  return (
    <ProjectedGuide
      pathTestID="previous-guide-path"
      geometry={geometry}
      paths={paths}
      visibleElementCount={null}
      color={CANVAS_COLORS.previousGuide}
    />
  );
}
