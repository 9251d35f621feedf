import { monthsInYear } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { ChipGrid } from '@/components/chip-grid';
import { ChipRow } from '@/components/chip-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useDateFormat } from '@/hooks/use-date-format';
import { getMonthDate } from '@/lib/local-date';

type MonthPickerSheetProps = {
  /** The months that can be selected, newest first. */
  monthNumbers: readonly number[];
  initialMonthNumber: number;
  onSelect(monthNumber: number): void;
  onClose(): void;
};

function getYear(monthNumber: number): number {
  return getMonthDate(monthNumber).getFullYear();
}

export function MonthPickerSheet({
  monthNumbers,
  initialMonthNumber,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [selectedYear, setSelectedYear] = useState(getYear(initialMonthNumber));
  const years = Array.from(new Set(monthNumbers.map(getYear)));
  const yearMonthNumbers = Array.from(
    { length: monthsInYear },
    (_, index) => selectedYear * monthsInYear + index,
  );

  return (
    <Sheet isOpen title={t('journal.calendar.goToMonth')} onClose={onClose}>
      <Section label={t('journal.calendar.year')}>
        <ChipRow role="radiogroup" aria-label={t('journal.calendar.year')}>
          {years.map((year) => (
            <Chip
              key={year}
              role="radio"
              label={String(year)}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipRow>
      </Section>
      <Section label={t('journal.calendar.month')}>
        <ChipGrid columnCount={3}>
          {yearMonthNumbers.map((monthNumber) => (
            <Button
              key={monthNumber}
              variant="secondary"
              isCompact
              label={formatDate(getMonthDate(monthNumber), 'shortMonth')}
              accessibilityLabel={formatDate(getMonthDate(monthNumber), 'monthYear')}
              isDisabled={!monthNumbers.includes(monthNumber)}
              onPress={() => onSelect(monthNumber)}
            />
          ))}
        </ChipGrid>
      </Section>
    </Sheet>
  );
}
