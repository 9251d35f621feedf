import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import { normalizeSingleLine } from '@/lib/single-line';
import type { Prompt, PromptRecord } from '@/models/prompt';
import type { RecordServices } from '@/services/services';

type PromptContent = Pick<Prompt, 'text' | 'category'>;
type PromptChanges = Partial<Pick<Prompt, 'text' | 'category' | 'enabled' | 'saved'>>;

/** Each function throws when a write fails, and `promptRecords` always matches the storage. */
export type PromptState = {
  promptRecords: readonly PromptRecord[];
  addPrompt(content: PromptContent): void;
  /** A built-in prompt stays in its category. */
  editPrompt(prompt: Prompt, content: PromptContent): void;
  setPromptsEnabled(prompts: readonly Prompt[], enabled: boolean): void;
  setPromptSaved(promptId: string, saved: boolean): void;
  deleteCustomPrompt(promptId: string): void;
  /** Enables every built-in prompt, with its bundled text. Stars and custom prompts remain. */
  resetBuiltInPrompts(): void;
};

const BUILT_IN_DEFAULTS = { builtIn: true, enabled: true, saved: false } as const;

export function createPromptStore(database: Database, { clock, createId }: RecordServices) {
  return createStore<PromptState>()((set, get) => {
    function writeRecords(records: PromptRecord[]): void {
      try {
        database.prompts.writeRecords(records);
      } finally {
        set({ promptRecords: database.prompts.readAll() });
      }
    }

    function updateRecords(ids: string[], changes: PromptChanges): void {
      const recordsById = new Map(get().promptRecords.map((record) => [record.id, record]));
      const updatedAt = clock.getTimestamp();
      // Only a built-in prompt that has never been changed has no record.
      writeRecords(
        ids.map((id) => ({
          ...(recordsById.get(id) ?? BUILT_IN_DEFAULTS),
          ...changes,
          id,
          updatedAt,
        })),
      );
    }

    return {
      promptRecords: database.prompts.readAll(),

      addPrompt({ text, category }) {
        const timestamp = clock.getTimestamp();
        writeRecords([
          {
            id: createId(),
            builtIn: false,
            text: normalizeSingleLine(text),
            category,
            enabled: true,
            saved: false,
            createdAt: timestamp,
            updatedAt: timestamp,
          },
        ]);
      },

      editPrompt({ id, builtIn, originalText }, content) {
        const text = normalizeSingleLine(content.text);
        if (builtIn) updateRecords([id], { text: text === originalText ? undefined : text });
        else updateRecords([id], { text, category: content.category });
      },

      setPromptsEnabled(prompts, enabled) {
        const changedIds = prompts
          .filter((prompt) => prompt.enabled !== enabled)
          .map(({ id }) => id);
        updateRecords(changedIds, { enabled });
      },

      setPromptSaved: (promptId, saved) => updateRecords([promptId], { saved }),

      deleteCustomPrompt: (promptId) => updateRecords([promptId], { text: undefined }),

      resetBuiltInPrompts() {
        const changedIds = get()
          .promptRecords.filter(
            ({ builtIn, text, enabled }) => builtIn && (text !== undefined || !enabled),
          )
          .map(({ id }) => id);
        updateRecords(changedIds, { text: undefined, enabled: true });
      },
    };
  });
}
