import {
  createReflectionValues,
  type ReflectionValues,
} from '@/components/entry-fields/reflection-values';
import { useEntryValidation } from '@/components/entry-fields/use-entry-validation';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import type { Layer } from '@/models/layer';
import { useStores } from '@/store/stores';

/** The draft layer is the form's only state, so every change survives a restart. */
export function useReflectionForm(layer: Layer) {
  const { draftStore } = useStores();
  const { exitEntry } = useEntryNavigation();
  const { validateReflection } = useEntryValidation();
  const values = createReflectionValues(layer);

  function changeValues(changes: Partial<ReflectionValues>): void {
    const { openDrafts, updateDraft } = draftStore.getState();
    const latestValues = createReflectionValues(openDrafts[layer.id]?.layer ?? layer);
    const { reflectionText, materialText, ...fields } = { ...latestValues, ...changes };
    const draftText = { reflection: reflectionText, material: materialText };
    updateDraft(layer.id, { layer: { ...fields, draftText } });
  }

  function submitForm(): void {
    const reflection = validateReflection(values);
    if (reflection && draftStore.getState().completeDraft(layer.id, reflection)) {
      exitEntry(layer.pageId);
    }
  }

  return { values, changeValues, submitForm };
}
