import { format } from 'date-fns/format';
import { getDayDate, getDayNumber, getMonthDate } from '@/lib/local-date';
import { buildCalendar, listWeekDays } from './calendar-rows';

const DEFAULT_OPTIONS = {
  todayNumber: getDayNumber(new Date('2027-01-07T12:00:00Z')),
  firstWeekday: 1,
  isFiltered: false,
};

function createEntry(utcTime, utcOffsetMinutes = 0) {
  return { id: utcTime, pageId: 'page', createdAt: `${utcTime}:00.000Z`, utcOffsetMinutes };
}

function listMonths(entries, options) {
  const { monthNumbers } = buildCalendar(entries, { ...DEFAULT_OPTIONS, ...options });
  return monthNumbers.map((monthNumber) => format(getMonthDate(monthNumber), 'yyyy-MM'));
}

/** Returns each week as its days of the month, with "-" for a day of another month. */
function listWeeks(entries, options) {
  const { rows, entriesByDay } = buildCalendar(entries, { ...DEFAULT_OPTIONS, ...options });
  const formatDay = (day) => (day.isInMonth ? getDayDate(day.dayNumber).getDate() : '-');
  return rows
    .filter(({ type }) => type === 'week')
    .map((week) => listWeekDays(week, entriesByDay).map(formatDay).join(' '));
}

function listEntryDates(entries) {
  const { entriesByDay } = buildCalendar(entries, DEFAULT_OPTIONS);
  return Array.from(entriesByDay.keys(), (day) => format(getDayDate(day), 'yyyy-MM-dd'));
}

it.each([
  ['Monday', 1, ['- - - - 1 2 3', '4 5 6 7 8 9 10']],
  ['Sunday', 0, ['- - - - - 1 2', '3 4 5 6 7 8 9']],
  ['Saturday', 6, ['- - - - - - 1', '2 3 4 5 6 7 8']],
])('lists the weeks up to today from %s', (_weekdayName, firstWeekday, expectedWeeks) => {
  expect(listWeeks([], { firstWeekday })).toEqual(expectedWeeks);
});

it('ends February of a leap year on the 29th', () => {
  expect(listWeeks([createEntry('2024-02-10T10:00')]).at(-1)).toBe('26 27 28 29 - - -');
});

it('extends to a layer that is dated after today', () => {
  expect(listWeeks([createEntry('2027-01-11T10:00')]).at(-1)).toBe('11 12 13 14 15 16 17');
});

it('lists every month from today back to the oldest layer', () => {
  expect(listMonths([createEntry('2026-11-30T10:00')])).toEqual(['2027-01', '2026-12', '2026-11']);
});

it('lists only the months with a match while filtered', () => {
  const entries = ['2026-11-30T10:00', '2026-11-01T10:00', '2025-03-31T10:00'].map((utcTime) =>
    createEntry(utcTime),
  );

  expect(listMonths(entries, { isFiltered: true })).toEqual(['2026-11', '2025-03']);
});

it('places each layer of a page on its own local date', () => {
  const entries = [createEntry('2026-12-31T11:30', 780), createEntry('2026-12-31T09:30', -600)];

  expect(listEntryDates(entries)).toEqual(['2027-01-01', '2026-12-30']);
});
