import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { RootStackScreenProps } from '@/navigation/types';
import { WelcomeIllustration } from './components/welcome-illustration';
import { WELCOME_STEPS } from './welcome-steps';

export function WelcomeScreen({ navigation }: RootStackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, layers } = WELCOME_STEPS[stepIndex];
  const isLastStep = stepIndex === WELCOME_STEPS.length - 1;
  const title = t(`onboarding.steps.${name}.title`);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const openCheckIn = () => navigation.popTo('Tabs', { screen: 'New' });

  useAnnouncement(title);
  useAndroidBack(stepIndex > 0, showPreviousStep);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          caption={t('common.valueOfMaximum', {
            value: stepIndex + 1,
            maximum: WELCOME_STEPS.length,
          })}
          action={
            <Button variant="link" label={t('onboarding.skip')} onPress={navigation.goBack} />
          }
          onBack={stepIndex > 0 ? showPreviousStep : undefined}
        />
      }
      footer={
        <Button
          label={isLastStep ? t('journal.empty.action') : t('onboarding.next')}
          onPress={isLastStep ? openCheckIn : showNextStep}
        />
      }
    >
      <WelcomeIllustration layers={layers} />
      <ScreenTitle title={title} subtitle={t(`onboarding.steps.${name}.text`)} />
    </ScreenLayout>
  );
}
