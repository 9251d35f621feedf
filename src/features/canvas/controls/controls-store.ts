import { createStore } from 'zustand/vanilla';

/** What is under the stage. It also decides what a touch on the stage does. */
export type ControlPanel =
  | 'drawing'
  | 'folded'
  | 'guidePosition'
  | 'guideAppearance'
  | 'corners'
  | 'magnification'
  | 'alignment'
  | 'alignmentPosition'
  | 'referencePoints';

type CanvasSheet = 'more' | 'cameraSetup';

export type ControlsState = {
  panel: ControlPanel;
  sheet: CanvasSheet | null;
  /** Also closes the sheet. */
  openPanel(panel: ControlPanel): void;
  /** Returns to the panel that the current one opens from. */
  closePanel(): void;
  openSheet(sheet: CanvasSheet): void;
  closeSheet(): void;
};

export type ControlsStore = ReturnType<typeof createControlsStore>;

export function isLivePanel(panel: ControlPanel): boolean {
  return panel === 'guideAppearance' || panel === 'corners' || panel === 'magnification';
}

function getParentPanel(panel: ControlPanel): ControlPanel {
  return panel === 'alignmentPosition' || panel === 'referencePoints' ? 'alignment' : 'drawing';
}

export function createControlsStore(initialPanel: ControlPanel) {
  return createStore<ControlsState>()((set, get) => ({
    panel: initialPanel,
    sheet: null,
    openPanel: (panel) => set({ panel, sheet: null }),
    closePanel: () => set({ panel: getParentPanel(get().panel) }),
    openSheet: (sheet) => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
  }));
}
