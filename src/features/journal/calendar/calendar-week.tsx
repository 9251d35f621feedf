import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Typography } from '@/components/typography';
import { useDateFormat } from '@/hooks/use-date-format';
import { getDayDate } from '@/lib/local-date';
import type { CalendarDay } from './calendar-rows';
import { DayTile } from './day-tile';
import { MAX_CELL_FONT_SCALE, useCalendarLayout } from './use-calendar-layout';

type CalendarWeekProps = {
  days: readonly CalendarDay[];
  todayNumber: number;
  onOpenDay(dayNumber: number): void;
};

/** A screen reader skips it, and so moves from one drawing to the next. */
function EmptyDay({ dayNumber, isToday }: { dayNumber: number; isToday: boolean }) {
  return (
    <View aria-hidden style={[styles.emptyDay, isToday && styles.today]}>
      <Typography
        variant="label"
        color={isToday ? 'accentText' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      >
        {getDayDate(dayNumber).getDate()}
      </Typography>
    </View>
  );
}

export function CalendarWeek({ days, todayNumber, onOpenDay }: CalendarWeekProps) {
  const { formatDate } = useDateFormat();
  const { cellSize } = useCalendarLayout();

  function renderDay({ dayNumber, entries }: CalendarDay) {
    const dayProps = { dayNumber, isToday: dayNumber === todayNumber };
    if (entries.length === 0) return <EmptyDay {...dayProps} />;
    const dateText = formatDate(getDayDate(dayNumber), 'longDate');
    return <DayTile {...dayProps} dateText={dateText} entries={entries} onOpenDay={onOpenDay} />;
  }

  return (
    <View style={styles.week}>
      {days.map((day) => (
        // Keyed by weekday, so that a recycled row reuses its cells.
        <View key={getDayDate(day.dayNumber).getDay()} style={[styles.cell, cellSize]}>
          {day.isInMonth && renderDay(day)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  week: { flexDirection: 'row', justifyContent: 'center' },
  cell: { alignItems: 'center', justifyContent: 'center' },
  emptyDay: {
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.spacing[8],
    height: theme.spacing[8],
  },
  today: { borderWidth: 1, borderColor: theme.colors.accentText, borderRadius: theme.radii.full },
}));
