import { useDateFormat } from '@/hooks/use-date-format';
import { getLocalDate } from '@/lib/local-date';
import { useServices } from '@/services/services';

/** Returns a function that formats an instant as "7 Jan 2027, 21:40". */
export function useDateTimeFormat() {
  const { clock } = useServices();
  const { formatDate } = useDateFormat();

  return function formatDateTime(
    timestamp: string,
    utcOffsetMinutes = clock.getUtcOffsetMinutes(),
  ): string {
    const date = getLocalDate({ createdAt: timestamp, utcOffsetMinutes });
    return `${formatDate(date, 'dayMonthYear')}, ${formatDate(date, 'time')}`;
  };
}
