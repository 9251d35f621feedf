import { setDay } from 'date-fns/setDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { FieldMessage } from '@/components/field-message';
import { Section } from '@/components/section';
import { useDateFormat } from '@/hooks/use-date-format';

type WeekdayPickerProps = { selectedWeekdays: number[]; onChange(weekdays: number[]): void };

/** Weekdays count from 0 for Sunday. At least one stays selected. */
export function WeekdayPicker({ selectedWeekdays, onChange }: WeekdayPickerProps) {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, getCurrentDate } = useDateFormat();
  const [isHintVisible, setIsHintVisible] = useState(false);
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);

  function toggleWeekday(weekday: number): void {
    const nextWeekdays = selectedWeekdays.includes(weekday)
      ? selectedWeekdays.filter((selectedWeekday) => selectedWeekday !== weekday)
      : [...selectedWeekdays, weekday];
    setIsHintVisible(nextWeekdays.length === 0);
    if (nextWeekdays.length > 0) onChange(nextWeekdays);
  }

  return (
    <Section label={t('reminders.days')}>
      <ChipRow>
        {weekdays.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatDate(setDay(getCurrentDate(), weekday), 'weekday')}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipRow>
      <FieldMessage tone="hint" message={isHintVisible ? t('reminders.keepOneDay') : undefined} />
    </Section>
  );
}
