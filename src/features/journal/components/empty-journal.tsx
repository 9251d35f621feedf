import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { PaperStackIllustration } from './paper-stack-illustration';

export function EmptyJournal({ onStartPage }: { onStartPage(): void }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
      illustration={<PaperStackIllustration />}
    >
      <Button label={t('journal.empty.action')} onPress={onStartPage} />
    </EmptyState>
  );
}
