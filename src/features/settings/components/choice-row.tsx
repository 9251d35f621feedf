import { useState } from 'react';
import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';

type ChoiceRowProps<Value> = {
  icon: IconName;
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel(value: Value): string;
  onSelect(value: Value): void;
};

/** A row that shows a setting's value, and opens a sheet of its alternatives. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  values,
  selectedValue,
  getValueLabel,
  onSelect,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    onSelect(value);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={getValueLabel(selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {values.map((value) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              label={getValueLabel(value)}
              accessory={value === selectedValue && <Icon name="checkmark" color="accentText" />}
              onPress={() => selectValue(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
