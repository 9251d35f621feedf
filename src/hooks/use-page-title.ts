import { useTranslation } from 'react-i18next';
import { getDayPeriod } from '@/lib/day-period';
import { getLocalDate } from '@/lib/local-date';
import type { Page } from '@/models/page';
import { useDateFormat } from './use-date-format';

/** Returns the page's own title, or the weekday and part of day on which it was started. */
export function usePageTitle(page: Page): string {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  if (page.title !== undefined) return page.title;

  const date = getLocalDate(page);
  return t(`journal.defaultTitles.${getDayPeriod(date)}`, { weekday: formatDate(date, 'weekday') });
}
