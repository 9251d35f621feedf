import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CheckInFields } from '@/components/entry-fields/check-in-fields';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import type { CheckInForm } from '../hooks/use-check-in-form';

type CheckInLayoutProps = PropsWithChildren<{
  form: CheckInForm;
  header?: ReactNode;
  overline?: string;
}>;

/** The check-in form as a screen. Its children are shown above Continue. */
export function CheckInLayout({ form, header, overline, children }: CheckInLayoutProps) {
  const { t } = useTranslation();

  return (
    <ScreenLayout
      // A reset remounts the layout, so that an empty form starts scrolled to its top.
      key={form.resetCount}
      header={header}
      footer={
        <>
          {children}
          <Button
            label={t('common.continue')}
            isDisabled={!form.canContinue}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScreenTitle
        overline={overline}
        title={t('checkIn.title')}
        subtitle={t('checkInFields.feelingsHint')}
      />
      <CheckInFields values={form.values} onChange={form.changeValues} />
    </ScreenLayout>
  );
}
