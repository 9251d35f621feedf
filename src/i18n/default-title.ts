import type { TFunction } from 'i18next';
import { getDayPeriod } from '@/lib/day-period';
import { type DateLocale, formatLocalizedDate } from './date-formats';

/**
 * Returns a function that names a wall-clock date by its weekday and part of day. It translates
 * each of the 35 titles once, because the search index asks for the title of every page.
 */
export function createDefaultTitleFormatter(t: TFunction, dateLocale: DateLocale) {
  const titles: Record<string, string> = {};

  return function formatDefaultTitle(date: Date): string {
    const dayPeriod = getDayPeriod(date);
    const key = `${date.getDay()}/${dayPeriod}`;
    titles[key] ??= t(`journal.defaultTitles.${dayPeriod}`, {
      weekday: formatLocalizedDate(date, 'weekday', dateLocale),
    });
    return titles[key];
  };
}
