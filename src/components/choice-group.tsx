import { StyleSheet } from 'react-native-unistyles';
import { Chip } from './chip';
import { ChipGrid } from './chip-grid';
import { ChipRow } from './chip-row';
import type { IconName } from './icon';

type ChoiceGroupProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value | undefined;
  onSelect(value: NoInfer<Value>): void;
  /** Equal columns. Without it, chips share each row according to their labels. */
  columnCount?: number;
};

/** A set of chips of which one is selected. */
export function ChoiceGroup<Value extends string | number>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
  columnCount,
}: ChoiceGroupProps<Value>) {
  const chips = options.map(({ value, label, icon }) => (
    <Chip
      key={value}
      role="radio"
      label={label}
      icon={icon}
      isSelected={value === selectedValue}
      isInGrid={columnCount !== undefined}
      onPress={() => onSelect(value)}
      style={styles.chip}
    />
  ));

  return columnCount ? (
    <ChipGrid role="radiogroup" aria-label={accessibilityLabel} columnCount={columnCount}>
      {chips}
    </ChipGrid>
  ) : (
    <ChipRow role="radiogroup" aria-label={accessibilityLabel}>
      {chips}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
