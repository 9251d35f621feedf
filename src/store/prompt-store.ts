import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { PromptRecord } from '@/models/prompt';
import type { RecordServices } from '@/services/services';

export type PromptState = { promptRecords: readonly PromptRecord[] };

export function createPromptStore(database: Database, _services: RecordServices) {
  return createStore<PromptState>()(() => ({ promptRecords: database.prompts.readAll() }));
}
