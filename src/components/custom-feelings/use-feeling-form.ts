import { useState } from 'react';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { areFeelingLabelsEqual } from '@/lib/feeling-labels';
import { normalizeSingleLine } from '@/lib/single-line';
import { BUILT_IN_FEELING_IDS, type CustomFeeling } from '@/models/feeling';
import { ELEMENT_TYPES } from '@/models/guide';
import { MAX_LABEL_LENGTH } from '@/models/limits';
import { isWithinLength } from '@/models/text';
import { useFeelingStore, useStores } from '@/store/stores';

/** The state of a form that edits `feeling`, or adds a feeling when it is `undefined`. */
export function useFeelingForm(feeling: CustomFeeling | undefined) {
  const { getFeelingLabel } = useEntryLabels();
  const { addFeeling, updateFeeling } = useStores().feelingStore.getState();
  const customFeelings = useFeelingStore((state) => state.customFeelings);
  const initialText = feeling?.label ?? '';
  const [text, setText] = useState(initialText);
  const [elements, setElements] = useState(feeling?.elements ?? [...ELEMENT_TYPES]);

  const label = normalizeSingleLine(text);
  // Also true for a pasted label that has only invisible characters.
  const isBlank = areFeelingLabelsEqual(label, '');
  // An unchanged label stays valid when a restore or another language has given it a duplicate.
  const duplicateId = areFeelingLabelsEqual(label, initialText)
    ? undefined
    : [...BUILT_IN_FEELING_IDS, ...customFeelings.map(({ id }) => id)].find((id) =>
        areFeelingLabelsEqual(getFeelingLabel(id), label),
      );
  const removedDuplicate = customFeelings.find(
    ({ id, isRemoved }) => isRemoved && id === duplicateId,
  );
  const isRenamedToDuplicate = feeling !== undefined && duplicateId !== undefined;

  /** Returns the id of the feeling that has the label. Throws when the write fails. */
  function saveFeeling(): string {
    const storedFeeling = feeling ?? removedDuplicate;
    if (!storedFeeling) return duplicateId ?? addFeeling({ label, elements });
    updateFeeling(storedFeeling, { label, elements, isRemoved: false });
    return storedFeeling.id;
  }

  return {
    initialText,
    elements,
    duplicate:
      duplicateId === undefined
        ? undefined
        : { label: getFeelingLabel(duplicateId), isRemoved: removedDuplicate !== undefined },
    hasUnsavedText: label !== initialText,
    canSave: !isBlank && isWithinLength(text, MAX_LABEL_LENGTH) && !isRenamedToDuplicate,
    setText,
    setElements,
    saveFeeling,
  };
}
