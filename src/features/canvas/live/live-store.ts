import { createStore } from 'zustand/vanilla';
import { getMaxCornerDistance, matchCornerOrder } from '@/lib/tracking/corners';
import type { Quad } from '@/models/geometry';
import type { Draft } from '@/models/records';
import type { TrackingStatus } from '@/models/tracking';
import type { PoseListener } from '@/services/camera/camera';
import type { SessionState } from '../session/session-store';
import { clampZoom, type FrameZoom, IDENTITY_ZOOM, rescaleZoom } from './frame-zoom';
import { getDefaultSheetCorners, orientSheetCorners, turnSheetCorners } from './sheet-orientation';

/** A fraction of the frame, less than a pixel on a phone. A smaller movement is not redrawn. */
const MIN_CORNER_MOVEMENT = 0.0005;
/** Longer than the 600 ms for which the tracker reports 'unstable' before each 'lost'. */
const STATUS_DEBOUNCE_MS = 700;

export type LiveState = {
  /** `null` while the camera is off, and until its tracker first reports. */
  status: TrackingStatus | null;
  /** `status` without brief changes between 'tracking' and 'unstable', which can last one frame. */
  debouncedStatus: TrackingStatus | null;
  /** Fractions of the camera frame, clockwise from the page's top left corner. */
  sheetCorners: Quad;
  /** Whether the user has set `sheetCorners`, so that no pose moves them. */
  hasManualCorners: boolean;
  /** Whether a sheet has been tracked since the camera started or last lost it. */
  isSheetFound: boolean;
  /** Increases when the tracker must discard its pose. */
  redetectionCount: number;
  zoom: FrameZoom;
  isTorchEnabled: boolean;
  isFocusLocked: boolean;
  isStaticOfferDismissed: boolean;

  /** Only a 'tracking' pose moves `sheetCorners`; the other statuses hold the last one. */
  applyPose: PoseListener;
  setStatus(status: TrackingStatus | null): void;
  /** Called on each frame of a drag, and does not save; call `saveManualCorners` at its end. */
  setManualCorners(corners: Quad): void;
  saveManualCorners(): void;
  /** Discards manual corners and the tracker's pose. The guide stays until a sheet is found. */
  redetectSheet(): void;
  turnSheet(): void;
  setZoom(zoom: FrameZoom): void;
  setZoomScale(scale: number): void;
  resetZoom(): void;
  toggleTorch(): void;
  toggleFocusLock(): void;
  dismissStaticOffer(): void;
};

export type LiveStore = ReturnType<typeof createLiveStore>;

/** Returns the status to show, which is not the tracker's while the corners are manual. */
export function selectSheetStatus({ debouncedStatus, hasManualCorners }: LiveState) {
  return hasManualCorners ? 'manual' : debouncedStatus;
}

function hasPose(status: TrackingStatus | null): boolean {
  return status === 'tracking' || status === 'unstable';
}

function getNextCorners(state: LiveState, trackedCorners: Quad, paperAspect: number): Quad {
  const { sheetCorners, isSheetFound } = state;
  const corners = isSheetFound
    ? matchCornerOrder(trackedCorners, sheetCorners)
    : orientSheetCorners(trackedCorners, sheetCorners, paperAspect);
  const hasMoved = getMaxCornerDistance(corners, sheetCorners) >= MIN_CORNER_MOVEMENT;
  return hasMoved ? corners : sheetCorners;
}

export function createLiveStore({ page, layer }: Draft, saveDraft: SessionState['saveDraft']) {
  let debounceTimeoutId: ReturnType<typeof setTimeout> | undefined;

  return createStore<LiveState>()((set, get) => ({
    status: null,
    debouncedStatus: null,
    sheetCorners: layer.manualCorners ?? getDefaultSheetCorners(page.paperAspect),
    hasManualCorners: layer.manualCorners !== undefined,
    isSheetFound: false,
    redetectionCount: 0,
    zoom: IDENTITY_ZOOM,
    isTorchEnabled: false,
    isFocusLocked: false,
    isStaticOfferDismissed: layer.isStaticOfferDismissed ?? false,

    applyPose(corners, status) {
      get().setStatus(status);
      if (!corners || status !== 'tracking' || get().hasManualCorners) return;
      set({ sheetCorners: getNextCorners(get(), corners, page.paperAspect), isSheetFound: true });
    },

    setStatus(status) {
      if (status === get().status) return;
      set({ status, isSheetFound: get().isSheetFound && hasPose(status) });

      clearTimeout(debounceTimeoutId);
      if (hasPose(status) && hasPose(get().debouncedStatus)) {
        debounceTimeoutId = setTimeout(() => set({ debouncedStatus: status }), STATUS_DEBOUNCE_MS);
      } else {
        set({ debouncedStatus: status });
      }
    },

    setManualCorners(sheetCorners) {
      set({ sheetCorners, hasManualCorners: true, isStaticOfferDismissed: true });
    },

    saveManualCorners() {
      const { sheetCorners, hasManualCorners, isStaticOfferDismissed } = get();
      const manualCorners = hasManualCorners ? sheetCorners : undefined;
      saveDraft({ manualCorners, isStaticOfferDismissed });
    },

    redetectSheet() {
      const redetectionCount = get().redetectionCount + 1;
      set({ hasManualCorners: false, isSheetFound: false, redetectionCount });
      get().saveManualCorners();
    },

    turnSheet() {
      set({ sheetCorners: turnSheetCorners(get().sheetCorners, page.paperAspect) });
      get().saveManualCorners();
    },

    setZoom: (zoom) => set({ zoom: clampZoom(zoom) }),
    setZoomScale: (scale) => get().setZoom(rescaleZoom(get().zoom, scale)),
    resetZoom: () => set({ zoom: IDENTITY_ZOOM }),
    toggleTorch: () => set({ isTorchEnabled: !get().isTorchEnabled }),
    toggleFocusLock: () => set({ isFocusLocked: !get().isFocusLocked }),

    dismissStaticOffer() {
      set({ isStaticOfferDismissed: true });
      saveDraft({ isStaticOfferDismissed: true });
    },
  }));
}
