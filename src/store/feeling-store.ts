import { createStore } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { CustomFeeling } from '@/models/feeling';
import type { RecordServices } from '@/services/services';

type FeelingContent = Pick<CustomFeeling, 'label' | 'elements'>;
type FeelingChanges = Partial<FeelingContent & Pick<CustomFeeling, 'isRemoved'>>;

/** Each function throws when its write fails, and leaves `customFeelings` unchanged. */
export type FeelingState = {
  /** Includes removed feelings, which layers may still use. */
  customFeelings: readonly CustomFeeling[];
  /** Returns the new feeling's id. */
  addFeeling(content: FeelingContent): string;
  updateFeeling(feeling: CustomFeeling, changes: FeelingChanges): void;
};

export function createFeelingStore(database: Database, { clock, createId }: RecordServices) {
  return createStore<FeelingState>()((set, get) => {
    function writeFeeling(feeling: CustomFeeling): void {
      database.feelings.writeRecords([feeling]);
      const otherFeelings = get().customFeelings.filter(({ id }) => id !== feeling.id);
      set({ customFeelings: [...otherFeelings, feeling] });
    }

    return {
      customFeelings: database.feelings.readAll(),

      addFeeling(content) {
        const id = createId();
        const createdAt = clock.getTimestamp();
        writeFeeling({
          ...content,
          id,
          builtIn: false,
          isRemoved: false,
          createdAt,
          updatedAt: createdAt,
        });
        return id;
      },

      updateFeeling(feeling, changes) {
        writeFeeling({ ...feeling, ...changes, updatedAt: clock.getTimestamp() });
      },
    };
  });
}
