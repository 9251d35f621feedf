import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { VirtualList } from '@/components/virtual-list';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';
import { getDayNumber } from '@/lib/local-date';
import { SPACING } from '@/styles/tokens';
import { type EntriesViewProps, useEntryList } from '../components/use-entry-list';
import { CalendarMonthHeading } from './calendar-month-heading';
import { buildCalendar, type CalendarRow, listWeekDays } from './calendar-rows';
import { CalendarWeek } from './calendar-week';
import { DaySheet } from './day-sheet';
import { MonthPickerSheet } from './month-picker-sheet';

const CONTENT_STYLE = { paddingBottom: SPACING[6] };

function getRowKey({ key }: CalendarRow): string {
  return key;
}

function getRowType({ type }: CalendarRow): string {
  return type;
}

/** Shows each layer on its own local date. Only mounted weeks read records. */
export function JournalCalendar({ entries, criteria, isFiltered }: EntriesViewProps) {
  const { firstWeekday } = useDateFormat();
  const today = useToday();
  const todayNumber = getDayNumber(today);
  const { rows, monthNumbers, entriesByDay } = useMemo(
    () => buildCalendar(entries, { todayNumber, firstWeekday, isFiltered }),
    [entries, todayNumber, firstWeekday, isFiltered],
  );
  const listProps = useEntryList<CalendarRow>(criteria);
  const [pickerMonthNumber, setPickerMonthNumber] = useState<number | null>(null);
  const [openDayNumber, setOpenDayNumber] = useState<number | null>(null);
  const openDayEntries = openDayNumber === null ? undefined : entriesByDay.get(openDayNumber);
  if (openDayNumber !== null && !openDayEntries) setOpenDayNumber(null);

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<CalendarRow>) =>
      row.type === 'month' ? (
        <CalendarMonthHeading monthNumber={row.monthNumber} onPress={setPickerMonthNumber} />
      ) : (
        <CalendarWeek
          days={listWeekDays(row, entriesByDay)}
          todayNumber={todayNumber}
          onOpenDay={setOpenDayNumber}
        />
      ),
    [entriesByDay, todayNumber],
  );

  function scrollToMonth(monthNumber: number): void {
    setPickerMonthNumber(null);
    const index = rows.findIndex((row) => row.monthNumber === monthNumber);
    listProps.ref.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        contentContainerStyle={CONTENT_STYLE}
        {...listProps}
      />
      {pickerMonthNumber !== null && (
        <MonthPickerSheet
          monthNumbers={monthNumbers}
          initialMonthNumber={pickerMonthNumber}
          onSelect={scrollToMonth}
          onClose={() => setPickerMonthNumber(null)}
        />
      )}
      {openDayEntries && (
        <DaySheet
          entries={openDayEntries}
          today={today}
          criteria={criteria}
          onClose={() => setOpenDayNumber(null)}
        />
      )}
    </>
  );
}
