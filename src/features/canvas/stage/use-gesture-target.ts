import { useMemo } from 'react';
import type { TransformTarget } from '@/lib/geometry/touch-transform';
import { useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import type { ControlPanel } from '../controls/controls-store';
import type { Canvas } from '../create-canvas';
import { MAGNIFICATION_RANGE } from '../live/frame-zoom';
import type { SessionState } from '../session/session-store';
import { SCALE_RANGE } from './guide-transform';
import { getPaperPoint, getViewportOffset } from './sheet-projection';

type TargetFactory = (canvas: Canvas) => TransformTarget;

function createGuideTarget({ initialDraft, sessionStore, stageStore }: Canvas): TransformTarget {
  return {
    scaleRange: SCALE_RANGE,
    mapTouch: (touch) => getPaperPoint(stageStore.getState(), initialDraft.page.paperAspect, touch),
    getTransform: () => sessionStore.getState().guideState.transform,
    onChange: sessionStore.getState().setTransform,
    onChangeEnd: sessionStore.getState().saveDraft,
  };
}

function createOverlayTarget({
  initialDraft,
  alignmentStore,
  stageStore,
}: Canvas): TransformTarget {
  return {
    scaleRange: SCALE_RANGE,
    mapTouch: (touch) => getPaperPoint(stageStore.getState(), initialDraft.page.paperAspect, touch),
    getTransform: () => alignmentStore.getState().overlayTransform,
    onChange: alignmentStore.getState().updateOverlayTransform,
    onChangeEnd: alignmentStore.getState().saveAlignment,
  };
}

function createZoomTarget({ liveStore, stageStore }: Canvas): TransformTarget {
  return {
    scaleRange: MAGNIFICATION_RANGE,
    isRotationLocked: true,
    mapTouch: (touch) => getViewportOffset(stageStore.getState(), touch),
    getTransform: () => ({ ...liveStore.getState().zoom, rotation: 0 }),
    onChange: liveStore.getState().setZoom,
    // The zoom is not saved.
    onChangeEnd: () => {},
  };
}

function selectTargetFactory(
  panel: ControlPanel,
  { mode, guideState }: SessionState,
): TargetFactory | null {
  switch (panel) {
    case 'folded':
    case 'corners':
    case 'referencePoints':
      return null;
    case 'alignment':
    case 'alignmentPosition':
      return createOverlayTarget;
    default:
      if (guideState.locked) return mode === 'live' ? createZoomTarget : null;
      return guideState.hidden ? null : createGuideTarget;
  }
}

/** Returns what the stage's gesture moves: the guide, the previous layer, the zoom or nothing. */
export function useGestureTarget(): TransformTarget | null {
  const canvas = useCanvas();
  const panel = useControlsStore((state) => state.panel);
  const createTarget = useSessionStore((state) => selectTargetFactory(panel, state));

  return useMemo(() => createTarget?.(canvas) ?? null, [canvas, createTarget]);
}
