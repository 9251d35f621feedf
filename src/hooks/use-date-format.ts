import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type DateStyle, formatLocalizedDate, selectFirstWeekday } from '@/i18n/date-formats';
import { createDefaultTitleFormatter } from '@/i18n/default-title';
import { getLocalDate, type ZonedTimestamp } from '@/lib/local-date';
import { useServices } from '@/services/services';

/** Every `Date` here is a wall-clock date from `getLocalDate`. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { clock } = useServices();

  return useMemo(() => {
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    const dateLocale = { language, regionCode: getLocales()[0].regionCode, uses24hourClock };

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

    return {
      getCurrentDate,
      formatDate,
      formatRecordDate,
      formatDefaultTitle: createDefaultTitleFormatter(t, dateLocale),
      firstWeekday: selectFirstWeekday(dateLocale, firstWeekday),
    };
  }, [t, language, clock]);
}
