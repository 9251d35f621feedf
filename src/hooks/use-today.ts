import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useState } from 'react';
import { useAppStatus } from './use-app-status';
import { useDateFormat } from './use-date-format';

/** Returns a wall-clock date in the current day, renewed at midnight and on return to the app. */
export function useToday(): Date {
  const { getCurrentDate } = useDateFormat();
  const isAppActive = useAppStatus() === 'active';
  const [today, setToday] = useState(getCurrentDate);

  useEffect(() => {
    if (!isAppActive) return;
    const currentDate = getCurrentDate();
    if (!isSameDay(currentDate, today)) return setToday(currentDate);

    const msUntilMidnight = endOfDay(currentDate).getTime() + 1 - currentDate.getTime();
    const timeoutId = setTimeout(() => setToday(getCurrentDate()), msUntilMidnight);
    return () => clearTimeout(timeoutId);
  }, [isAppActive, today, getCurrentDate]);

  return today;
}
