import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PaperStackIllustration } from './paper-stack-illustration';

export function EmptyJournal({ onStartPage }: { onStartPage(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
      illustration={<PaperStackIllustration />}
    >
      <Button label={t('journal.empty.action')} onPress={onStartPage} />
      <Button
        variant="link"
        label={t('onboarding.open')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </EmptyState>
  );
}
