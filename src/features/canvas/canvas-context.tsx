import { createContext, type PropsWithChildren, use, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/services/services';
import { useStores } from '@/store/stores';
import type { AlignmentState } from './alignment/alignment-store';
import type { ControlsState } from './controls/controls-store';
import { type Canvas, createCanvas } from './create-canvas';
import type { LiveState } from './live/live-store';
import type { SessionState } from './session/session-store';
import type { StageState } from './stage/stage-store';

export const CanvasContext = createContext<Canvas | null>(null);

export function CanvasProvider({ layerId, children }: PropsWithChildren<{ layerId: string }>) {
  const { clock } = useServices();
  const stores = useStores();

  const [canvas] = useState(() => {
    const draft = stores.draftStore.getState().openDrafts[layerId];
    if (!draft) throw new Error(`layerId ${layerId} is not an open draft`);
    return createCanvas(draft, clock, stores);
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

/** `sheetCorners` changes with each pose: follow it with `useProjectedValue` while the user draws. */
export function useStageStore<Value>(selector: (state: StageState) => Value): Value {
  return useStore(useCanvas().stageStore, selector);
}

/** Do not select `sheetCorners`, which changes with each pose. */
export function useLiveStore<Value>(selector: (state: LiveState) => Value): Value {
  return useStore(useCanvas().liveStore, selector);
}

export function useControlsStore<Value>(selector: (state: ControlsState) => Value): Value {
  return useStore(useCanvas().controlsStore, selector);
}

export function useAlignmentStore<Value>(selector: (state: AlignmentState) => Value): Value {
  return useStore(useCanvas().alignmentStore, selector);
}
