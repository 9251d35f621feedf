import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { useDateFormat } from '@/hooks/use-date-format';
import { usePageRecords } from '@/hooks/use-page-records';
import type { RootStackScreenProps } from '@/navigation/types';
import { PageContent } from './components/page-content';
import { PageMenu } from './components/page-menu';

export function PageDetailScreen({ navigation, route }: RootStackScreenProps<'PageDetail'>) {
  const { pageId } = route.params;
  const { t } = useTranslation();
  const { formatRecordDate } = useDateFormat();
  const { page, layers, previewLayers, storedLayerCount } = usePageRecords(pageId);
  const isDeleted = storedLayerCount === 0;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  if (isDeleted) return <ScreenLayout />;

  const caption = page ? t('pageDetail.started', { date: formatRecordDate(page) }) : undefined;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          caption={caption}
          action={<PageMenu pageId={pageId} layerCount={storedLayerCount} />}
        />
      }
    >
      {page ? (
        <PageContent
          page={page}
          layers={layers}
          previewLayers={previewLayers}
          storedLayerCount={storedLayerCount}
        />
      ) : (
        <EmptyState
          title={t('journal.unreadablePage.title')}
          message={t('journal.unreadablePage.message')}
        />
      )}
    </ScreenLayout>
  );
}
