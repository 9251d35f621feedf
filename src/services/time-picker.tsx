import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { createTimeDate, type TimeOfDay } from '@/lib/time-of-day';

export type TimePickerProps = {
  time: TimeOfDay;
  colorScheme: 'dark' | 'light';
  onChange(time: TimeOfDay): void;
  /** Called when the picker has closed itself, and must be unmounted. */
  onClose(): void;
};

/** Inline wheels on iOS. On Android, a dialog that opens on mounting and closes after a choice. */
export function DeviceTimePicker({ time, colorScheme, onChange, onClose }: TimePickerProps) {
  function handleValueChange(_event: unknown, date: Date): void {
    onChange({ hour: date.getHours(), minute: date.getMinutes() });
    if (Platform.OS === 'android') onClose();
  }

  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      themeVariant={colorScheme}
      value={createTimeDate(time)}
      onValueChange={handleValueChange}
      onDismiss={onClose}
    />
  );
}
