import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { mergeLabels, removeLabel } from '@/lib/labels';
import { BUILT_IN_FEELING_IDS, isBuiltInFeelingId } from '@/models/feeling';
import { MAX_FEELING_COUNT } from '@/models/limits';
import { useFeelingStore } from '@/store/stores';
import { SIZES } from '@/styles/tokens';
import { Chip } from '../chip';
import { ChipGrid } from '../chip-grid';
import { ChipRow } from '../chip-row';
import { CustomFeelingActions } from '../custom-feelings/custom-feeling-actions';
import { HintAnchor } from './hint-anchor';
import { useLimitedSelection } from './use-limited-selection';

/** Leaves room for the hint on a short label's chip. */
const MIN_CUSTOM_CHIP_WIDTH_PT = 108;

type FeelingPickerProps = { feelingIds: string[]; onChange(feelingIds: string[]): void };

export function FeelingPicker({ feelingIds, onChange }: FeelingPickerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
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
  const listedIds = customFeelings.map(({ id }) => id);
  const customIds = mergeLabels(listedIds, initialFeelingIds, feelingIds).filter(
    (feelingId) => !isBuiltInFeelingId(feelingId),
  );

  function deselectRemovedFeeling(feelingId: string): void {
    if (!initialFeelingIds.includes(feelingId)) onChange(removeLabel(feelingIds, feelingId));
  }

  function renderChip(feelingId: string) {
    const isBuiltIn = isBuiltInFeelingId(feelingId);
    return (
      <HintAnchor
        key={feelingId}
        placement="cover"
        hint={refusal?.choice === feelingId ? t('checkInFields.feelingLimit') : undefined}
      >
        <Chip
          role="checkbox"
          label={getFeelingLabel(feelingId)}
          isSelected={feelingIds.includes(feelingId)}
          isInGrid={isBuiltIn}
          onPress={() => toggleChoice(feelingId)}
          style={!isBuiltIn && styles.customChip(contentWidth)}
        />
      </HintAnchor>
    );
  }

  return (
    <View style={styles.picker}>
      <View role="group" aria-label={t('checkInFields.feelings')} style={styles.chips}>
        <ChipGrid columnCount={3}>{BUILT_IN_FEELING_IDS.map(renderChip)}</ChipGrid>
        {/* A custom label can be longer than a grid column, so its chip takes the label's width. */}
        {customIds.length > 0 && <ChipRow>{customIds.map(renderChip)}</ChipRow>}
      </View>
      <CustomFeelingActions
        feelings={customFeelings}
        onAdded={(feelingId) => addChoices([feelingId])}
        onRemoved={deselectRemovedFeeling}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { gap: theme.spacing[2] },
  customChip: (maxWidth: number) => ({ minWidth: MIN_CUSTOM_CHIP_WIDTH_PT, maxWidth }),
  picker: { gap: theme.spacing[1], marginBottom: -theme.spacing[2] },
}));
