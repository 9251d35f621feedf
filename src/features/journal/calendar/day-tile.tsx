import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import type { LayerEntry } from '@/db/keys';
import { getDayDate } from '@/lib/local-date';
import { useOpenPage } from '../components/use-open-page';
import { listFirstPageEntries } from '../utils/journal-rows';
import { TileDrawing } from './tile-drawing';
import { MAX_CELL_FONT_SCALE, useCalendarLayout } from './use-calendar-layout';

type DayTileProps = {
  dayNumber: number;
  dateText: string;
  entries: readonly LayerEntry[];
  isToday: boolean;
  /** Called for a day with several pages. A single page opens directly. */
  onOpenDay(dayNumber: number): void;
};

/** The newest drawing of a day. */
export function DayTile({ dayNumber, dateText, entries, isToday, onOpenDay }: DayTileProps) {
  const { t } = useTranslation();
  const { cellSize, tileSize } = useCalendarLayout();
  const openPage = useOpenPage();
  const pageCount = listFirstPageEntries(entries).length;
  const textProps = { variant: 'label', maxFontSizeMultiplier: MAX_CELL_FONT_SCALE } as const;

  return (
    <SpringPressable
      aria-label={t('journal.calendar.day', {
        date: dateText,
        count: pageCount,
      })}
      onPress={() => (pageCount > 1 ? onOpenDay(dayNumber) : openPage(entries[0].pageId))}
      style={[styles.cell, cellSize]}
    >
      <View style={[styles.tile, tileSize]}>
        <TileDrawing entry={entries[0]} size={tileSize} />
        <View style={[styles.badge, styles.dateBadge, isToday && styles.todayBadge]}>
          <Typography
            {...textProps}
            color={isToday ? 'textOnAccent' : 'guideStroke'}
            style={styles.badgeText}
          >
            {getDayDate(dayNumber).getDate()}
          </Typography>
        </View>
        {pageCount > 1 && (
          <View style={[styles.badge, styles.countBadge]}>
            <Typography {...textProps} color="paperBackground" style={styles.badgeText}>
              {t('journal.calendar.otherPages', { pageCount: pageCount - 1 })}
            </Typography>
          </View>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: { alignItems: 'center', justifyContent: 'center' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.small,
    backgroundColor: theme.colors.paperBackground,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    paddingHorizontal: 3,
    borderTopLeftRadius: theme.radii.small,
    borderBottomRightRadius: theme.radii.small,
  },
  dateBadge: { top: 0, left: 0, backgroundColor: theme.colors.paperBackground },
  todayBadge: { backgroundColor: theme.colors.accent },
  countBadge: { right: 0, bottom: 0, backgroundColor: theme.colors.guideStroke },
  badgeText: { letterSpacing: 0 },
}));
