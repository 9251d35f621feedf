import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { CustomFeeling } from '@/models/feeling';
import type { RecordServices } from '@/services/services';

export type FeelingState = {
  /** Includes removed feelings, which layers may still use. */
  customFeelings: readonly CustomFeeling[];
};

export function createFeelingStore(database: Database, _services: RecordServices) {
  return createStore<FeelingState>()(() => ({ customFeelings: database.feelings.readAll() }));
}
