import { useTranslation } from 'react-i18next';
import { Typography } from '@/components/typography';

/** `progress` is from 0 to 1. */
export function IndexProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();

  return (
    <Typography variant="caption" color="textSecondary">
      {t('journal.search.indexing', { percent: Math.floor(progress * 100) })}
    </Typography>
  );
}
