import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { mergeLabels, removeLabel } from '@/lib/labels';
import { BUILT_IN_FEELING_IDS } from '@/models/feeling';
import { MAX_FEELING_COUNT } from '@/models/limits';
import { useFeelingStore } from '@/store/stores';
import { Chip } from '../chip';
import { ChipGrid } from '../chip-grid';
import { CustomFeelingActions } from '../custom-feelings/custom-feeling-actions';
import { HintAnchor } from './hint-anchor';
import { useLimitedSelection } from './use-limited-selection';

type FeelingPickerProps = { feelingIds: string[]; onChange(feelingIds: string[]): void };

export function FeelingPicker({ feelingIds, onChange }: FeelingPickerProps) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();
  const { refusal, addChoices, toggleChoice } = useLimitedSelection(
    feelingIds,
    MAX_FEELING_COUNT,
    onChange,
  );
  // A removed feeling that the layer already uses stays in the grid, even while it is deselected.
  const [initialFeelingIds] = useState(feelingIds);
  const customFeelings = useFeelingStore((state) => state.customFeelings)
    .filter((feeling) => !feeling.isRemoved)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const customIds = customFeelings.map(({ id }) => id);
  const optionIds = mergeLabels(BUILT_IN_FEELING_IDS, customIds, initialFeelingIds, feelingIds);

  function deselectRemovedFeeling(feelingId: string): void {
    if (!initialFeelingIds.includes(feelingId)) onChange(removeLabel(feelingIds, feelingId));
  }

  return (
    <View style={styles.picker}>
      <ChipGrid role="group" aria-label={t('checkInFields.feelings')} columnCount={3}>
        {optionIds.map((feelingId) => (
          <HintAnchor
            key={feelingId}
            hint={refusal?.choice === feelingId ? t('checkInFields.feelingLimit') : undefined}
          >
            <Chip
              role="checkbox"
              label={getFeelingLabel(feelingId)}
              isSelected={feelingIds.includes(feelingId)}
              isInGrid
              onPress={() => toggleChoice(feelingId)}
            />
          </HintAnchor>
        ))}
      </ChipGrid>
      <CustomFeelingActions
        feelings={customFeelings}
        onAdded={(feelingId) => addChoices([feelingId])}
        onRemoved={deselectRemovedFeeling}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  picker: { gap: theme.spacing[1], marginBottom: -theme.spacing[2] },
}));
