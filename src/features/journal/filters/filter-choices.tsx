import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { useHaptics } from '@/hooks/use-haptics';

export type FilterSelection = {
  selectedValues: readonly string[];
  onChange(values: readonly string[]): void;
};

type FilterChoicesProps = FilterSelection & {
  values: readonly string[];
  getLabel(value: string): string;
};

/** A checkbox for each of `values`, and for any other selected value, so that it can be cleared. */
export function FilterChoices({ values, getLabel, selectedValues, onChange }: FilterChoicesProps) {
  const playHaptic = useHaptics();

  function toggleValue(value: string): void {
    playHaptic('selection');
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    onChange(selectedValues.includes(value) ? otherValues : [...otherValues, value]);
  }

  return (
    <ChipRow>
      {Array.from(new Set([...values, ...selectedValues]), (value) => (
        <Chip
          key={value}
          role="checkbox"
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipRow>
  );
}
