import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

const DAY_FIRST_PATTERNS = {
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  shortMonth: 'LLL',
  monthYear: 'LLLL y',
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM y',
  shortDate: 'EEE d MMM',
  longDate: 'EEEE d MMMM',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  dayMonth: 'MMM d',
  dayMonthYear: 'MMM d, y',
  shortDate: 'EEE, MMM d',
  longDate: 'EEEE, MMMM d',
};

const SPANISH_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  monthYear: "LLLL 'de' y",
  longDate: "EEEE, d 'de' MMMM",
};

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH'];

export type DateStyle = keyof typeof DAY_FIRST_PATTERNS | 'time';

export type DateLocale = {
  language: string;
  regionCode: string | null;
  /** `null` uses the locale's usual clock. */
  uses24hourClock: boolean | null;
};

function selectConventions({ language, regionCode }: DateLocale) {
  if (language === 'es') return { locale: es, patterns: SPANISH_PATTERNS };
  return MONTH_FIRST_REGION_CODES.includes(regionCode ?? '')
    ? { locale: enUS, patterns: MONTH_FIRST_PATTERNS }
    : { locale: enGB, patterns: DAY_FIRST_PATTERNS };
}

function selectTimePattern({ uses24hourClock }: DateLocale): string {
  if (uses24hourClock === null) return 'p';
  return uses24hourClock ? 'HH:mm' : 'h:mm a';
}

/** Returns 0 for Sunday. `deviceFirstWeekday` is the phone's setting, where Sunday is 1. */
export function selectFirstWeekday(
  dateLocale: DateLocale,
  deviceFirstWeekday: number | null,
): number {
  if (deviceFirstWeekday !== null) return deviceFirstWeekday - 1;
  return selectConventions(dateLocale).locale.options?.weekStartsOn ?? 0;
}

export function formatLocalizedDate(date: Date, style: DateStyle, dateLocale: DateLocale): string {
  const { locale, patterns } = selectConventions(dateLocale);
  const pattern = style === 'time' ? selectTimePattern(dateLocale) : patterns[style];
  return format(date, pattern, { locale });
}
