import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraPermissionSheet } from '@/components/camera-permission-sheet';
import { DraftDiscardConfirmation } from '@/components/draft-discard-confirmation';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import type { CanvasMode } from '@/models/layer';
import { useStores } from '@/store/stores';
import { CanvasContext, useCanvas, useControlsStore, useSessionStore } from '../canvas-context';
import { CameraSection } from './camera-section';
import { GuideSection } from './guide-section';
import { ModeSection } from './mode-section';

export function MoreSheet() {
  const { t } = useTranslation();
  const { draftStore } = useStores();
  const { exitEntry } = useEntryNavigation();
  const { denial, requestCamera, dismissDenial } = useCameraPermission();
  const canvas = useCanvas();
  const { openPanel, closeSheet } = canvas.controlsStore.getState();
  const isOpen = useControlsStore((state) => state.sheet === 'more');
  const isLive = useSessionStore((state) => state.mode === 'live');
  const setMode = useSessionStore((state) => state.setMode);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { layer } = canvas.initialDraft;

  function selectMode(mode: CanvasMode): void {
    closeSheet();
    if (mode === 'live') requestCamera(() => setMode(mode));
    else setMode(mode);
  }

  function openDiscardConfirmation(): void {
    closeSheet();
    setIsConfirmingDiscard(true);
  }

  function closeDiscardConfirmation(): void {
    setIsConfirmingDiscard(false);
    const isDiscarded = !draftStore.getState().openDrafts[layer.id];
    if (isDiscarded) exitEntry(layer.pageId);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={t('canvas.tools.more')} onClose={closeSheet}>
        {/* A sheet's content renders outside its screen's providers. */}
        <CanvasContext value={canvas}>
          <ModeSection onSelect={selectMode} />
          {canvas.previousLayer && (
            <RowGroup>
              <ListRow
                icon="layers-outline"
                label={t('alignment.open')}
                onPress={() => openPanel('alignment')}
              />
            </RowGroup>
          )}
          {isLive && <CameraSection />}
          <GuideSection />
          <RowGroup>
            <ListRow
              isDestructive
              icon="trash-outline"
              label={t('journal.discardDraft.action')}
              accessory={null}
              onPress={openDiscardConfirmation}
            />
          </RowGroup>
        </CanvasContext>
      </Sheet>
      <CameraPermissionSheet
        denial={denial}
        onUseStatic={() => setMode('static')}
        onClose={dismissDenial}
      />
      {isConfirmingDiscard && (
        <DraftDiscardConfirmation draftLayer={layer} onClose={closeDiscardConfirmation} />
      )}
    </>
  );
}
