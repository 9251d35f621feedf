import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZES, SPACING } from '@/styles/tokens';

const TILE_GAP = SPACING[1];
/** Width ÷ height of upright A-series paper. */
const TILE_ASPECT = Math.SQRT1_2;

/** On a narrow screen the grid extends into the margins, so that each cell is a full touch target. */
export function useCalendarLayout() {
  const { width: windowWidth } = useWindowDimensions();

  return useMemo(() => {
    const contentWidth = Math.min(windowWidth, SIZES.maxContentWidth) - 2 * SIZES.screenMargin;
    const cellWidth = Math.max(SIZES.touchTarget, (contentWidth + TILE_GAP) / daysInWeek);
    const tileWidth = cellWidth - TILE_GAP;
    const tileHeight = Math.round(tileWidth / TILE_ASPECT);
    return {
      cellSize: { width: cellWidth, height: tileHeight + TILE_GAP },
      tileSize: { width: tileWidth, height: tileHeight },
    };
  }, [windowWidth]);
}

/** A day's number and a weekday's initial must fit one cell. */
export const MAX_CELL_FONT_SCALE = 1.5;
