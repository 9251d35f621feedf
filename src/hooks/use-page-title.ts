import { getLocalDate } from '@/lib/local-date';
import type { Page } from '@/models/page';
import { useDateFormat } from './use-date-format';

/** Returns the page's own title, or the weekday and part of day on which it was started. */
export function usePageTitle(page: Page): string {
  const { formatDefaultTitle } = useDateFormat();
  return page.title ?? formatDefaultTitle(getLocalDate(page));
}
