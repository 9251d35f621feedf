import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { setDay } from 'date-fns/setDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import { useDateFormat } from '@/hooks/use-date-format';
import { getMonthDate } from '@/lib/local-date';
import { MAX_CELL_FONT_SCALE, useCalendarLayout } from './use-calendar-layout';

type CalendarMonthHeadingProps = { monthNumber: number; onPress(monthNumber: number): void };

export function CalendarMonthHeading({ monthNumber, onPress }: CalendarMonthHeadingProps) {
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useDateFormat();
  const { cellSize } = useCalendarLayout();
  const monthDate = getMonthDate(monthNumber);
  const monthText = formatDate(monthDate, 'monthYear');
  const weekStart = setDay(monthDate, firstWeekday);
  const weekdays = Array.from({ length: daysInWeek }, (_, index) => addDays(weekStart, index));

  return (
    <View style={styles.container}>
      <SpringPressable
        aria-label={`${monthText}, ${t('journal.calendar.goToMonth')}`}
        onPress={() => onPress(monthNumber)}
        containerStyle={styles.buttonContainer}
        style={styles.button}
      >
        <Typography variant="subheading">
          {monthText[0].toUpperCase() + monthText.slice(1)}
        </Typography>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </SpringPressable>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((date) => (
          <Typography
            key={date.getDay()}
            variant="label"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={{ width: cellSize.width }}
          >
            {formatDate(date, 'weekdayInitial')}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingVertical: theme.spacing[1] },
  buttonContainer: { alignSelf: 'flex-start', marginHorizontal: theme.sizes.screenMargin },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    minHeight: theme.sizes.touchTarget,
  },
  weekdays: { flexDirection: 'row', justifyContent: 'center' },
}));
