import { createStore } from 'zustand/vanilla';
import { normalizeAngle } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import { applyTransform, invertTransform } from '@/lib/geometry/transform';
import { IDENTITY_TRANSFORM, type Point, type Transform } from '@/models/geometry';
import type { Draft } from '@/models/records';
import type { SessionState } from '../session/session-store';
import {
  fitReferencePoint,
  getDefaultReferencePoints,
  type ReferenceIndex,
  type ReferencePoints,
} from './reference-points';

const INITIAL_OVERLAY_OPACITY = 0.5;
/** In paper widths. Nearer points would turn a slight drag into a large rotation. */
const MIN_REFERENCE_DISTANCE = 0.1;

export type AlignmentState = {
  /** Maps the page's coordinates to this layer's paper: the inverse of its `alignTransform`. */
  overlayTransform: Transform;
  overlayOpacity: number;
  referencePoints: ReferencePoints;
  hasManualReferencePoints: boolean;

  // These three are called on each frame of a drag and do not save; call `saveAlignment` at its end.
  updateOverlayTransform(changes: Partial<Transform>): void;
  /** Moves a reference point to `paperPoint`, and the previous layer with it. */
  alignReferencePoint(index: ReferenceIndex, paperPoint: Point): void;
  setOverlayOpacity(opacity: number): void;

  /** Moves a reference point to the part of the previous layer that lies on `paperPoint`. */
  setReferencePoint(index: ReferenceIndex, paperPoint: Point): void;
  resetAlignment(): void;
  saveAlignment(): void;
};

/** Where the previous layer lies on the paper of an added layer. */
export function createAlignmentStore({ page, layer }: Draft, saveDraft: SessionState['saveDraft']) {
  const defaultReferences = {
    referencePoints: getDefaultReferencePoints(page.paperAspect),
    hasManualReferencePoints: false,
  };

  return createStore<AlignmentState>()((set, get) => ({
    overlayTransform: invertTransform(layer.alignTransform),
    overlayOpacity: layer.overlayOpacity ?? INITIAL_OVERLAY_OPACITY,
    ...defaultReferences,

    updateOverlayTransform(changes) {
      const transform = { ...get().overlayTransform, ...changes };
      set({ overlayTransform: { ...transform, rotation: normalizeAngle(transform.rotation) } });
    },

    alignReferencePoint(index, paperPoint) {
      const { overlayTransform, referencePoints, updateOverlayTransform } = get();
      updateOverlayTransform(
        fitReferencePoint(overlayTransform, referencePoints, index, paperPoint),
      );
    },

    setReferencePoint(index, paperPoint) {
      const referencePoints: ReferencePoints = [...get().referencePoints];
      referencePoints[index] = applyTransform(invertTransform(get().overlayTransform), paperPoint);
      if (getDistance(...referencePoints) < MIN_REFERENCE_DISTANCE) return;
      set({ referencePoints, hasManualReferencePoints: true });
    },

    setOverlayOpacity: (overlayOpacity) => set({ overlayOpacity }),

    resetAlignment() {
      set({ overlayTransform: IDENTITY_TRANSFORM, ...defaultReferences });
      saveDraft({ alignTransform: IDENTITY_TRANSFORM });
    },

    saveAlignment() {
      const { overlayTransform, overlayOpacity } = get();
      saveDraft({ alignTransform: invertTransform(overlayTransform), overlayOpacity });
    },
  }));
}
