import { daysInWeek } from 'date-fns/constants';
import type { LayerEntry } from '@/db/keys';
import { getDayDate, getFirstDayNumber, getLocalDayNumber, getMonthNumber } from '@/lib/local-date';

/** `entries` are the layers made on the day, newest first. */
export type CalendarDay = { dayNumber: number; isInMonth: boolean; entries: readonly LayerEntry[] };

export type CalendarRow = { key: string; monthNumber: number } & (
  | { type: 'month' }
  | { type: 'week'; firstDayNumber: number }
);

type EntriesByDay = ReadonlyMap<number, readonly LayerEntry[]>;

function groupEntriesByDay(entries: readonly LayerEntry[]): EntriesByDay {
  const entriesByDay = new Map<number, LayerEntry[]>();
  for (const entry of entries) {
    const dayNumber = getLocalDayNumber(entry);
    const dayEntries = entriesByDay.get(dayNumber);
    if (dayEntries) dayEntries.push(entry);
    else entriesByDay.set(dayNumber, [entry]);
  }
  return entriesByDay;
}

/** Lists the months that have a layer, newest first. */
function listMonthsWithEntries(entriesByDay: EntriesByDay): number[] {
  const monthNumbers: number[] = [];
  let firstDayNumber = Number.POSITIVE_INFINITY;
  for (const dayNumber of Array.from(entriesByDay.keys()).sort((first, second) => second - first)) {
    if (dayNumber >= firstDayNumber) continue;
    const monthNumber = getMonthNumber(dayNumber);
    monthNumbers.push(monthNumber);
    firstDayNumber = getFirstDayNumber(monthNumber);
  }
  return monthNumbers;
}

/** Lists every month that the layers and today span, newest first. */
function listAllMonths(entriesByDay: EntriesByDay, todayNumber: number): number[] {
  const monthNumbers = [getMonthNumber(todayNumber), ...listMonthsWithEntries(entriesByDay)];
  const newestMonthNumber = Math.max(...monthNumbers);
  const length = newestMonthNumber - Math.min(...monthNumbers) + 1;
  return Array.from({ length }, (_, index) => newestMonthNumber - index);
}

/** Returns a month's heading, and its weeks up to the one that contains `lastDayNumber`. */
function buildMonthRows(
  monthNumber: number,
  firstWeekday: number,
  lastDayNumber: number,
): CalendarRow[] {
  const startDayNumber = getFirstDayNumber(monthNumber);
  const endDayNumber = Math.min(getFirstDayNumber(monthNumber + 1) - 1, lastDayNumber);
  const leadingDayCount =
    (getDayDate(startDayNumber).getDay() - firstWeekday + daysInWeek) % daysInWeek;

  const rows: CalendarRow[] = [{ type: 'month', key: `${monthNumber}`, monthNumber }];
  for (let day = startDayNumber - leadingDayCount; day <= endDayNumber; day += daysInWeek) {
    rows.push({ type: 'week', key: `${monthNumber}/${day}`, monthNumber, firstDayNumber: day });
  }
  return rows;
}

type CalendarOptions = {
  todayNumber: number;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** Omits the months that have no entry. */
  isFiltered: boolean;
};

export function buildCalendar(
  entries: readonly LayerEntry[],
  { todayNumber, firstWeekday, isFiltered }: CalendarOptions,
) {
  const entriesByDay = groupEntriesByDay(entries);
  const monthNumbers = isFiltered
    ? listMonthsWithEntries(entriesByDay)
    : listAllMonths(entriesByDay, todayNumber);
  // A layer made further east can be dated after today.
  const lastDayNumber = Math.max(todayNumber, ...entriesByDay.keys());
  const rows = monthNumbers.flatMap((monthNumber) =>
    buildMonthRows(monthNumber, firstWeekday, lastDayNumber),
  );
  return { entriesByDay, monthNumbers, rows };
}

export function listWeekDays(
  week: { monthNumber: number; firstDayNumber: number },
  entriesByDay: EntriesByDay,
): CalendarDay[] {
  return Array.from({ length: daysInWeek }, (_, index) => {
    const dayNumber = week.firstDayNumber + index;
    const isInMonth = getMonthNumber(dayNumber) === week.monthNumber;
    return { dayNumber, isInMonth, entries: entriesByDay.get(dayNumber) ?? [] };
  });
}
