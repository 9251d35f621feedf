import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Reflection, SHIFTS } from '@/models/layer';
import { ChoiceGroup } from '../choice-group';
import { Section } from '../section';

type Shift = Reflection['shift'];

export function ShiftPicker({ shift, onChange }: { shift: Shift; onChange(shift: Shift): void }) {
  const { t } = useTranslation();
  // 'none' is also the stored default, which must not look like a prefilled answer.
  const [isAnswered, setIsAnswered] = useState(shift !== 'none');

  function selectShift(nextShift: Shift): void {
    setIsAnswered(true);
    onChange(nextShift);
  }

  return (
    <Section label={t('reflectionFields.shift')}>
      <ChoiceGroup
        accessibilityLabel={t('reflectionFields.shift')}
        options={SHIFTS.map((value) => ({ value, label: t(`entry.shifts.${value}`) }))}
        selectedValue={isAnswered ? shift : undefined}
        onSelect={selectShift}
      />
    </Section>
  );
}
