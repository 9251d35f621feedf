import { createStore } from 'zustand/vanilla';

export type OverlayState = {
  /** A new object for each showing, so that a repeated message restarts its timeout. */
  toast: { message: string } | null;
  openSheetCount: number;
  /** Increases whenever a stack screen or a sheet opens or closes. */
  transitionCount: number;
  recordTransition(): void;
  showToast(message: string): void;
  dismissToast(): void;
  /** Counts an open sheet. Returns the function that removes it from the count. */
  registerSheet(): () => void;
};

export function createOverlayStore() {
  return createStore<OverlayState>()((set, get) => ({
    toast: null,
    openSheetCount: 0,
    transitionCount: 0,
    recordTransition: () => set({ transitionCount: get().transitionCount + 1 }),
    showToast: (message) => set({ toast: { message } }),
    dismissToast: () => set({ toast: null }),
    registerSheet() {
      set({ openSheetCount: get().openSheetCount + 1 });
      get().recordTransition();
      return () => {
        set({ openSheetCount: get().openSheetCount - 1 });
        get().recordTransition();
      };
    },
  }));
}
