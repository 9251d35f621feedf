import { useTranslation } from 'react-i18next';
import { useColorLabel } from '@/hooks/use-color-label';
import { useSnapshotColors } from '@/hooks/use-snapshot-colors';
import { MAX_COLOR_COUNT } from '@/models/limits';
import { ChipRow } from '../chip-row';
import { SpringPressable } from '../spring-pressable';
import { Typography } from '../typography';
import { ColorCircle } from './color-circle';
import { HintAnchor } from './hint-anchor';
import { useLimitedSelection } from './use-limited-selection';

type ColorSuggestionsProps = {
  snapshotPath: string;
  selectedColors: string[];
  onChange(colors: string[]): void;
};

/** The colours found in the user's snapshot. None is selected for them. */
export function ColorSuggestions({
  snapshotPath,
  selectedColors,
  onChange,
}: ColorSuggestionsProps) {
  const { t } = useTranslation();
  const getColorLabel = useColorLabel();
  const suggestedColors = useSnapshotColors(snapshotPath);
  const selection = useLimitedSelection(selectedColors, MAX_COLOR_COUNT, onChange);
  if (suggestedColors.length === 0) return null;

  return (
    <>
      <Typography variant="caption" color="textSecondary">
        {t('reflectionFields.colors.suggestions')}
      </Typography>
      <HintAnchor hint={selection.refusal ? t('reflectionFields.colors.limit') : undefined}>
        <ChipRow role="group" aria-label={t('reflectionFields.colors.suggestions')}>
          {suggestedColors.map((color) => (
            <SpringPressable
              key={color}
              role="checkbox"
              aria-label={getColorLabel(color)}
              aria-checked={selectedColors.includes(color)}
              onPress={() => selection.toggleChoice(color)}
            >
              <ColorCircle color={color} isSelected={selectedColors.includes(color)} />
            </SpringPressable>
          ))}
        </ChipRow>
      </HintAnchor>
    </>
  );
}
