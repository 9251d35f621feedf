import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { CustomFeeling } from '@/models/feeling';
import { MAX_LABEL_LENGTH } from '@/models/limits';
import { EditorSheet, EditorTextField } from '../editor-sheet';
import { FieldMessage } from '../field-message';
import { ElementMixPicker } from './element-mix-picker';
import { useFeelingForm } from './use-feeling-form';

type FeelingEditorProps = PropsWithChildren<{
  /** Without it, the editor adds a feeling, or reuses the one that has the typed label. */
  feeling?: CustomFeeling;
  onSaved?(feelingId: string): void;
  onClose(): void;
}>;

/** Its children are further actions, below the fields. */
export function FeelingEditor({ feeling, onSaved, onClose, children }: FeelingEditorProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const { duplicate, ...form } = useFeelingForm(feeling);

  function getDuplicateMessage(): string | undefined {
    if (!duplicate) return undefined;
    const action = feeling ? 'rename' : 'add';
    const status = duplicate.isRemoved ? 'removed' : 'listed';
    return t(`customFeelings.duplicate.${action}.${status}`, { label: duplicate.label });
  }

  function handleSave(): void {
    runGuardedWrite(() => {
      const feelingId = form.saveFeeling();
      onSaved?.(feelingId);
      onClose();
    });
  }

  return (
    <EditorSheet
      title={feeling ? t('customFeelings.editTitle') : t('customFeelings.add')}
      canSave={form.canSave}
      hasUnsavedText={form.hasUnsavedText}
      discardMessage={t('customFeelings.discardMessage')}
      onSave={handleSave}
      onClose={onClose}
    >
      <EditorTextField
        label={t('customFeelings.label')}
        placeholder={t('customFeelings.placeholder')}
        initialText={form.initialText}
        maxLength={MAX_LABEL_LENGTH}
        errorMessage={feeling && getDuplicateMessage()}
        autoFocus={!feeling}
        returnKeyType="done"
        onChangeText={form.setText}
      />
      {!feeling && <FieldMessage tone="hint" message={getDuplicateMessage()} />}
      <ElementMixPicker elements={form.elements} onChange={form.setElements} />
      {children}
    </EditorSheet>
  );
}
