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
    function writeRecord(record: PromptRecord): void {
      database.prompts.writeRecord(record);
      set({ promptRecords: [...get().promptRecords.filter(({ id }) => id !== record.id), record] });
    }

    function updateRecord(id: string, changes: PromptChanges): void {
      // Only a built-in prompt that has never been changed has no record.
      const record =
        get().promptRecords.find((candidate) => candidate.id === id) ?? BUILT_IN_DEFAULTS;
      writeRecord({ ...record, ...changes, id, updatedAt: clock.getTimestamp() });
    }

    return {
      promptRecords: database.prompts.readAll(),

      addPrompt({ text, category }) {
        const timestamp = clock.getTimestamp();
        writeRecord({
          id: createId(),
          builtIn: false,
          text: normalizeSingleLine(text),
          category,
          enabled: true,
          saved: false,
          createdAt: timestamp,
          updatedAt: timestamp,
        });
      },

      editPrompt({ id, builtIn, originalText }, content) {
        const text = normalizeSingleLine(content.text);
        if (builtIn) updateRecord(id, { text: text === originalText ? undefined : text });
        else updateRecord(id, { text, category: content.category });
      },

      setPromptsEnabled(prompts, enabled) {
        for (const prompt of prompts) {
          if (prompt.enabled !== enabled) updateRecord(prompt.id, { enabled });
        }
      },

      setPromptSaved: (promptId, saved) => updateRecord(promptId, { saved }),

      deleteCustomPrompt: (promptId) => updateRecord(promptId, { text: undefined }),

      resetBuiltInPrompts() {
        for (const { id, builtIn, text, enabled } of get().promptRecords) {
          const isChanged = text !== undefined || !enabled;
          if (builtIn && isChanged) updateRecord(id, { text: undefined, enabled: true });
        }
      },
    };
  });
}
