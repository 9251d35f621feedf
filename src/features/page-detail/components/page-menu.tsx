import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionConfirmation } from '@/components/deletion-confirmation';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useJournalStore } from '@/store/stores';

/** The header button that opens the actions on a whole page. */
export function PageMenu({ pageId, layerCount }: { pageId: string; layerCount: number }) {
  const { t } = useTranslation();
  const deletePage = useJournalStore((state) => state.deletePage);
  const [openSheet, setOpenSheet] = useState<'menu' | 'deleteConfirmation' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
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
      {openSheet === 'deleteConfirmation' && (
        <DeletionConfirmation
          title={t('pageDetail.deletePage.title')}
          message={t('pageDetail.deletePage.message', { count: layerCount })}
          confirmLabel={t('pageDetail.deletePage.action')}
          onDelete={() => deletePage(pageId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
