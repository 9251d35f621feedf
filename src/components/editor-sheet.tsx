import { type ComponentProps, type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';
import { Sheet } from './sheet';
import { TextField } from './text-field';

type EditorSheetProps = PropsWithChildren<{
  title: string;
  canSave: boolean;
  hasUnsavedText: boolean;
  /** Explains what closing would lose. */
  discardMessage: string;
  onSave(): void;
  onClose(): void;
}>;

/** An open sheet with a Save button. It asks before closing on unsaved text. */
export function EditorSheet({
  title,
  canSave,
  hasUnsavedText,
  discardMessage,
  onSave,
  onClose,
  children,
}: EditorSheetProps) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Sheet
        isOpen
        title={title}
        onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<Button label={t('common.save')} isDisabled={!canSave} onPress={onSave} />}
      >
        {children}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('checkIn.discardText.title')}
        message={discardMessage}
        confirmLabel={t('checkIn.discardText.confirm')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

/** Longer text scrolls, so that the field fits above the keyboard of the smallest phone. */
const EDITOR_FIELD_STYLE = { maxHeight: 108 };

type EditorTextFieldProps = Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> & {
  initialText: string;
  onChangeText(text: string): void;
};

/** Holds its own text, because a value from outside the sheet's portal arrives one render late. */
export function EditorTextField({
  initialText,
  onChangeText,
  ...fieldProps
}: EditorTextFieldProps) {
  const [text, setText] = useState(initialText);

  function handleTextChange(nextText: string): void {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <TextField
      value={text}
      onChangeText={handleTextChange}
      style={EDITOR_FIELD_STYLE}
      {...fieldProps}
    />
  );
}
