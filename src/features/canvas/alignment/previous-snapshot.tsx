import { useCallback } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { SnapshotImage } from '@/components/page-preview/snapshot-image';
import type { SnapshotSource } from '@/components/page-preview/use-snapshot-source';
import { fitTransform } from '@/lib/geometry/fit-transform';
import { getPaperQuad } from '@/lib/geometry/quad';
import { applyTransform } from '@/lib/geometry/transform';
import type { PointProjection } from '@/lib/guide/guide-paths';
import type { Layer } from '@/models/layer';
import { useAlignmentStore, useCanvas } from '../canvas-context';
import { useProjectedValue } from '../stage/use-projected-value';

/** The page's width before it is scaled onto the sheet, in points. It sets the decoded resolution. */
const PAGE_WIDTH = 600;

/**
 * Android drops perspective from a view's transform, so the photo takes the best-fitting move, scale
 * and rotation. Reference points that the user has set are fitted exactly, so that each stays on
 * its mark; otherwise the error is shared between the page's corners.
 */
export function PreviousSnapshot({ layer, source }: { layer: Layer; source: SnapshotSource }) {
  const { paperAspect } = useCanvas().initialDraft.page;
  const overlayTransform = useAlignmentStore((state) => state.overlayTransform);
  const manualPoints = useAlignmentStore((state) =>
    state.hasManualReferencePoints ? state.referencePoints : null,
  );

  const fitPage = useCallback(
    (projectPoint: PointProjection) => {
      const pagePoints = manualPoints ?? getPaperQuad(paperAspect);
      return fitTransform(
        pagePoints,
        pagePoints.map((point) => projectPoint(applyTransform(overlayTransform, point))),
      );
    },
    [manualPoints, overlayTransform, paperAspect],
  );
  const pageToViewport = useProjectedValue(fitPage);

  const animatedStyle = useAnimatedStyle(() => {
    const { tx, ty, scale, rotation } = pageToViewport.get();
    return {
      transform: [
        { translateX: tx },
        { translateY: ty },
        { rotate: `${rotation}rad` },
        { scale: scale / PAGE_WIDTH },
      ],
    };
  });

  const height = PAGE_WIDTH / paperAspect;
  const centeredOnOrigin = { left: -PAGE_WIDTH / 2, top: -height / 2, width: PAGE_WIDTH, height };

  return (
    <Animated.View
      testID="previous-snapshot"
      style={[{ position: 'absolute' }, centeredOnOrigin, animatedStyle]}
    >
      <SnapshotImage
        source={source}
        paperAspect={paperAspect}
        alignTransform={layer.alignTransform}
      />
    </Animated.View>
  );
}
