import type { Draft } from '@/models/records';
import type { Clock } from '@/services/clock';
import type { Stores } from '@/store/create-stores';
import { createAlignmentStore } from './alignment/alignment-store';
import { type ControlsStore, createControlsStore, isLivePanel } from './controls/controls-store';
import { createLiveStore, type LiveStore } from './live/live-store';
import { createSessionStore, type SessionStore } from './session/session-store';
import { createStageStore } from './stage/stage-store';

export type Canvas = ReturnType<typeof createCanvas>;

/** The stores share one lifetime, so the subscription is never removed. */
function connectStores(
  sessionStore: SessionStore,
  liveStore: LiveStore,
  controlsStore: ControlsStore,
): void {
  sessionStore.subscribe(({ mode, guideState }, previousState) => {
    // A pinch moves an unlocked guide, and could no longer undo a magnification.
    if (previousState.guideState.locked && !guideState.locked) liveStore.getState().resetZoom();

    const { panel, closePanel } = controlsStore.getState();
    if (mode === 'static' && isLivePanel(panel)) closePanel();
  });
}

/** Creates the state of one Canvas screen. */
export function createCanvas(draft: Draft, clock: Clock, stores: Stores) {
  const { draftStore, journalStore, overlayStore } = stores;
  const previousLayer = journalStore
    .getState()
    .readPageLayers(draft.page.id)
    .filter(({ index, status }) => index < draft.layer.index && status === 'complete')
    .at(-1);
  const isFirstOpening = draft.events.length === 0;

  const sessionStore = createSessionStore(draft, clock, draftStore.getState().updateDraft);
  const { saveDraft } = sessionStore.getState();
  const liveStore = createLiveStore(draft, saveDraft);
  const controlsStore = createControlsStore(
    previousLayer && isFirstOpening ? 'alignment' : 'drawing',
  );
  connectStores(sessionStore, liveStore, controlsStore);
  // A panel's buttons appear under the finger that opened it, so they need the double-tap guard.
  controlsStore.subscribe(({ panel }, previousState) => {
    if (panel !== previousState.panel) overlayStore.getState().recordTransition();
  });

  return {
    /** The draft when the Canvas mounted. Its ids, page and geometry do not change afterwards. */
    initialDraft: draft,
    /** The top complete layer under the draft. Only an added layer has one. */
    previousLayer,
    sessionStore,
    liveStore,
    controlsStore,
    stageStore: createStageStore(),
    alignmentStore: createAlignmentStore(draft, saveDraft),
  };
}
