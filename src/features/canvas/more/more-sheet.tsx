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
import { CanvasContext, useCanvas, useSessionStore } from '../canvas-context';
import { GuideSection } from './guide-section';
import { ModeSection } from './mode-section';

type MoreSheetProps = { isOpen: boolean; onAdjustPosition(): void; onClose(): void };

export function MoreSheet({ isOpen, onAdjustPosition, onClose }: MoreSheetProps) {
  const { t } = useTranslation();
  const { draftStore } = useStores();
  const { exitEntry } = useEntryNavigation();
  const { denial, requestCamera, dismissDenial } = useCameraPermission();
  const canvas = useCanvas();
  const setMode = useSessionStore((state) => state.setMode);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { layer } = canvas.initialDraft;

  function selectMode(mode: CanvasMode): void {
    onClose();
    if (mode === 'live') requestCamera(() => setMode(mode));
    else setMode(mode);
  }

  function openDiscardConfirmation(): void {
    onClose();
    setIsConfirmingDiscard(true);
  }

  function closeDiscardConfirmation(): void {
    setIsConfirmingDiscard(false);
    const isDiscarded = !draftStore.getState().openDrafts[layer.id];
    if (isDiscarded) exitEntry(layer.pageId);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title={t('canvas.tools.more')} onClose={onClose}>
        {/* A sheet's content renders outside its screen's providers. */}
        <CanvasContext value={canvas}>
          <ModeSection onSelect={selectMode} />
          <GuideSection onAdjustPosition={onAdjustPosition} onClose={onClose} />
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
