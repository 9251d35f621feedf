import { createStore } from 'zustand/vanilla';
import { getMaxCornerDistance, matchCornerOrder } from '@/lib/tracking/corners';
import type { Quad } from '@/models/geometry';
import type { Draft } from '@/models/records';
import type { TrackingStatus } from '@/models/tracking';
import type { PoseListener } from '@/services/camera/camera';
import { getDefaultSheetCorners, orientSheetCorners } from './sheet-orientation';

/** A fraction of the frame, less than a pixel on a phone. A smaller movement is not redrawn. */
const MIN_CORNER_MOVEMENT = 0.0005;

export type LiveState = {
  /** `null` while the camera is off, and until its tracker first reports. */
  status: TrackingStatus | null;
  /** Fractions of the camera frame, clockwise from the page's top left corner. */
  sheetCorners: Quad;
  /** Whether a sheet has been tracked since the camera started or last lost it. */
  isSheetFound: boolean;
  isStaticOfferDismissed: boolean;
  /** Only a 'tracking' pose moves `sheetCorners`; the other statuses hold the last one. */
  applyPose: PoseListener;
  clearStatus(): void;
  dismissStaticOffer(): void;
};

export type LiveStore = ReturnType<typeof createLiveStore>;

export function createLiveStore({ page }: Draft) {
  return createStore<LiveState>()((set, get) => {
    function getNextCorners(trackedCorners: Quad): Quad {
      const { sheetCorners, isSheetFound } = get();
      const corners = isSheetFound
        ? matchCornerOrder(trackedCorners, sheetCorners)
        : orientSheetCorners(trackedCorners, sheetCorners, page.paperAspect);
      const hasMoved = getMaxCornerDistance(corners, sheetCorners) >= MIN_CORNER_MOVEMENT;
      return hasMoved ? corners : sheetCorners;
    }

    return {
      status: null,
      sheetCorners: getDefaultSheetCorners(page.paperAspect),
      isSheetFound: false,
      isStaticOfferDismissed: false,

      applyPose(corners, status) {
        if (corners && status === 'tracking') {
          set({ status, sheetCorners: getNextCorners(corners), isSheetFound: true });
        } else {
          set({ status, isSheetFound: get().isSheetFound && status !== 'lost' });
        }
      },

      clearStatus: () => set({ status: null, isSheetFound: false }),
      dismissStaticOffer: () => set({ isStaticOfferDismissed: true }),
    };
  });
}
