import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/screen-header';
import { useExitConfirmation } from '@/hooks/use-exit-confirmation';
import type { RootStackScreenProps } from '@/navigation/types';
import { CheckInLayout } from './components/check-in-layout';
import { DiscardTextSheet } from './components/discard-text-sheet';
import { useCheckInForm } from './hooks/use-check-in-form';

/** The check-in of an added layer or a resumed draft. */
export function CheckInScreen({ route }: RootStackScreenProps<'CheckIn'>) {
  const { t } = useTranslation();
  const form = useCheckInForm(route.params);
  const exitConfirmation = useExitConfirmation(form.hasUnsavedText);

  return (
    <CheckInLayout form={form} header={<ScreenHeader caption={t('entry.step', { step: 1 })} />}>
      <DiscardTextSheet {...exitConfirmation} />
    </CheckInLayout>
  );
}
