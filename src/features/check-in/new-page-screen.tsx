import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';
import { CheckInLayout } from './components/check-in-layout';
import { DraftNotice } from './components/draft-notice';
import { useCheckInForm } from './hooks/use-check-in-form';

/** The New tab: the check-in of a new page. */
export function NewPageScreen() {
  const form = useCheckInForm();
  const today = useToday();
  const { formatDate } = useDateFormat();

  return (
    <CheckInLayout form={form} overline={formatDate(today, 'longDate')}>
      {form.draftLayer && <DraftNotice form={form} />}
    </CheckInLayout>
  );
}
