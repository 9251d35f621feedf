import { createStore } from 'zustand/vanilla';
import { applyEvent, areGuideStatesEqual } from '@/lib/event-log/apply-event';
import { getPauseReason } from '@/lib/event-log/pauses';
import { createTransformAction } from '@/lib/event-log/transform-action';
import { INITIAL_PROMPT_QUEUE, type PromptQueue } from '@/lib/prompts/prompt-queue';
import type { Transform } from '@/models/geometry';
import type { GuideState } from '@/models/guide';
import type { CanvasMode, LayerChanges } from '@/models/layer';
import type { Draft } from '@/models/records';
import type { TraceAction } from '@/models/trace-event';
import type { Clock } from '@/services/clock';
import type { DraftState } from '@/store/draft-store';
import { createSessionRecorder } from './session-recorder';

/** A marker that follows another within this interval is the second half of a double tap. */
const MIN_MARKER_INTERVAL_MS = 400;

export type SessionState = {
  guideState: GuideState;
  mode: CanvasMode;
  /** Whether the Canvas is the focused screen of an active app. */
  isInForeground: boolean;
  isPaused: boolean;
  /** The quiet timer's value at the last save, or `undefined` when the timer is off. */
  durationSec: number | undefined;
  /** Markers added since the Canvas mounted. */
  newMarkerCount: number;
  /** Selects the prompt card. It is not saved with the draft. */
  promptQueue: PromptQueue;

  // These two are called on each frame of a drag and do not save; call `saveDraft` at its end.
  setTransform(transform: Transform): void;
  setOpacity(opacity: number): void;

  toggleMirrored(): void;
  toggleLocked(): void;
  toggleHidden(): void;
  /** Shows the guide's first elements, or all of them for `null`. It also ends `hidden`. */
  setVisibleElementCount(visibleElementCount: number | null): void;
  togglePaused(): void;
  addMarker(): void;
  setMode(mode: CanvasMode): void;
  setPromptQueue(promptQueue: PromptQueue): void;
  enterForeground(): void;
  leaveForeground(): void;
  /** Writes the guide state, events and duration with `layerChanges`, unless nothing has changed. */
  saveDraft(layerChanges?: LayerChanges): void;
};

export type SessionStore = ReturnType<typeof createSessionStore>;

/** The state of one drawing. The guide changes only through logged events, so Replay matches it. */
export function createSessionStore(
  draft: Draft,
  clock: Clock,
  updateDraft: DraftState['updateDraft'],
) {
  const recorder = createSessionRecorder(draft, clock);
  let savedEvents = draft.events;
  let lastMarkerMs = -Infinity;

  return createStore<SessionState>()((set, get) => {
    function changeGuide(action: TraceAction): void {
      const guideState = applyEvent(get().guideState, action);
      if (areGuideStatesEqual(guideState, get().guideState)) return;
      recorder.recordAction(action);
      set({ guideState });
    }

    function saveDraft(layerChanges?: LayerChanges): void {
      const events = recorder.getEvents();
      const durationSec = recorder.getDurationSec();
      if (!layerChanges && events === savedEvents && durationSec === get().durationSec) return;

      const layer = { ...layerChanges, durationSec };
      updateDraft(draft.layer.id, { layer, guideState: get().guideState, events });
      savedEvents = events;
      set({ durationSec });
    }

    return {
      guideState: draft.guideParams,
      mode: draft.layer.mode,
      isInForeground: false,
      isPaused: getPauseReason(draft.events) === 'user',
      durationSec: recorder.getDurationSec(),
      newMarkerCount: 0,
      promptQueue: INITIAL_PROMPT_QUEUE,
      saveDraft,

      setTransform(nextTransform) {
        const { transform, locked } = get().guideState;
        if (!locked) changeGuide(createTransformAction(transform, nextTransform));
      },

      setOpacity: (opacity) => changeGuide({ type: 'opacity', payload: { opacity } }),

      toggleMirrored() {
        const { transform, locked } = get().guideState;
        if (locked) return;
        changeGuide({ type: 'mirror', payload: { mirrored: !transform.mirrored } });
        saveDraft();
      },

      toggleLocked() {
        changeGuide({ type: 'lock', payload: { locked: !get().guideState.locked } });
        saveDraft();
      },

      toggleHidden() {
        const { hidden, visibleElementCount } = get().guideState;
        if (hidden) changeGuide({ type: 'show', payload: { visibleElementCount } });
        else changeGuide({ type: 'hide', payload: {} });
        saveDraft();
      },

      setVisibleElementCount(visibleElementCount) {
        changeGuide({ type: 'show', payload: { visibleElementCount } });
        saveDraft();
      },

      togglePaused() {
        if (get().isPaused) recorder.recordAction({ type: 'resume', payload: {} });
        else recorder.recordAction({ type: 'pause', payload: { reason: 'user' } });
        saveDraft();
        set({ isPaused: !get().isPaused });
      },

      addMarker() {
        if (clock.getMonotonicMs() - lastMarkerMs < MIN_MARKER_INTERVAL_MS) return;
        lastMarkerMs = clock.getMonotonicMs();
        recorder.recordAction({ type: 'marker', payload: {} });
        saveDraft();
        set({ newMarkerCount: get().newMarkerCount + 1 });
      },

      setMode(mode) {
        saveDraft({ mode });
        set({ mode });
      },

      setPromptQueue: (promptQueue) => set({ promptQueue }),

      enterForeground() {
        recorder.enterForeground();
        saveDraft({ draftStep: 'canvas' });
        set({ isInForeground: true });
      },

      leaveForeground() {
        recorder.leaveForeground();
        saveDraft();
        set({ isInForeground: false });
      },
    };
  });
}
