import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { Typography } from '@/components/typography';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { usePrompts } from '@/hooks/use-prompts';
import { useStores } from '@/store/stores';

/** A button that opens the actions on every prompt at once. */
export function PromptsMenu() {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const prompts = usePrompts();
  const { setPromptsEnabled, resetBuiltInPrompts } = useStores().promptStore.getState();
  const [openSheet, setOpenSheet] = useState<'menu' | 'resetConfirmation' | null>(null);
  const enabledCount = prompts.filter((prompt) => prompt.enabled).length;
  const closeSheet = () => setOpenSheet(null);

  function runAction(writeChanges: () => void): void {
    if (runGuardedWrite(writeChanges)) closeSheet();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('prompts.menu.title')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} title={t('prompts.menu.title')} onClose={closeSheet}>
        <Typography color="textSecondary">
          {t('prompts.menu.summary', { enabledCount, totalCount: prompts.length })}
        </Typography>
        <RowGroup>
          <ListRow
            icon="eye-outline"
            label={t('prompts.menu.enableAll')}
            accessory={null}
            isDisabled={enabledCount === prompts.length}
            onPress={() => runAction(() => setPromptsEnabled(prompts, true))}
          />
          <ListRow
            icon="eye-off-outline"
            label={t('prompts.menu.disableAll')}
            accessory={null}
            isDisabled={enabledCount === 0}
            onPress={() => runAction(() => setPromptsEnabled(prompts, false))}
          />
          <ListRow
            isDestructive
            icon="refresh-outline"
            label={t('prompts.reset.action')}
            accessory={null}
            onPress={() => setOpenSheet('resetConfirmation')}
          />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'resetConfirmation'}
        title={t('prompts.reset.title')}
        message={t('prompts.reset.message')}
        confirmLabel={t('prompts.reset.confirm')}
        onConfirm={() => runAction(resetBuiltInPrompts)}
        onCancel={closeSheet}
      />
    </>
  );
}
