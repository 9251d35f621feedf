import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { useDateFormat } from '@/hooks/use-date-format';
import { createTimeDate, type TimeOfDay } from '@/lib/time-of-day';
import { useServices } from '@/services/services';

export function TimeRow({ time, onChange }: { time: TimeOfDay; onChange(time: TimeOfDay): void }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { isDark } = useUnistyles().theme;
  const { formatDate } = useDateFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="time-outline"
        label={t('reminders.time')}
        value={formatDate(createTimeDate(time), 'time')}
        accessory={
          <Icon
            name={isPickerOpen ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        }
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <TimePicker
          time={time}
          colorScheme={isDark ? 'dark' : 'light'}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
