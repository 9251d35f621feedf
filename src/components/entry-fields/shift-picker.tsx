import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Reflection, SHIFTS } from '@/models/layer';
import { Chip } from '../chip';
import { ChipRow } from '../chip-row';
import { Section } from '../section';

/** The narrowest window in which the four chips share a row, at the default text size. */
const MIN_SINGLE_ROW_WIDTH = 360;

type Shift = Reflection['shift'];

export function ShiftPicker({ shift, onChange }: { shift: Shift; onChange(shift: Shift): void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  // 'none' is also the stored default, which must not look like a prefilled answer.
  const [isAnswered, setIsAnswered] = useState(shift !== 'none');
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  function selectShift(nextShift: Shift): void {
    setIsAnswered(true);
    onChange(nextShift);
  }

  return (
    <Section label={t('reflectionFields.shift')}>
      <ChipRow role="radiogroup" aria-label={t('reflectionFields.shift')}>
        {SHIFTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`entry.shifts.${option}`)}
            isSelected={isAnswered && option === shift}
            isInGrid
            onPress={() => selectShift(option)}
            style={styles.chip(isSingleRow)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  chip: (isSingleRow: boolean) => ({ flexGrow: 1, flexBasis: isSingleRow ? 'auto' : '40%' }),
});
