import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import type { CheckIn, Reflection } from '@/models/layer';
import { useStores } from '@/store/stores';
import { type CheckInValues, parseCheckInValues } from './check-in-values';
import { parseReflectionValues, type ReflectionValues } from './reflection-values';

/**
 * Converts form values to a layer's fields. For text over a limit, each function returns
 * `undefined` and shows a message that names the field, which may be scrolled out of view.
 * Each call dismisses the previous message, which would otherwise cover the next screen's header.
 */
export function useEntryValidation() {
  const { t } = useTranslation();
  const { getMaterialLabel } = useEntryLabels();
  const { showToast, dismissToast } = useStores().overlayStore.getState();

  /** `values` must satisfy `hasRequiredValues`. */
  function validateCheckIn(values: CheckInValues): CheckIn | undefined {
    dismissToast();
    const { data, error } = parseCheckInValues(values);
    if (error) {
      const isTagError = error.issues[0].path[0] === 'tags';
      showToast(t(isTagError ? 'checkInFields.invalidTags' : 'checkInFields.invalidNote'));
    }
    return data;
  }

  function validateReflection(values: ReflectionValues): Reflection | undefined {
    dismissToast();
    const { data, error } = parseReflectionValues(values, getMaterialLabel);
    if (error) {
      const isMaterialError = error.issues[0].path[0] === 'materials';
      showToast(t(`reflectionFields.${isMaterialError ? 'invalidMaterials' : 'invalidSentence'}`));
    }
    return data;
  }

  return { validateCheckIn, validateReflection };
}
