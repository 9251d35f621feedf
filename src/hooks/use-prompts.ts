import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listPrompts } from '@/lib/prompts/list-prompts';
import type { Prompt } from '@/models/prompt';
import { usePromptStore } from '@/store/stores';

/** Returns the built-in prompts in the app's language, with the user's changes and additions. */
export function usePrompts(): Prompt[] {
  const { i18n } = useTranslation();
  const promptRecords = usePromptStore((state) => state.promptRecords);
  const language = i18n.language === 'es' ? 'es' : 'en';

  return useMemo(() => listPrompts(promptRecords, language), [promptRecords, language]);
}
