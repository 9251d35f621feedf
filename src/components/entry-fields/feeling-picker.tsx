import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { mergeLabels } from '@/lib/labels';
import { BUILT_IN_FEELING_IDS } from '@/models/feeling';
import { MAX_FEELING_COUNT } from '@/models/limits';
import { Chip } from '../chip';
import { ChipGrid } from '../chip-grid';
import { HintAnchor } from './hint-anchor';
import { useLimitedSelection } from './use-limited-selection';

type FeelingPickerProps = { feelingIds: string[]; onChange(feelingIds: string[]): void };

export function FeelingPicker({ feelingIds, onChange }: FeelingPickerProps) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();
  const { refusal, toggleChoice } = useLimitedSelection(feelingIds, MAX_FEELING_COUNT, onChange);
  const optionIds = mergeLabels(BUILT_IN_FEELING_IDS, feelingIds);

  return (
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
  );
}
