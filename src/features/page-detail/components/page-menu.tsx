import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { useJournalStore } from '@/store/stores';

/** The header button that opens the actions on a whole page. */
export function PageMenu({ pageId, layerCount }: { pageId: string; layerCount: number }) {
  const { t } = useTranslation();
  const deletePage = useJournalStore((state) => state.deletePage);
  const runGuardedWrite = useGuardedWrite();
  const [openSheet, setOpenSheet] = useState<'menu' | 'deleteConfirmation' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function confirmDeletion(): void {
    runGuardedWrite(() => deletePage(pageId));
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('pageDetail.menu')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={t('pageDetail.menu')} onClose={closeSheet}>
        <RowGroup>
          <ListRow
            isDestructive
            icon="trash-outline"
            label={t('pageDetail.deletePage.action')}
            accessory={null}
            onPress={() => setOpenSheet('deleteConfirmation')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'deleteConfirmation'}
        title={t('pageDetail.deletePage.title')}
        message={t('pageDetail.deletePage.message', { count: layerCount })}
        confirmLabel={t('pageDetail.deletePage.action')}
        onConfirm={confirmDeletion}
        onCancel={closeSheet}
      />
    </>
  );
}
