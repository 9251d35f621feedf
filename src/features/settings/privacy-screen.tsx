import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { Typography } from '@/components/typography';

const TOPICS = ['stored', 'camera', 'network', 'backups', 'deletion'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<ScreenHeader />}>
      <ScreenTitle title={t('settings.privacy.title')} subtitle={t('settings.privacy.subtitle')} />
      {TOPICS.map((topic) => (
        <Card key={topic}>
          <Typography role="heading" variant="subheading">
            {t(`settings.privacy.topics.${topic}.title`)}
          </Typography>
          <Typography color="textSecondary">
            {t(`settings.privacy.topics.${topic}.text`)}
          </Typography>
        </Card>
      ))}
    </ScreenLayout>
  );
}
