import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import type { CanvasMode, Layer } from '@/models/layer';
import { useStores } from '@/store/stores';

export function useGuideSetup(layer: Layer) {
  const navigation = useNavigation();
  const { showDraft, exitEntry } = useEntryNavigation();
  const { denial, requestCamera, dismissDenial } = useCameraPermission();
  const { updateDraft, updateGuideInputs, completeDraft } = useStores().draftStore.getState();
  /** The control that last requested the camera, whose action "Use Static" completes. */
  const requestSource = useRef<'modeChoice' | 'startButton'>('modeChoice');

  function storeMode(mode: CanvasMode): void {
    updateDraft(layer.id, { layer: { mode } });
  }

  function openCanvas(): void {
    // Ignores the second press of a double tap, and a permission that is granted after Back.
    if (!navigation.isFocused()) return;
    updateDraft(layer.id, { layer: { draftStep: 'canvas' } });
    showDraft(layer.id);
  }

  function selectMode(mode: CanvasMode): void {
    requestSource.current = 'modeChoice';
    if (mode === 'live') requestCamera(() => storeMode('live'));
    else storeMode('static');
  }

  function startDrawing(): void {
    requestSource.current = 'startButton';
    if (layer.mode === 'live') requestCamera(openCanvas);
    else openCanvas();
  }

  function continueInStatic(): void {
    storeMode('static');
    if (requestSource.current === 'startButton') openCanvas();
  }

  function saveWithoutDrawing(): void {
    if (completeDraft(layer.id, { mode: 'static' })) exitEntry(layer.pageId);
  }

  return {
    permissionSheetProps: { denial, onUseStatic: continueInStatic, onClose: dismissDenial },
    selectMode,
    startDrawing,
    saveWithoutDrawing,
    regenerateGuide: () => updateGuideInputs(layer.id, { hasNewSeed: true }),
    setPaperAspect: (paperAspect: number) => updateGuideInputs(layer.id, { paperAspect }),
    setTimerEnabled: (isTimerEnabled: boolean) =>
      updateDraft(layer.id, { layer: { isTimerEnabled } }),
  };
}
