import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCheckInValues } from '@/components/entry-fields/check-in-values';
import { createReflectionValues } from '@/components/entry-fields/reflection-values';
import { useEntryValidation } from '@/components/entry-fields/use-entry-validation';
import { useExitConfirmation } from '@/hooks/use-exit-confirmation';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Layer } from '@/models/layer';
import { MAX_TITLE_LENGTH } from '@/models/limits';
import type { Page } from '@/models/page';
import { isWithinLength, normalizeOptionalText } from '@/models/text';
import { useOverlayStore, useStores } from '@/store/stores';

function createEditValues(page: Page, layer: Layer) {
  return {
    titleText: page.title ?? '',
    ...createCheckInValues(layer),
    ...createReflectionValues(layer),
  };
}

type EditValues = ReturnType<typeof createEditValues>;

/** Holds edits to a page's title and a layer's fields until Save, which also closes the screen. */
export function useEditForm(page: Page, layer: Layer) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { journalStore } = useStores();
  const showToast = useOverlayStore((state) => state.showToast);
  const runGuardedWrite = useGuardedWrite();
  const { validateCheckIn, validateReflection } = useEntryValidation();
  const [edits, setEdits] = useState<Partial<EditValues>>({});
  const [isSaved, setIsSaved] = useState(false);
  const storedValues = createEditValues(page, layer);
  const values = { ...storedValues, ...edits };
  const hasChanges = JSON.stringify(values) !== JSON.stringify(storedValues);
  const exitConfirmation = useExitConfirmation(hasChanges && !isSaved);

  // The screen can close only after the render that removes the exit confirmation.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function changeValues(changes: Partial<EditValues>): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...changes }));
  }

  function submitForm(): void {
    if (!isWithinLength(values.titleText, MAX_TITLE_LENGTH)) {
      showToast(t('editLayer.invalidTitle'));
      return;
    }
    const checkIn = validateCheckIn(values);
    if (!checkIn) return;
    const reflection = validateReflection(values);
    if (!reflection) return;

    const { updateLayer, updatePageTitle } = journalStore.getState();
    const title = normalizeOptionalText(values.titleText);
    const isWritten = runGuardedWrite(() => {
      updateLayer(layer.id, { ...checkIn, ...reflection });
      if (title !== page.title) updatePageTitle(page, title);
    });
    setIsSaved(isWritten);
  }

  return { values, exitConfirmation, changeValues, submitForm };
}
