import { format } from 'date-fns/format';
import type { ChangeEvent } from 'react';
import { createTimeDate } from '@/lib/time-of-day';
import type { TimePickerProps } from '@/services/time-picker';

export function BrowserTimePicker({ time, colorScheme, onChange }: TimePickerProps) {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const date = target.valueAsDate;
    if (date) onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
  }

  return (
    <input
      type="time"
      aria-label="Simulated time picker"
      defaultValue={format(createTimeDate(time), 'HH:mm')}
      onChange={handleChange}
      style={{ colorScheme, margin: '0 16px 16px', padding: 12, fontSize: 17 }}
    />
  );
}
