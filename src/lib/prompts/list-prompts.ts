import builtInPrompts from '@/models/data/prompts.json';
import {
  PROMPT_CATEGORIES,
  type Prompt,
  type PromptCategory,
  type PromptFilter,
  type PromptRecord,
} from '@/models/prompt';

type PromptLanguage = 'en' | 'es';

function listBuiltInPrompts(
  category: PromptCategory,
  records: readonly PromptRecord[],
  language: PromptLanguage,
): Prompt[] {
  return builtInPrompts[category].map(({ id, [language]: originalText }) => {
    const record = records.find((candidate) => candidate.id === id);
    return {
      id,
      category,
      text: record?.text ?? originalText,
      originalText,
      builtIn: true,
      enabled: record?.enabled ?? true,
      saved: record?.saved ?? false,
      edited: record?.text !== undefined,
    };
  });
}

function listCustomPrompts(category: PromptCategory, records: readonly PromptRecord[]): Prompt[] {
  return records
    .filter((record) => record.builtIn === false)
    .filter((record) => record.category === category)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .flatMap(({ id, text, enabled, saved }) =>
      text === undefined
        ? []
        : { id, category, text, builtIn: false, enabled, saved, edited: false },
    );
}

/** Applies `records` to the bundled prompts. Each category starts with its newest custom prompt. */
export function listPrompts(records: readonly PromptRecord[], language: PromptLanguage): Prompt[] {
  return PROMPT_CATEGORIES.flatMap((category) => [
    ...listCustomPrompts(category, records),
    ...listBuiltInPrompts(category, records, language),
  ]);
}

export function filterPrompts(prompts: readonly Prompt[], filter: PromptFilter): readonly Prompt[] {
  if (filter === 'all') return prompts;
  if (filter === 'starred') return prompts.filter((prompt) => prompt.saved);
  return prompts.filter((prompt) => prompt.category === filter);
}
