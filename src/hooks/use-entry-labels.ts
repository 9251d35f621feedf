import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isBuiltInFeelingId } from '@/models/feeling';
import { BUILT_IN_MATERIALS } from '@/models/layer';
import { useFeelingStore } from '@/store/stores';

/** Turns the feeling ids and materials that a layer stores into text for display. */
export function useEntryLabels() {
  const { t } = useTranslation();
  const customFeelings = useFeelingStore((state) => state.customFeelings);

  return useMemo(() => {
    function getFeelingLabel(feelingId: string): string {
      if (isBuiltInFeelingId(feelingId)) return t(`feelings.${feelingId}`);
      const customFeeling = customFeelings.find((feeling) => feeling.id === feelingId);
      return customFeeling?.label ?? t('entry.unknownFeeling');
    }

    function getMaterialLabel(material: string): string {
      const builtInMaterial = BUILT_IN_MATERIALS.find((id) => id === material);
      return builtInMaterial ? t(`entry.materials.${builtInMaterial}`) : material;
    }

    return { getFeelingLabel, getMaterialLabel };
  }, [t, customFeelings]);
}
