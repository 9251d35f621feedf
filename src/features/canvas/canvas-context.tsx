import { createContext, type PropsWithChildren, use, useState } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '@/models/records';
import { useServices } from '@/services/services';
import { useStores } from '@/store/stores';
import { createLiveStore, type LiveState, type LiveStore } from './live/live-store';
import { createSessionStore, type SessionState, type SessionStore } from './session/session-store';
import { createStageStore, type StageState, type StageStore } from './stage/stage-store';

type Canvas = {
  /** The draft when the Canvas mounted. Its ids, page and geometry do not change afterwards. */
  initialDraft: Draft;
  sessionStore: SessionStore;
  stageStore: StageStore;
  liveStore: LiveStore;
};

export const CanvasContext = createContext<Canvas | null>(null);

export function CanvasProvider({ layerId, children }: PropsWithChildren<{ layerId: string }>) {
  const { clock } = useServices();
  const { draftStore } = useStores();

  const [canvas] = useState((): Canvas => {
    const { openDrafts, updateDraft } = draftStore.getState();
    const initialDraft = openDrafts[layerId];
    if (!initialDraft) throw new Error(`layerId ${layerId} is not an open draft`);
    return {
      initialDraft,
      sessionStore: createSessionStore(initialDraft, clock, updateDraft),
      stageStore: createStageStore(),
      liveStore: createLiveStore(initialDraft),
    };
  });

  return <CanvasContext value={canvas}>{children}</CanvasContext>;
}

export function useCanvas(): Canvas {
  const canvas = use(CanvasContext);
  if (!canvas) throw new Error('useCanvas must be called inside CanvasProvider');
  return canvas;
}

/** Do not select `guideState` or its `transform`, which change on each gesture frame. */
export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useCanvas().sessionStore, selector);
}

/** Do not select `sheetCorners`, which changes with each pose. */
export function useStageStore<Value>(selector: (state: StageState) => Value): Value {
  return useStore(useCanvas().stageStore, selector);
}

/** Do not select `sheetCorners`, which changes with each pose. */
export function useLiveStore<Value>(selector: (state: LiveState) => Value): Value {
  return useStore(useCanvas().liveStore, selector);
}
