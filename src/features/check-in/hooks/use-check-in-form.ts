import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  type CheckInValues,
  createCheckInValues,
  hasRequiredValues,
  hasUnsavedText,
} from '@/components/entry-fields/check-in-values';
import { useEntryValidation } from '@/components/entry-fields/use-entry-validation';
import type { CheckIn } from '@/models/layer';
import { useDraftStore, useStores } from '@/store/stores';

type CheckInTarget = {
  /** An open draft to edit. */
  layerId?: string;
  /** The page that receives the layer. Defaults to a new page. */
  pageId?: string;
};

export type CheckInForm = ReturnType<typeof useCheckInForm>;

/** Holds the edits made since the last Continue, over the values of the form's own draft. */
export function useCheckInForm(target: CheckInTarget = {}) {
  const navigation = useNavigation();
  const { draftStore, journalStore } = useStores();
  const { validateCheckIn } = useEntryValidation();
  const [layerId, setLayerId] = useState(target.layerId);
  const [edits, setEdits] = useState<Partial<CheckInValues>>({});
  const [resetCount, setResetCount] = useState(0);
  const draftLayer = useDraftStore((state) =>
    layerId ? state.openDrafts[layerId]?.layer : undefined,
  );
  const values = { ...createCheckInValues(draftLayer), ...edits };

  // The draft has reached the Canvas, or has been saved or discarded.
  if (layerId && draftLayer?.draftStep !== 'guideSetup') resetForm();

  /** Empties the form. Its draft, if any, stays in the journal. */
  function resetForm(): void {
    setLayerId(undefined);
    setResetCount(resetCount + 1);
    setEdits({});
  }

  function changeValues(changes: Partial<CheckInValues>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function saveDraft(checkIn: CheckIn): string {
    const { createDraft, updateGuideInputs } = draftStore.getState();
    if (layerId) {
      updateGuideInputs(layerId, { checkIn });
      return layerId;
    }
    const page = target.pageId ? journalStore.getState().readPage(target.pageId) : null;
    return createDraft(checkIn, page ?? undefined);
  }

  function submitForm(): void {
    // The second press of a double tap arrives after Guide Setup has taken the focus.
    if (!navigation.isFocused()) return;
    const checkIn = validateCheckIn(values);
    if (!checkIn) return;

    const savedLayerId = saveDraft(checkIn);
    setLayerId(savedLayerId);
    setEdits({});
    Keyboard.dismiss();
    navigation.navigate('GuideSetup', { layerId: savedLayerId });
  }

  return {
    values,
    draftLayer,
    resetCount,
    canContinue: hasRequiredValues(values),
    hasUnsavedText: hasUnsavedText(values, draftLayer),
    changeValues,
    resetForm,
    submitForm,
  };
}
