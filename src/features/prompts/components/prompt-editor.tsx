import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { EditorSheet, EditorTextField } from '@/components/editor-sheet';
import { Section } from '@/components/section';
import { Typography } from '@/components/typography';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { normalizeSingleLine } from '@/lib/single-line';
import { MAX_PROMPT_LENGTH } from '@/models/limits';
import { PROMPT_CATEGORIES, type Prompt, type PromptCategory } from '@/models/prompt';
import { isWithinLength } from '@/models/text';
import { useStores } from '@/store/stores';
import { DeletePromptButton } from './delete-prompt-button';

type PromptEditorProps = {
  /** Without it, the editor adds a custom prompt. */
  prompt?: Prompt;
  initialCategory: PromptCategory;
  onAdded?(category: PromptCategory): void;
  onClose(): void;
};

export function PromptEditor({ prompt, initialCategory, onAdded, onClose }: PromptEditorProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const { addPrompt, editPrompt } = useStores().promptStore.getState();
  const initialText = prompt?.text ?? '';
  const replacedText = prompt?.edited ? prompt.originalText : undefined;
  const [typedText, setTypedText] = useState(initialText);
  const [category, setCategory] = useState(initialCategory);
  const normalizedText = normalizeSingleLine(typedText);

  function savePrompt(text: string): void {
    const content = { text, category };
    if (!runGuardedWrite(() => (prompt ? editPrompt(prompt, content) : addPrompt(content)))) return;
    onAdded?.(category);
    onClose();
  }

  return (
    <EditorSheet
      title={prompt ? t('prompts.editor.editTitle') : t('prompts.editor.addTitle')}
      canSave={normalizedText !== '' && isWithinLength(typedText, MAX_PROMPT_LENGTH)}
      hasUnsavedText={normalizedText !== initialText}
      discardMessage={t('prompts.editor.discardMessage')}
      onSave={() => savePrompt(typedText)}
      onClose={onClose}
    >
      <EditorTextField
        label={t('prompts.editor.text')}
        placeholder={t('prompts.editor.placeholder')}
        initialText={initialText}
        maxLength={MAX_PROMPT_LENGTH}
        multiline
        autoFocus={!prompt}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setTypedText}
      />
      {!prompt?.builtIn && (
        <Section label={t('prompts.editor.category')}>
          <ChoiceGroup
            accessibilityLabel={t('prompts.editor.category')}
            options={PROMPT_CATEGORIES.map((value) => ({
              value,
              label: t(`prompts.groups.${value}`),
            }))}
            selectedValue={category}
            columnCount={2}
            onSelect={setCategory}
          />
        </Section>
      )}
      {replacedText !== undefined && (
        <Section label={t('prompts.editor.original')}>
          <Typography color="textSecondary">{replacedText}</Typography>
          <Button
            isCompact
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('prompts.editor.restoreOriginal')}
            onPress={() => savePrompt(replacedText)}
          />
        </Section>
      )}
      {prompt && !prompt.builtIn && <DeletePromptButton promptId={prompt.id} onDeleted={onClose} />}
    </EditorSheet>
  );
}
