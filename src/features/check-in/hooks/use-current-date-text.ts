import { useIsFocused } from '@react-navigation/native';
import { useAppStatus } from '@/hooks/use-app-status';
import { useDateFormat } from '@/hooks/use-date-format';

export function useCurrentDateText(): string {
  const { getCurrentDate, formatDate } = useDateFormat();
  // A tab stays mounted for days. These subscriptions render it again whenever it comes into view.
  useIsFocused();
  useAppStatus();
  return formatDate(getCurrentDate(), 'longDate');
}
