import { CheckInLayout } from './components/check-in-layout';
import { DraftNotice } from './components/draft-notice';
import { useCheckInForm } from './hooks/use-check-in-form';
import { useCurrentDateText } from './hooks/use-current-date-text';

/** The New tab: the check-in of a new page. */
export function NewPageScreen() {
  const form = useCheckInForm();
  const dateText = useCurrentDateText();

  return (
    <CheckInLayout form={form} overline={dateText}>
      {form.draftLayer && <DraftNotice form={form} />}
    </CheckInLayout>
  );
}
