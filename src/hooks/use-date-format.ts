import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type DateStyle, formatLocalizedDate } from '@/i18n/date-formats';
import { getLocalDate, type ZonedTimestamp } from '@/lib/local-date';
import { useServices } from '@/services/services';

/** Every `Date` here is a wall-clock date from `getLocalDate`. */
export function useDateFormat() {
  const { language } = useTranslation().i18n;
  const { clock } = useServices();

  return useMemo(() => {
    const dateLocale = {
      language,
      regionCode: getLocales()[0].regionCode,
      uses24hourClock: getCalendars()[0].uses24hourClock,
    };

    function getCurrentDate(): Date {
      const utcOffsetMinutes = clock.getUtcOffsetMinutes();
      return getLocalDate({ createdAt: clock.getTimestamp(), utcOffsetMinutes });
    }

    function formatDate(date: Date, style: DateStyle): string {
      return formatLocalizedDate(date, style, dateLocale);
    }

    /** "Tue 5 Jan" in the current year, and "5 Jan 2025" in any other. */
    function formatRecordDate(record: ZonedTimestamp): string {
      const date = getLocalDate(record);
      return formatDate(date, isSameYear(date, getCurrentDate()) ? 'shortDate' : 'dayMonthYear');
    }

    return { getCurrentDate, formatDate, formatRecordDate };
  }, [language, clock]);
}
